import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteOff from 'lucide-react-native/icons/route-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlannedRoute } from '@/core/route/route';
import { formatDistance, formatHeight, formatNumber } from '@/core/units';
import { Button } from '@/ui/button';
import { Block, Row, Section } from '@/ui/list';
import { goBack, Screen } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheet';
import { Stat } from '@/ui/stat';
import { Empty, Failed, Working } from '@/ui/states';
import { space } from '@/ui/theme';
import { FittedMap } from '../map/fitted-map';
import { useAction } from '../notices/use-action';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';
import { describeMissingData } from './describe';
import { ClimbList, WaypointList } from './route-lists';
import { RouteProfile } from './route-profile';
import { useDeleteRoute, useRoute, useSetActiveRoute } from './route-queries';

export function RouteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: route, error, refetch } = useRoute(id);
  if (route) {
    return (
      <Screen pushed title={route.name} footer={<RideButton routeId={route.id} />}>
        <RouteDetails route={route} />
        <DeleteRoute route={route} />
      </Screen>
    );
  }
  return (
    <Screen pushed title="Route">
      {error ? (
        <Failed title="Could not open the route" error={error} onRetry={refetch} />
      ) : route === null ? (
        <Empty icon={RouteOff} title="This route has been deleted" />
      ) : (
        <Working label="Opening the route" />
      )}
    </Screen>
  );
}

function RouteDetails({ route }: { route: PlannedRoute }) {
  const { units } = useSettings();
  const { lines, waypoints, distanceM, ascentM, profile, climbs } = route;
  return (
    <>
      <Section note={describeMissingData(route)}>
        <FittedMap kind="route" lines={lines} waypoints={waypoints} />
        <Block>
          <View style={styles.stats}>
            <Stat label="Distance" {...formatDistance(distanceM, units)} />
            <Stat label="Ascent" {...formatHeight(ascentM, units)} />
            <Stat label="Climbs" text={formatNumber(profile && climbs.length)} unit="" />
          </View>
        </Block>
      </Section>
      {profile && (
        <Section title="Elevation">
          <Block>
            <RouteProfile profile={profile} distanceM={distanceM} climbs={climbs} units={units} />
          </Block>
        </Section>
      )}
      <ClimbList route={route} units={units} />
      <WaypointList route={route} units={units} />
    </>
  );
}

function RideButton({ routeId }: { routeId: string }) {
  const { routes } = useServices();
  const active = useAtomValue(routes.activeRouteAtom)?.id === routeId;
  const setActive = useSetActiveRoute();
  const ride = useAction('Could not choose the route', async () => {
    await routes.setActive(routeId);
    router.dismissTo('/');
  });
  return active && !ride.busy ? (
    <Button
      kind="secondary"
      label="Stop following"
      icon={RouteOff}
      onPress={() => setActive.run(null)}
    />
  ) : (
    <Button label="Ride this route" icon={Navigation} busy={ride.busy} onPress={ride.run} />
  );
}

function DeleteRoute({ route }: { route: PlannedRoute }) {
  const [asking, setAsking] = useState(false);
  const remove = useDeleteRoute(goBack);
  function confirm() {
    setAsking(false);
    remove.run(route.id);
  }
  return (
    <Section>
      <Row icon={Trash} title="Delete route" tint="danger" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Delete this route?"
          detail="Your rides on it are kept, and so is the GPX file."
          action={{ label: 'Delete', onPress: confirm }}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.md },
});
