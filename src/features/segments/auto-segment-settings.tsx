import { useAtomValue } from 'jotai';
import type { AutoSegment } from '@/core/settings';
import { DISTANCE_UNIT, type Units } from '@/core/units';
import { Block, Row, Section } from '@/ui/list';
import { NumberRow } from '@/ui/number-row';
import { Segmented } from '@/ui/segmented';
import { useAction } from '../notices/use-action';
import { ProBadge } from '../pro/pro-badge';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

type Mode = AutoSegment['mode'];

const MODES = { off: 'Off', distance: 'Distance', time: 'Time' };

/** A segment's length as the rider types it. `inSi` is one unit in metres or seconds. */
function lengthRule(mode: Mode, units: Units) {
  const { name, inSi } = DISTANCE_UNIT[units];
  return mode === 'time'
    ? { min: 1, max: 240, initial: 10, decimals: 0, unit: 'min', inSi: 60 }
    : { min: 0.5, max: 100, initial: 5, decimals: 2, unit: name, inSi };
}

export function AutoSegmentSettings() {
  const { pro, settings } = useServices();
  const { units, autoSegment } = useSettings();
  const unlocked = useAtomValue(pro.unlockedAtom('autoSegments'));
  // A lapsed rider's choice stays stored, and returns with Pro.
  const mode = unlocked ? autoSegment.mode : 'off';
  const rule = lengthRule(mode, units);

  const choose = useAction('Could not save the setting', async (chosen: Mode) => {
    if (chosen !== 'off' && !(await pro.gate('autoSegments'))) return;
    if (chosen === autoSegment.mode) return;
    const { initial, inSi } = lengthRule(chosen, units);
    const value = chosen === 'off' ? 0 : initial * inSi;
    await settings.update({ autoSegment: { mode: chosen, value } });
  });

  return (
    <Section title="Auto-segments" note="Lap starts a new segment at any time.">
      {!unlocked && (
        <Row
          title="Split rides automatically"
          onPress={() => choose.run(autoSegment.mode === 'off' ? 'distance' : autoSegment.mode)}
        >
          <ProBadge feature="autoSegments" />
        </Row>
      )}
      <Block>
        <Segmented label="Auto-segments" options={MODES} value={mode} onChange={choose.run} />
      </Block>
      {mode !== 'off' && (
        <NumberRow
          title="Split every"
          detail={`From ${rule.min} to ${rule.max} ${rule.unit}.`}
          rule={rule}
          value={autoSegment.value / rule.inSi}
          onSave={(length) => settings.update({ autoSegment: { mode, value: length * rule.inSi } })}
        />
      )}
    </Section>
  );
}
