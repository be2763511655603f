import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RideResult } from '@/core/ride/ride';
import { formatDistance } from '@/core/units';
import { Block, Section } from '@/ui/list';
import { Stat } from '@/ui/stat';
import { space, useTheme } from '@/ui/theme';
import { Chart } from '../charts/chart';
import { useSettings } from '../settings/use-settings';
import { hasDistance, timed, type Figure } from './figures';
import { rideSeries, type Series } from './series';
import { HeartRateZones, PowerZones } from './zone-times';

/** A finger held on one chart reads that moment off all of them. */
export function RideCharts({ result }: { result: RideResult }) {
  const theme = useTheme();
  const { units } = useSettings();
  const { profile, totals } = result;
  const allSeries = useMemo(() => rideSeries({ profile, totals }, units), [profile, totals, units]);
  const [picked, setPicked] = useState<number | null>(null);
  const moment = picked === null ? undefined : profile[picked];

  function figuresOf({ title, key, figures, format }: Series): Figure[] {
    if (!moment) return figures;
    return [
      { label: title, ...format(moment[key]) },
      ...(hasDistance(totals) ? [{ label: 'At', ...formatDistance(moment.distanceM, units) }] : []),
      { label: 'After', ...timed(moment.timerTimeS) },
    ];
  }

  return allSeries.map((series) => (
    <Section key={series.key} title={series.title}>
      <Block>
        <View style={styles.figures}>
          {figuresOf(series).map((figure) => (
            <Stat key={figure.label} {...figure} size={22} style={styles.figure} />
          ))}
        </View>
        <Chart
          label={`${series.title} chart`}
          plot={series.plot}
          color={series.color(theme)}
          picked={picked}
          onPick={setPicked}
        />
      </Block>
      {series.key === 'hr' && <HeartRateZones result={result} />}
      {series.key === 'powerW' && <PowerZones result={result} />}
    </Section>
  ));
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.md },
  figure: { minWidth: '27%' },
});
