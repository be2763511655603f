import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stat } from '@/ui/stat';
import { space } from '@/ui/theme';
import type { Figure } from './figures';

const LEAST_COLUMN_PT = 100;

/** Three to a row, or two where the screen is narrow or the text large. */
export function FigureGrid({ figures }: { figures: Figure[] }) {
  const minWidth = LEAST_COLUMN_PT * Math.min(useWindowDimensions().fontScale, 1.25);
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <Stat key={figure.label} {...figure} size={26} style={[styles.cell, { minWidth }]} />
      ))}
      {/* These keep a short last row in its columns. */}
      <View style={[styles.column, { minWidth }]} />
      <View style={[styles.column, { minWidth }]} />
    </View>
  );
}

const column = { flexGrow: 1, flexBasis: '30%' } as const;
const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: -space.lg },
  column,
  cell: { ...column, marginBottom: space.lg },
});
