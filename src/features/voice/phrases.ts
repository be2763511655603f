import type { SegmentTotals } from '@/core/ride/totals';
import type { Climb } from '@/core/route/route';
import { DISTANCE_UNIT, HEIGHT_UNIT, SPEED_UNIT, type Units } from '@/core/units';

type UnitName = [singular: string, plural: string];

// Speech engines misread abbreviations: "m" becomes "minutes" or "million".
const UNIT_NAMES: Record<Units, { distance: UnitName; height: UnitName }> = {
  metric: { distance: ['kilometre', 'kilometres'], height: ['metre', 'metres'] },
  imperial: { distance: ['mile', 'miles'], height: ['foot', 'feet'] },
};

function formatQuantity(value: number, [singular, plural]: UnitName, decimals = 0): string {
  const rounded = Number(value.toFixed(decimals));
  return `${rounded} ${rounded === 1 ? singular : plural}`;
}

function formatSpokenDistance(distanceM: number, units: Units): string {
  const value = distanceM / DISTANCE_UNIT[units].inSi;
  return formatQuantity(value, UNIT_NAMES[units].distance, value < 1 ? 2 : 1);
}

function formatSpokenDuration(durationS: number): string {
  const components: [number, UnitName][] = [
    [Math.floor(durationS / 3600), ['hour', 'hours']],
    [Math.floor(durationS / 60) % 60, ['minute', 'minutes']],
    [Math.floor(durationS) % 60, ['second', 'seconds']],
  ];
  const quantities = components
    .filter(([count]) => count > 0)
    .map(([count, unitName]) => formatQuantity(count, unitName));
  return quantities.join(' ') || '0 seconds';
}

export function formatSegmentPhrase(
  segment: Pick<SegmentTotals, 'index' | 'distanceM' | 'timerTimeS' | 'avgSpeedMps'>,
  units: Units,
): string {
  const distance = formatSpokenDistance(segment.distanceM, units);
  const duration = formatSpokenDuration(segment.timerTimeS);
  const speedValue = segment.avgSpeedMps / SPEED_UNIT[units].inSi;
  const speed = `${formatQuantity(speedValue, UNIT_NAMES[units].distance, 1)} per hour`;
  return `Segment ${segment.index + 1}: ${distance} in ${duration}. Average ${speed}.`;
}

export function formatClimbPhrase(
  climb: Pick<Climb, 'lengthM' | 'heightM' | 'avgGradePercent'>,
  units: Units,
): string {
  const length = formatSpokenDistance(climb.lengthM, units);
  const height = formatQuantity(climb.heightM / HEIGHT_UNIT[units].inSi, UNIT_NAMES[units].height);
  return `Climb: ${length} at ${Math.round(climb.avgGradePercent)} percent, rising ${height}.`;
}
