import type { CSSProperties } from 'react';
import type { ActivityRings } from '@/core/activity-rings';
import type { DataSlot } from '@/core/fields/data-page';
import { ringPercents } from '@/core/fields/formats';
import { withUnit } from '@/core/units';
import { getReading } from '../watch-display';
import type { WatchModel } from '../watch-model';

/** The slot indices of each row, for 1 to 6 slots. Mirrors `DataPage.rows` in Swift. */
const LAYOUTS = [
  [[0]],
  [[0], [1]],
  [[0], [1], [2]],
  [[0], [1], [2, 3]],
  [[0], [1, 2], [3, 4]],
  [[0], [1], [2, 3], [4, 5]],
];

const RING_COLORS = ['#FF453A', '#30D158', '#64D2FF'];

interface Props {
  model: WatchModel;
  slots: DataSlot[];
  rings: ActivityRings | null;
}

export function DataPage(props: Props) {
  return (
    <div className="watch-page">
      {LAYOUTS[props.slots.length - 1]!.map((slotIndices) => (
        <div key={slotIndices[0]}>
          {slotIndices.map((slotIndex) => (
            <Field key={slotIndex} {...props} slotIndex={slotIndex} />
          ))}
        </div>
      ))}
    </div>
  );
}

function Field({ model, slots, rings, slotIndex }: Props & { slotIndex: number }) {
  const slot = slots[slotIndex]!;
  const reading = getReading(model, slot, rings);
  const { accent, zoneColors } = model.preferences.getSetup();
  const slotColor = slotIndex === 0 ? accent : 'white';
  const style = {
    color: reading.zone ? zoneColors[reading.zone - 1] : slotColor,
    '--text-length': reading.text.length,
    '--unit-length': reading.unit.length,
  } as CSSProperties;

  return (
    <div className="watch-field" role="group" aria-label={`${reading.label}: ${withUnit(reading)}`}>
      <span className="label">{reading.label}</span>
      {slot.fieldType === 'activityRings' && rings ? (
        <Rings rings={rings} />
      ) : (
        <span className="value" style={style}>
          {reading.text}
          <small>{reading.unit}</small>
        </span>
      )}
    </div>
  );
}

function Rings({ rings }: { rings: ActivityRings }) {
  return (
    <svg viewBox="-50 -50 100 100" fill="none" strokeWidth={11.5} strokeLinecap="round">
      {ringPercents(rings).map((percent, index) => {
        const radius = 44 - 13 * index;
        return (
          <g key={radius} stroke={RING_COLORS[index]} transform="rotate(-90)">
            <circle r={radius} opacity={0.25} />
            <circle r={radius} pathLength={100} strokeDasharray={`${percent} 100`} />
          </g>
        );
      })}
    </svg>
  );
}
