import { atom } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { useTheme, type ColorName } from '@/ui/theme';
import type { GpsState } from '../recording/recorder';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';

const SIGNALS: Record<GpsState['signal'], { text: string; bars: number; color: ColorName }> = {
  off: { text: 'GPS off', bars: 0, color: 'muted' },
  searching: { text: 'Finding GPS', bars: 0, color: 'warning' },
  weak: { text: 'GPS weak', bars: 1, color: 'warning' },
  good: { text: 'GPS good', bars: 3, color: 'success' },
  lost: { text: 'GPS lost', bars: 0, color: 'danger' },
};
const BAR_HEIGHTS = [6, 10, 14];

export function GpsStatus({ inView }: { inView: boolean }) {
  const { gpsAtom } = useServices().recorder;
  const { colors } = useTheme();
  const signalAtom = useMemo(() => atom((get) => get(gpsAtom).signal), [gpsAtom]);
  const { text, bars, color } = SIGNALS[useAtomInView(signalAtom, inView)];
  return (
    <View role="status" style={styles.row}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: colors[color] },
              index >= bars && styles.faint,
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -12 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1 },
  faint: { opacity: 0.3 },
  text: { flexShrink: 1 },
});
