import type { Atom } from 'jotai';
import { StyleSheet, View } from 'react-native';
import type { MetricValues, SensorMetric } from '@/core/sensors/profiles';
import { formatNumber, formatSpeed } from '@/core/units';
import { Block } from '@/ui/list';
import { Stat } from '@/ui/stat';
import { space } from '@/ui/theme';
import { useSettings } from '../settings/use-settings';
import { useAtomInView } from '../use-atom-in-view';
import { useInView } from '../use-in-view';

interface Props {
  metrics: SensorMetric[];
  valuesAtom: Atom<MetricValues>;
}

export function SensorValues({ metrics, valuesAtom }: Props) {
  const { units } = useSettings();
  const values = useAtomInView(valuesAtom, useInView());
  const stats = {
    powerW: { label: 'Power', text: formatNumber(values.powerW ?? null), unit: 'W' },
    wheelSpeedMps: { label: 'Speed', ...formatSpeed(values.wheelSpeedMps ?? null, units) },
    cadenceRpm: { label: 'Cadence', text: formatNumber(values.cadenceRpm ?? null), unit: 'rpm' },
    hr: { label: 'Heart rate', text: formatNumber(values.hr ?? null), unit: 'bpm' },
  };
  return (
    <Block>
      <View style={styles.stats}>
        {metrics.map((metric) => (
          <Stat key={metric} {...stats[metric]} style={styles.stat} />
        ))}
      </View>
    </Block>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  stat: { width: '50%', paddingRight: space.sm },
});
