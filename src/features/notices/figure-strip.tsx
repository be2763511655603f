import { StyleSheet, View } from 'react-native';
import { withUnit } from '@/core/units';
import { Text } from '@/ui/text';
import { font, radius, space, touch, useTheme } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { Notice } from './notices';

type Props = Required<Pick<Notice, 'tone' | 'title' | 'figures'>>;

const TEXT_PROPS = { color: 'onAccent', allowFontScaling: false } as const;

/** No taller than the bar of the Ride screen, so that it covers no field. */
export function FigureStrip({ tone, title, figures }: Props) {
  const { colors } = useTheme();
  const spokenFigures = figures.map((figure) => `${figure.label} ${withUnit(figure)}`);
  useAnnouncement([title, ...spokenFigures].join('. '));
  return (
    <View style={[styles.strip, { backgroundColor: colors[tone] }]}>
      <Text {...TEXT_PROPS} style={styles.title}>
        {title}
      </Text>
      {figures.map(({ label, text, unit }) => (
        <View key={label}>
          <Text {...TEXT_PROPS} variant="label" style={styles.small}>
            {label}
          </Text>
          <View style={styles.value}>
            <Text {...TEXT_PROPS} variant="heading">
              {text}
            </Text>
            <Text {...TEXT_PROPS} style={styles.small}>
              {unit}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: touch.min + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: 2,
    borderRadius: radius.md,
  },
  title: { flexShrink: 1, fontFamily: font.figures, fontSize: 15, lineHeight: 18 },
  small: { fontFamily: font.figures, fontSize: 11, lineHeight: 14 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
