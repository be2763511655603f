import { describe, expect, test } from 'vitest';
import { defaultSettings } from '../settings';
import { withUnit, type Units } from '../units';
import { SCOPES, type Scope } from './field';
import { FIELD_GROUPS, FIELD_TYPES, FIELDS, type FieldType } from './field-table';
import { UNSTARTED_RIDE, type FieldInputs } from './inputs';
import { readSlot } from './reading';
import { sampleInputs } from './sample-inputs';

const createInputs = (units: Units = 'metric') => sampleInputs(defaultSettings(units), true);
const readField = (fieldType: FieldType, inputs: FieldInputs, scope: Scope = 'ride') =>
  readSlot({ fieldType, scope }, inputs);
const formatField = (...args: Parameters<typeof readField>) => withUnit(readField(...args));
const createInputsWithCurrent = (now: Partial<typeof UNSTARTED_RIDE.now>) => ({
  ...createInputs(),
  live: { ...UNSTARTED_RIDE, now: { ...UNSTARTED_RIDE.now, ...now } },
});

/** Ride | segment | previous segment, or one text for all three. Imperial follows where it differs. */
const EXPECTED: Record<FieldType, [metric: string, imperial?: string]> = {
  speed: ['28.4 km/h', '17.7 mph'],
  avgSpeed: ['27.4 km/h | 26.0 km/h | 28.4 km/h', '17.0 mph | 16.2 mph | 17.6 mph'],
  maxSpeed: ['58.3 km/h | 38.9 km/h | 50.8 km/h', '36.2 mph | 24.2 mph | 31.5 mph'],
  overallSpeed: ['25.0 km/h | 25.2 km/h | 27.8 km/h', '15.5 mph | 15.6 mph | 17.3 mph'],
  distance: ['42.6 km | 2.60 km | 10.0 km', '26.5 mi | 1.62 mi | 6.21 mi'],
  time: ['1:36:08 | 6:12 | 21:34'],
  movingTime: ['1:33:10 | 6:00 | 21:08'],
  elapsedTime: ['1:42:10 | 6:12 | 21:34'],
  stoppedTime: ['9:00 | 0:12 | 0:26'],
  segmentNumber: ['5'],
  hr: ['148 bpm'],
  avgHr: ['138 bpm | 146 bpm | 138 bpm'],
  maxHr: ['174 bpm | 158 bpm | 174 bpm'],
  hrZone: ['Z3'],
  hrPercent: ['78%'],
  altitude: ['368 m', '1,207 ft'],
  grade: ['2.4%'],
  ascent: ['684 m | 58 m | 143 m', '2,244 ft | 190 ft | 469 ft'],
  descent: ['412 m | 9 m | 121 m', '1,352 ft | 30 ft | 397 ft'],
  maxElev: ['521 m | 368 m | 521 m', '1,709 ft | 1,207 ft | 1,709 ft'],
  minElev: ['96 m | 317 m | 274 m', '315 ft | 1,040 ft | 899 ft'],
  climbRate: ['680 m/h', '2,240 ft/h'],
  power: ['214 W'],
  power3s: ['208 W'],
  power10s: ['201 W'],
  power30s: ['195 W'],
  avgPower: ['164 W | 192 W | 164 W'],
  maxPower: ['742 W | 405 W | 742 W'],
  normalizedPower: ['181 W | 198 W | 181 W'],
  powerPerKg: ['2.8 W/kg'],
  powerPercent: ['104%'],
  powerZone: ['Z4'],
  intensity: ['0.91 | 0.99 | 0.91'],
  trainingStress: ['131 | 10 | 29'],
  work: ['946 kJ | 71 kJ | 212 kJ'],
  cadence: ['91 rpm'],
  avgCadence: ['86 rpm'],
  maxCadence: ['118 rpm'],
  distanceLeft: ['23.4 km', '14.5 mi'],
  ascentLeft: ['315 m', '1,033 ft'],
  timeLeft: ['0:51 h'],
  arrivalTime: ['19:33'],
  nextWaypoint: ['5.20 km', '3.23 mi'],
  distanceToTop: ['1.80 km', '1.12 mi'],
  heightToTop: ['112 m', '367 ft'],
  energy: ['942 kcal | 71 kcal | 211 kcal'],
  activityRings: ['82/66/50%'],
  clock: ['18:42'],
  sunset: ['20:27'],
  daylightLeft: ['1:45 h'],
  battery: ['76%'],
};

describe.each(['metric', 'imperial'] as const)('in %s units', (units) => {
  test.each(FIELD_TYPES)('%s has the expected text in each scope', (type) => {
    const [metric, imperial = metric] = EXPECTED[type];
    const texts = { metric, imperial }[units].split(' | ');
    expect(SCOPES.map((scope) => formatField(type, createInputs(units), scope))).toEqual(
      SCOPES.map((_, index) => texts[index] ?? texts[0]),
    );
  });
});

