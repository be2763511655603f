import fc from 'fast-check';
import type { Fault } from '@dev/strava/controls';

const MAX_RIDE_DURATION_S = 600;
/** Faults continue for this long after Finish, while the ride is saved and uploaded. */
export const SYNC_DURATION_S = 60;
const HOUR_MS = 3_600_000;

const STRAVA_FAULTS: Fault[] = [
  'serverError',
  'rateLimit',
  'hang',
  'lostReply',
  'slow',
  'signInDown',
];

const createRange = (min: number, max: number) => fc.integer({ min, max });

const killArbitrary = fc.record({
  type: fc.constant('kill'),
  /** The kill happens after `count` of this `unit`. */
  delay: fc.oneof(
    fc.record({ unit: fc.constant('millisecond'), count: createRange(0, 999) }),
    fc.record({ unit: fc.constant('sqlStatement'), count: createRange(1, 40) }),
    fc.record({ unit: fc.constant('httpResponse'), count: createRange(1, 3) }),
  ),
  downtimeS: createRange(1, 30),
});

const faultArbitrary = fc.oneof(
  { arbitrary: killArbitrary, weight: 3 },
  {
    arbitrary: fc.record({
      type: fc.constantFrom(
        'diskFull',
        'gpsLoss',
        'offline',
        'watchOutOfRange',
        'screenOff',
        'healthFailure',
      ),
      durationS: createRange(1, 60),
    }),
    weight: 6,
  },
  fc.record({
    type: fc.constantFrom('stravaFault'),
    fault: fc.constantFrom(...STRAVA_FAULTS),
    durationS: createRange(10, 600),
  }),
  fc.record({ type: fc.constantFrom('tokenExpiry') }),
  fc.record({
    type: fc.constantFrom('clockChange'),
    offsetMs: createRange(-12 * HOUR_MS, 12 * HOUR_MS),
  }),
);

const buttonArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('pause'), durationS: createRange(1, 40) }),
  fc.record({ type: fc.constantFrom('lap') }),
);

const scheduleEvents = <Event>(
  event: fc.Arbitrary<Event>,
  fromS: number,
  toS: number,
  maxLength: number,
) => fc.array(fc.record({ timeS: createRange(fromS, toS), event }), { maxLength, size: 'max' });

const scenarioArbitrary = createRange(150, MAX_RIDE_DURATION_S).chain((durationS) =>
  fc.record({
    durationS: fc.constant(durationS),
    meanSpeedMps: createRange(5, 11),
    hillHeightM: createRange(10, 30),
    stopStartS: createRange(20, durationS - 60),
    stopDurationS: createRange(0, 40),
    events: fc
      .tuple(
        scheduleEvents(buttonArbitrary, 5, durationS - 5, 4),
        scheduleEvents(faultArbitrary, 5, durationS, 10),
        // Most state changes happen around Finish, so faults are concentrated there.
        scheduleEvents(faultArbitrary, durationS - 1, durationS + 3, 4),
        scheduleEvents(faultArbitrary, durationS, durationS + SYNC_DURATION_S, 3),
      )
      .map((lists) => lists.flat()),
  }),
);

export type Scenario = ReturnType<typeof generateScenario>;
export type ScenarioEvent = Scenario['events'][number]['event'];

export function generateScenario(seed: number) {
  return fc.sample(scenarioArbitrary, { seed, numRuns: 1, unbiased: true })[0]!;
}

/** The first event of `type` that covers `timeS`. An event without `durationS` covers one second. */
export function findActiveEvent<Type extends ScenarioEvent['type']>(
  scenario: Scenario,
  type: Type,
  timeS: number,
) {
  const match = scenario.events.find(({ timeS: startS, event }) => {
    const endS = startS + ('durationS' in event ? event.durationS : 1);
    return event.type === type && startS <= timeS && timeS < endS;
  });
  return match?.event as (ScenarioEvent & { type: Type }) | undefined;
}
