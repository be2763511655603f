import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { radius, useTheme } from '@/ui/theme';
import type { Paging } from './use-paging';

export function PageIndicator({ paging, name }: { paging: Paging; name: string }) {
  const { colors } = useTheme();
  const { index, count, turn } = paging;
  const arrow = { color: 'muted', disabled: count === 1 } as const;
  return (
    <View style={styles.row}>
      <IconButton {...arrow} label="Previous page" icon={ChevronLeft} onPress={() => turn(-1)} />
      <View
        accessible
        role="heading"
        aria-level={1}
        aria-label={`${name}, page ${index + 1} of ${count}`}
        style={styles.title}
      >
        <Text variant="strong" centered numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: count }, (_, dot) => (
            <View
              key={dot}
              style={[styles.dot, { backgroundColor: colors.text }, dot !== index && styles.faint]}
            />
          ))}
        </View>
      </View>
      <IconButton {...arrow} label="Next page" icon={ChevronRight} onPress={() => turn(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1.7, minWidth: 164, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, gap: 3 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  faint: { opacity: 0.25 },
});
