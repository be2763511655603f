import { HR_MAX_RANGE, THRESHOLD_POWER_RANGE_W, WEIGHT_RANGE_KG } from '@/core/settings';
import { WEIGHT_UNIT } from '@/core/units';
import { Section } from '@/ui/list';
import { NumberRow } from '@/ui/number-row';
import { useServices } from '../use-services';
import { useSettings } from './use-settings';

export function RiderSettings() {
  const { update } = useServices().settings;
  const { units, hrMax, weightKg, thresholdPowerW } = useSettings();
  const weightUnit = WEIGHT_UNIT[units];
  return (
    <Section title="Rider">
      <NumberRow
        title="Maximum heart rate"
        detail="Your five heart-rate zones are shares of this."
        rule={{ ...HR_MAX_RANGE, unit: 'bpm', decimals: 0 }}
        value={hrMax}
        onSave={(value) => update({ hrMax: value })}
      />
      <NumberRow
        title="Threshold power"
        detail="The power you can hold for an hour. It sets power zones, intensity and training stress."
        rule={{ ...THRESHOLD_POWER_RANGE_W, unit: 'W', decimals: 0 }}
        value={thresholdPowerW}
        onSave={(value) => update({ thresholdPowerW: value })}
      />
      <NumberRow
        title="Weight"
        detail="Used for energy and watts per kilogram."
        rule={{
          min: Math.ceil(WEIGHT_RANGE_KG.min / weightUnit.inSi),
          max: Math.floor(WEIGHT_RANGE_KG.max / weightUnit.inSi),
          unit: weightUnit.name,
          decimals: 1,
        }}
        value={weightKg / weightUnit.inSi}
        onSave={(value) => update({ weightKg: value * weightUnit.inSi })}
      />
    </Section>
  );
}
