import { StyleSheet, View } from 'react-native';
import { slotsOf } from '@/core/fields/default-pages';
import type { FieldType } from '@/core/fields/field-table';
import { useTheme } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import { LiveField } from './live-field';
import { layOutPage } from './page-layout';

/** One low row of live fields, for a page that is mostly picture. */
export function FieldStrip({ types, inView }: { types: FieldType[]; inView: boolean }) {
  const { colors } = useTheme();
  const [size, onLayout] = useSize();
  const slots = slotsOf('ride', ...types);
  return (
    <View onLayout={onLayout} style={[styles.strip, { borderColor: colors.rule }]}>
      {size &&
        layOutPage(slots, size, [[slots.length, 1]]).map((cell, index) => (
          <LiveField key={index} slot={slots[index]!} cell={cell} inView={inView} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { height: 92, borderBottomWidth: 1 } });
