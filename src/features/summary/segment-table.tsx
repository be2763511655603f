import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { FinishedRide } from '@/core/ride/ride';
import type { SegmentTotals } from '@/core/ride/totals';
import { formatNumber, withUnit } from '@/core/units';
import { Row, Section } from '@/ui/list';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { useSettings } from '../settings/use-settings';
import { segmentColumns, type SegmentColumn } from './segment-columns';

/** The rest have a screen of their own, so Summary opens as fast with a thousand. */
const FIRST_SEGMENTS = 10;

export function SegmentTable({ finished: { ride, totals, segments } }: { finished: FinishedRide }) {
  const columns = segmentColumns(totals, useSettings().units);
  return (
    <Section title="Segments">
      <SegmentHeadings columns={columns} />
      {segments.slice(0, FIRST_SEGMENTS).map((segment) => (
        <SegmentRow key={segment.index} segment={segment} columns={columns} />
      ))}
      {segments.length > FIRST_SEGMENTS && (
        <Row
          title={`All ${formatNumber(segments.length)} segments`}
          onPress={() => router.push(`/ride/${ride.id}/segments`)}
        />
      )}
    </Section>
  );
}

/** Each row speaks its own labels, so these are for the eye only. */
export function SegmentHeadings({ columns }: { columns: SegmentColumn[] }) {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.number} />
      {columns.map(({ label, heading }) => (
        <Text
          key={label}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={getCellStyle(label)}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

export function SegmentRow({
  segment,
  columns,
}: {
  segment: SegmentTotals;
  columns: SegmentColumn[];
}) {
  const { colors } = useTheme();
  const cells = columns.map(({ label, read }) => ({ label, ...read(segment) }));
  const spoken = cells.map((cell) => `${cell.label.toLowerCase()} ${withUnit(cell)}`).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`Segment ${segment.index + 1}: ${spoken}`}
      style={[styles.row, styles.ruled, { borderColor: colors.rule }]}
    >
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.number}>
        {segment.index + 1}
      </Text>
      {cells.map(({ label, text }) => (
        <Text
          key={label}
          variant="figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[getCellStyle(label), styles.figure]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** Relative widths of the columns with long values, such as "17:05:33" and "10,250". */
const COLUMN_FLEX: Record<string, number> = { Time: 1.6, Ascent: 1.3 };

const getCellStyle = (label: string) => [styles.cell, { flex: COLUMN_FLEX[label] ?? 1 }];

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
  },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  number: { minWidth: 20 },
  cell: { textAlign: 'right' },
  figure: { fontSize: 15 },
});
