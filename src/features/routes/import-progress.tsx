import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { useServices } from '../use-services';

export function ImportProgress() {
  const progress = useAtomValue(useServices().routes.importAtom);
  const { colors } = useTheme();
  if (!progress) return null;
  const { fileName, percent } = progress;
  const label = percent < 100 ? `Reading ${fileName}` : 'Finding the climbs';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="caption" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.rule }]}>
        <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.xs, paddingBottom: space.xs },
  bar: { height: 6, borderRadius: radius.round },
});
