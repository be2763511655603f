import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RideResult } from '@/core/ride/ride';
import { HR_ZONE_STARTS_PERCENT, POWER_ZONE_STARTS_PERCENT } from '@/core/ride/zones';
import { formatDuration } from '@/core/units';
import { Block } from '@/ui/list';
import { Text } from '@/ui/text';
import { font, radius, space, useTheme } from '@/ui/theme';

/** Above this, the four columns of text leave no width for the bar on a 320 pt screen. */
const MAX_FONT_SCALE = 1.3;

export function HeartRateZones({ result: { hrZoneTimesS, settings } }: { result: RideResult }) {
  return (
    <ZoneTimes
      timesS={hrZoneTimesS}
      ranges={formatZoneRanges(HR_ZONE_STARTS_PERCENT, settings.hrMax)}
      unit="bpm"
      footnote={`Based on a maximum heart rate of ${settings.hrMax}\u00a0bpm, from Settings.`}
    />
  );
}

export function PowerZones({ result: { powerZoneTimesS, settings } }: { result: RideResult }) {
  return (
    <ZoneTimes
      timesS={powerZoneTimesS}
      ranges={formatZoneRanges(POWER_ZONE_STARTS_PERCENT, settings.thresholdPowerW)}
      unit="W"
      footnote={`Based on a threshold power of ${settings.thresholdPowerW}\u00a0W, from Settings.`}
    />
  );
}

function formatZoneRanges(startsPercent: number[], referenceValue: number): string[] {
  const starts = startsPercent.map((percent) => Math.ceil((percent * referenceValue) / 100));
  return [
    `< ${starts[0]}`,
    ...starts.map((start, index) => {
      const next = starts[index + 1];
      return next === undefined ? `${start}+` : `${start}–${next - 1}`;
    }),
  ];
}

interface ZoneTimesProps {
  timesS: number[];
  ranges: string[];
  unit: string;
  footnote: string;
}

function ZoneTimes({ timesS, ranges, unit, footnote }: ZoneTimesProps) {
  const { effort, colors } = useTheme();
  const styles = createStyles(Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
  const totalS = timesS.reduce((sum, timeS) => sum + timeS, 0);
  if (totalS === 0) return null;
  return (
    <Block>
      <Text role="heading" aria-level={3} variant="label" color="muted">
        Time in zones
      </Text>
      {timesS.map((timeS, index) => {
        const percent = Math.round((100 * timeS) / totalS);
        const time = formatDuration(timeS);
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Zone ${index + 1}, ${ranges[index]} ${unit}: ${time}, ${percent}%`}
            style={styles.zone}
          >
            <Text
              variant="caption"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.name, { color: effort[index] }]}
            >
              Z{index + 1}
            </Text>
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.range}
            >
              {ranges[index]}
            </Text>
            <View style={[styles.track, { backgroundColor: colors.fill }]}>
              <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: effort[index] }]}
              />
            </View>
            <Text variant="figure" style={styles.time}>
              {time}
            </Text>
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.percent}
            >
              {percent}%
            </Text>
          </View>
        );
      })}
      <Text variant="caption" color="muted">
        {footnote}
      </Text>
    </Block>
  );
}

/** The columns scale with the text, so that the bars of all rows have the same length. */
function createStyles(fontScale: number) {
  return StyleSheet.create({
    zone: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    name: { minWidth: 18 * fontScale, fontFamily: font.strong },
    range: { minWidth: 56 * fontScale },
    track: { flex: 1, borderRadius: radius.round, overflow: 'hidden' },
    bar: { height: 8, borderRadius: radius.round },
    time: { minWidth: 52 * fontScale, fontSize: 16, textAlign: 'right' },
    percent: { minWidth: 32 * fontScale, textAlign: 'right' },
  });
}
