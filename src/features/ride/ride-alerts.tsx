import { atom } from 'jotai';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@/ui/banner';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import { LocationBanner } from '../permissions/location-banner';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';

export function RideAlerts({ inView, hasLocation }: { inView: boolean; hasLocation: boolean }) {
  const { recorder, guidance } = useServices();
  const { colors } = useTheme();
  const offRouteAtom = useMemo(
    () => atom((get) => get(guidance.guidanceAtom)?.offRoute ?? false),
    [guidance],
  );
  const offRoute = useAtomInView(offRouteAtom, inView);
  const warning = useAtomInView(recorder.warningAtom, inView);
  useAnnouncement(offRoute && inView ? 'Off route' : undefined);
  return (
    <>
      {(warning || !hasLocation) && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.banners}
        >
          <LocationBanner />
          {warning && <Banner tone="warning" {...warning} />}
        </ScrollView>
      )}
      {offRoute && (
        <View role="status" style={[styles.offRoute, { backgroundColor: colors.danger }]}>
          <Icon icon={RouteOff} color="onAccent" />
          <Text variant="heading" color="onAccent">
            Off route
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  banners: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  offRoute: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
  },
});
