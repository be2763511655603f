import { StyleSheet, View } from 'react-native';
import type { Zone } from '@/core/fields/formats';
import type { Reading } from '@/core/fields/reading';
import { clamp } from '@/core/math';
import { NO_VALUE } from '@/core/units';
import { Text } from '@/ui/text';
import { font, radius, space, useTheme } from '@/ui/theme';
import { FIGURES, valueSizeIn, type Cell } from './page-layout';
import { Rings } from './rings';

interface Props {
  reading: Reading;
  cell: Cell;
}

/** A little above the mean for the label's capitals, with their spacing. */
const LETTER_EMS = 0.58;
const MIN_LABEL_SIZE = 9;

/** One slot as the Ride screen and the editor both draw it. Its parent gives it a name. */
export function FieldCell({ reading, cell }: Props) {
  const { colors } = useTheme();
  const { width, height, padding, valueBox } = cell;
  return (
    <View aria-hidden style={[styles.cell, { width, height }]}>
      {cell.y > 0 && <View style={[styles.topRule, { backgroundColor: colors.rule }]} />}
      {cell.x > 0 && <View style={[styles.leftRule, { backgroundColor: colors.rule }]} />}
      <Heading reading={reading} cell={cell} />
      {reading.rings ? (
        <View style={[styles.placed, { top: valueBox.top, left: padding }]}>
          <Rings rings={reading.rings} width={valueBox.width} height={valueBox.height} />
        </View>
      ) : (
        <Value reading={reading} cell={cell} />
      )}
      {reading.zone && <ZoneScale zone={reading.zone} padding={padding} />}
    </View>
  );
}

function Heading({ reading: { label, unit, rings }, cell }: Props) {
  const room = cell.valueBox.width - space.xs;
  const fitted = room / ((label.length + unit.length) * LETTER_EMS);
  const size = {
    fontSize: clamp(fitted, MIN_LABEL_SIZE, cell.labelSize),
    lineHeight: cell.labelSize * 1.25,
  };
  return (
    <View style={[styles.heading, { height: cell.valueBox.top, paddingHorizontal: cell.padding }]}>
      <Text
        variant="label"
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, size]}
      >
        {label}
      </Text>
      <Text color="muted" allowFontScaling={false} style={[styles.unit, size]}>
        {rings ? '' : unit}
      </Text>
    </View>
  );
}

function Value({ reading: { text, zone }, cell }: Props) {
  const { effort } = useTheme();
  const fontSize = valueSizeIn(cell, text);
  const baseline = cell.valueBox.top + (cell.valueBox.height + fontSize * FIGURES.height) / 2;
  // The line keeps the font's own height and overhangs the cell: iOS crops a tighter one.
  const line = {
    fontSize,
    lineHeight: fontSize * FIGURES.lineHeight,
    height: Math.ceil(fontSize * FIGURES.lineHeight),
    top: baseline - fontSize * FIGURES.baseline,
  };
  return (
    <Text
      variant="figure"
      color={text === NO_VALUE ? 'muted' : 'text'}
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.value, line, zone && { color: effort[zone.number - 1] }]}
    >
      {text}
    </Text>
  );
}

/** Lit up to the zone, so that it can be read without telling colours apart. */
function ZoneScale({ zone, padding }: { zone: Zone; padding: number }) {
  const { colors, effort } = useTheme();
  const place = { left: padding, right: padding, bottom: padding / 2, height: padding / 2 };
  return (
    <View style={[styles.scale, place]}>
      {effort.slice(0, zone.count).map((color, index) => (
        <View
          key={color}
          style={[
            styles.step,
            { backgroundColor: index < zone.number ? effort[zone.number - 1] : colors.fill },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden', pointerEvents: 'none' },
  placed: { position: 'absolute' },
  topRule: { position: 'absolute', width: '100%', height: 1 },
  leftRule: { position: 'absolute', width: 1, height: '100%' },
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  label: { flexShrink: 1, fontFamily: font.figures },
  unit: { flexShrink: 0, fontFamily: font.figures },
  value: { position: 'absolute', width: '100%', textAlign: 'center' },
  scale: { position: 'absolute', flexDirection: 'row', gap: 3 },
  step: { flex: 1, borderRadius: radius.round },
});
