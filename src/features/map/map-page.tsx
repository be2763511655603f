import { atom } from 'jotai/vanilla';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LiveRide } from '@/core/ride/totals';
import { formatDistance, formatSpeed, type Measure, type Units } from '@/core/units';
import { Stat } from '@/ui/stat';
import { space, useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { useSettings } from '../settings/use-settings';
import { useAtomWhile } from '../use-atom-while';
import { useServices } from '../use-services';
import { FollowingMap } from './following-map';

const readSpeed = (live: LiveRide | null, units: Units) =>
  formatSpeed(live ? live.now.speedMps : 0, units);
const readDistance = (live: LiveRide | null, units: Units) =>
  formatDistance(live?.ride.distanceM ?? 0, units);

export const MapPage = memo(function MapPage({ inView }: { inView: boolean }) {
  const { colors } = useTheme();
  const [size, onLayout] = useSize();
  // The map loads when it is first looked at, then stays, idle, so that a swipe back finds it drawn.
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);

  return (
    <View style={styles.fill}>
      <View style={[styles.strip, { borderColor: colors.rule }]}>
        <LiveStat label="Speed" read={readSpeed} inView={inView} />
        <View style={[styles.divider, { backgroundColor: colors.rule }]} />
        <LiveStat label="Distance" read={readDistance} inView={inView} />
      </View>
      <View onLayout={onLayout} style={[styles.fill, { backgroundColor: colors.fill }]}>
        {seen && size && <FollowingMap size={size} inView={inView} />}
      </View>
    </View>
  );
});

interface LiveStatProps {
  label: string;
  read(live: LiveRide | null, units: Units): Measure;
  inView: boolean;
}

function LiveStat({ label, read, inView }: LiveStatProps) {
  const { liveAtom } = useServices().recorder;
  const { units } = useSettings();
  const textAtom = useMemo(
    () => atom((get) => read(get(liveAtom), units).text),
    [liveAtom, read, units],
  );
  const text = useAtomWhile(inView, textAtom);
  return (
    <Stat label={label} text={text} unit={read(null, units).unit} size={44} style={styles.stat} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  divider: { width: StyleSheet.hairlineWidth },
  stat: { flex: 1, paddingLeft: space.lg, paddingTop: space.sm },
});
