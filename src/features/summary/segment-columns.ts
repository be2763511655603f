import type { Totals } from '@/core/ride/totals';
import { formatDistance, formatHeight, formatSpeed, type Measure, type Units } from '@/core/units';
import { counted, hasDistance, timed } from './figures';

export interface SegmentColumn {
  label: string;
  /** Short enough to stand over the figures. */
  heading: string;
  read(segment: Totals): Measure;
}

/** No more fit across a small phone. */
const MOST_COLUMNS = 5;

/** The columns for which this ride has data. */
export function segmentColumns(ride: Totals, units: Units): SegmentColumn[] {
  const travelled = hasDistance(ride);
  const columns: [label: string, shown: boolean, read: SegmentColumn['read']][] = [
    ['Distance', travelled, ({ distanceM }) => formatDistance(distanceM, units)],
    ['Time', true, ({ timerTimeS }) => timed(timerTimeS)],
    ['Average speed', travelled, ({ avgSpeedMps }) => formatSpeed(avgSpeedMps, units)],
    ['Ascent', travelled && ride.maxElevM !== null, ({ ascentM }) => formatHeight(ascentM, units)],
    ['Average power', ride.avgPowerW !== null, ({ avgPowerW }) => counted(avgPowerW, 'W')],
    ['Average heart rate', ride.avgHr !== null, ({ avgHr }) => counted(avgHr, 'bpm')],
    ['Average cadence', ride.avgCadenceRpm !== null, (part) => counted(part.avgCadenceRpm, 'rpm')],
  ];
  return columns
    .filter(([, shown]) => shown)
    .slice(0, MOST_COLUMNS)
    .map(([label, , read]) => {
      const { unit } = read(ride);
      return { label, read, heading: label === 'Ascent' ? `${unit} up` : unit || 'time' };
    });
}
