import { StyleSheet, View } from 'react-native';
import { DISTANCE_UNIT, formatNumber, HEIGHT_UNIT } from '@/core/units';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { roundStepBelow } from '../charts/axes';
import { useSettings } from '../settings/use-settings';
import { metresPerPoint, type Camera } from './camera';

const MAX_WIDTH_PT = 100;

export function ScaleBar({ camera }: { camera: Camera }) {
  const { units } = useSettings();
  const { colors } = useTheme();
  const maxM = MAX_WIDTH_PT * metresPerPoint(camera);
  const unit = maxM < DISTANCE_UNIT[units].inSi ? HEIGHT_UNIT[units] : DISTANCE_UNIT[units];
  const length = roundStepBelow(maxM / unit.inSi);
  const width = Math.round((MAX_WIDTH_PT * length * unit.inSi) / maxM);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width, borderColor: colors.muted }]} />
      <Text color="muted" allowFontScaling={false} style={styles.length}>
        {formatNumber(length)} {unit.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    top: space.sm,
    left: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  length: { fontSize: 12, lineHeight: 16 },
});