test('there are at least 45 fields', () => {
  expect(FIELD_TYPES.length).toBeGreaterThanOrEqual(45);
});

test('each field is in exactly one group', () => {
  expect(FIELD_GROUPS.flatMap(({ types }) => types)).toEqual(FIELD_TYPES);
});

test('labels are unique', () => {
  expect(new Set(FIELD_TYPES.map((type) => FIELDS[type].label)).size).toBe(FIELD_TYPES.length);
});

describe('with nothing measured', () => {
  const emptyInputs = {
    ...createInputs(),
    guidance: null,
    rings: null,
    sunsetMs: null,
    batteryPercent: null,
  };
  const getAvailableValues = (inputs: FieldInputs, scope?: Scope) =>
    Object.fromEntries(
      FIELD_TYPES.map((type) => [type, readField(type, inputs, scope).text]).filter(
        ([, text]) => text !== '—',
      ),
    );

  test('before Start counters show zero, and the rest a dash', () => {
    expect(getAvailableValues({ ...emptyInputs, live: UNSTARTED_RIDE })).toEqual({
      speed: '0.0',
      avgSpeed: '0.0',
      maxSpeed: '0.0',
      overallSpeed: '0.0',
      distance: '0.00',
      time: '0:00',
      movingTime: '0:00',
      elapsedTime: '0:00',
      stoppedTime: '0:00',
      segmentNumber: '1',
      ascent: '0',
      descent: '0',
      energy: '0',
      clock: '18:42',
    });
  });

  test.each(['hr', 'avgHr', 'maxHr', 'hrZone', 'grade', 'activityRings'] as const)(
    '%s is a dash in every scope',
    (type) => {
      const inputs = { ...emptyInputs, live: UNSTARTED_RIDE };
      expect(SCOPES.map((scope) => readField(type, inputs, scope).text)).toEqual(['—', '—', '—']);
    },
  );

  test('the first segment has no previous one', () => {
    expect(getAvailableValues({ ...emptyInputs, live: UNSTARTED_RIDE }, 'previousSegment')).toEqual(
      {
        speed: '0.0',
        segmentNumber: '1',
        clock: '18:42',
      },
    );
  });

  test('a ride that is still being recovered never shows as zero', () => {
    expect(getAvailableValues({ ...emptyInputs, live: null })).toEqual({ clock: '18:42' });
  });
});

test.each([
  [113, 1],
  [114, 2],
  [133, 3],
  [152, 4],
  [170, 4],
  [171, 5],
])('%i of 190 bpm is zone %i', (hr, number) => {
  expect(readField('hrZone', createInputsWithCurrent({ hr }))).toMatchObject({
    text: `Z${number}`,
  });
  expect(readField('hr', createInputsWithCurrent({ hr })).zone).toEqual({ number, count: 5 });
});

test('coasting is zero watts, not a missing value', () => {
  const coasting = createInputsWithCurrent({ power3sW: 0 });
  expect(formatField('powerPerKg', coasting)).toBe('0.0 W/kg');
  expect(readField('powerZone', coasting)).toMatchObject({ text: 'Z1', zone: { count: 7 } });
});

test('a label names the scope only where the scope matters', () => {
  const labels = (type: FieldType) =>
    SCOPES.map((scope) => readField(type, createInputs(), scope).label);
  expect(labels('maxHr')).toEqual(['Max HR', 'Seg max HR', 'Prev max HR']);
  expect(labels('speed')).toEqual(['Speed', 'Speed', 'Speed']);
});

test('the next waypoint is labelled with its name', () => {
  const guidance = { ...createInputs().guidance!, nextWaypoint: { name: 'Café', distanceM: 400 } };
  expect(readField('nextWaypoint', { ...createInputs(), guidance })).toMatchObject({
    label: 'Café',
    text: '0.40',
  });
});

describe('at 23:30', () => {
  const inputs = { ...createInputs(), nowMs: new Date(2027, 4, 3, 23, 30).getTime() };

  test('the clock follows a 12-hour locale', () => {
    expect(formatField('clock', { ...inputs, uses24HourClock: false })).toBe('11:30 PM');
  });

  test('the arrival time wraps past midnight', () => {
    expect(formatField('arrivalTime', inputs)).toBe('00:21');
  });

  test('daylight left is clamped to zero', () => {
    expect(formatField('daylightLeft', inputs)).toBe('0:00 h');
  });
});

test.each([
  ['without a goal is 0%', { value: 20, goal: 0 }, '0/66/50'],
  ['past its goal exceeds 100%', { value: 1500, goal: 600 }, '250/66/50'],
])('a ring %s', (_, moveKcal, expectedText) => {
  const inputs = createInputs();
  const rings = { ...inputs.rings!, moveKcal };
  expect(readField('activityRings', { ...inputs, rings }).text).toBe(expectedText);
});
