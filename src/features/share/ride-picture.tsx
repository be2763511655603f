import Bike from 'lucide-react-native/icons/bike';
import type { Ref } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import type { Lines } from '@/core/geo/position';
import { Outline } from '@/ui/outline';
import { font } from '@/ui/theme';
import { useSize } from '@/ui/use-size';
import type { Figure } from '../summary/figures';
import type { Series } from '../summary/series';
import { Skyline } from './skyline';

/** The picture is laid out at this size and scaled. 4:5 is the tallest that feeds show whole. */
const DESIGN = { width: 360, height: 450, margin: 24 };

export interface Inks {
  ground: string;
  text: string;
  muted: string;
  line: string;
}

export interface PictureContent {
  name: string;
  date: string;
  lines: Lines;
  figures: Figure[];
  series?: Series;
}

interface Props {
  content: PictureContent;
  inks: Inks;
  width: number;
  ref?: Ref<View>;
}

const Words = (props: TextProps) => <Text allowFontScaling={false} {...props} />;

export function RidePicture({ content, inks, width, ref }: Props) {
  const { name, date, lines, figures, series } = content;
  const [middle, onMiddleLayout] = useSize();
  const scale = width / DESIGN.width;
  const styles = createStyles(inks, scale);
  const [headline, ...others] = figures;

  return (
    <View ref={ref} collapsable={false} style={styles.picture}>
      <Words style={styles.label}>{date}</Words>
      <Words numberOfLines={2} style={styles.name}>
        {name}
      </Words>
      <View onLayout={onMiddleLayout} style={styles.middle}>
        <View style={styles.drawing}>
          {lines.length === 0 ? (
            <Bike color={inks.line} size={120 * scale} strokeWidth={1} />
          ) : (
            middle && (
              <Outline lines={lines} {...middle} color={inks.line} strokeWidth={3.5 * scale} />
            )
          )}
        </View>
      </View>
      <View style={styles.headlineRow}>
        <Words style={styles.headline}>
          {headline?.text}
          <Words style={styles.headlineUnit}> {headline?.unit}</Words>
        </Words>
      </View>
      <View style={styles.figures}>
        {others.slice(0, 3).map(({ label, text, unit }) => (
          <View key={label} style={styles.cell}>
            <Words style={styles.label}>{label}</Words>
            <Words style={styles.figure}>
              {text}
              <Words style={styles.unit}> {unit}</Words>
            </Words>
          </View>
        ))}
      </View>
      {series && (
        <View style={styles.skyline}>
          <Skyline
            plot={series.plot}
            width={width}
            height={60 * scale}
            color={inks.line}
            strokeWidth={1.25 * scale}
          />
        </View>
      )}
    </View>
  );
}

function createStyles({ ground, text, muted }: Inks, scale: number) {
  const margin = DESIGN.margin * scale;
  const type = (fontFamily: string, size: number, color: string) => ({
    fontFamily,
    fontSize: size * scale,
    color,
  });
  return StyleSheet.create({
    picture: {
      width: DESIGN.width * scale,
      height: DESIGN.height * scale,
      padding: margin,
      backgroundColor: ground,
    },
    label: {
      ...type(font.strong, 10, muted),
      letterSpacing: 0.8 * scale,
      textTransform: 'uppercase',
    },
    name: { ...type(font.figures, 24, text), lineHeight: 28 * scale, marginTop: 2 * scale },
    middle: { flex: 1, marginTop: 6 * scale },
    drawing: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    headlineRow: { flexDirection: 'row' },
    headline: type(font.figures, 56, text),
    headlineUnit: type(font.figures, 22, muted),
    figures: { flexDirection: 'row' },
    cell: { flex: 1 },
    figure: type(font.figures, 22, text),
    unit: type(font.text, 12, muted),
    skyline: { marginHorizontal: -margin, marginBottom: -margin, marginTop: 4 * scale },
  });
}
