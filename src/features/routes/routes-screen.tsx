import { useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import FileDown from 'lucide-react-native/icons/file-down';
import RouteIcon from 'lucide-react-native/icons/route';
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { messageOf } from '@/core/errors';
import { NO_ROUTE_TITLE, NoRouteError } from '@/core/gpx/read';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Empty, Failed, Working } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useServices } from '../use-services';
import { ImportProgress } from './import-progress';
import { useImport, useRouteList } from './route-queries';
import { RouteRow } from './route-row';

export function RoutesScreen() {
  const { store, pro, routes } = useServices();
  const unlocked = useAtomValue(pro.unlockedAtom('routes'));
  useFocusEffect(
    useCallback(() => {
      // A rider whose Pro lapsed in mid-ride is not interrupted.
      if (!store.get(routes.activeRouteAtom)) void pro.gate('routes');
    }, [store, pro, routes]),
  );
  return (
    <Screen title="Routes" scrolls={!unlocked} footer={unlocked && <ImportControls />}>
      {unlocked ? <RouteList /> : <Locked />}
    </Screen>
  );
}

function Locked() {
  const { pro } = useServices();
  const hasRoutes = Boolean(useRouteList().data?.length);
  return (
    <Empty
      icon={RouteIcon}
      title="Follow a route with Pro"
      detail={
        hasRoutes
          ? 'Your routes are still on this phone. Renew Pro to ride them again.'
          : 'Import a GPX file, see it on the map, and know each climb before you reach it.'
      }
      action={{ label: 'Upgrade to Pro', onPress: () => void pro.gate('routes') }}
    />
  );
}

function RouteList() {
  const { data: list, error, refetch } = useRouteList();
  const activeId = useAtomValue(useServices().routes.activeRouteAtom)?.id;
  if (error) return <Failed title="Could not open your routes" error={error} onRetry={refetch} />;
  if (!list) return <Working label="Opening your routes" />;
  return (
    <FlatList
      data={list}
      extraData={activeId}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <RouteRow
          route={item}
          active={item.id === activeId}
          first={index === 0}
          last={index === list.length - 1}
        />
      )}
      ListEmptyComponent={
        <Empty
          icon={RouteIcon}
          title="No routes yet"
          detail="Plan one in Komoot, Ride with GPS, Strava or any other planner, and save it as a GPX file."
        />
      }
      ListFooterComponent={
        list.length > 0 && activeId === undefined ? (
          <Text variant="caption" color="muted" style={styles.hint}>
            Tick a route to follow it on your next ride.
          </Text>
        ) : null
      }
    />
  );
}

function ImportControls() {
  const { mutate, reset, isPending, error } = useImport();
  return (
    <>
      {error && (
        <Touchable accessibilityHint="Dismisses this message" onPress={reset}>
          <Banner
            tone="danger"
            title={error instanceof NoRouteError ? NO_ROUTE_TITLE : 'Could not import the route'}
            detail={messageOf(error)}
          />
        </Touchable>
      )}
      <ImportProgress />
      <Button label="Import" icon={FileDown} busy={isPending} onPress={mutate} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs },
  hint: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
