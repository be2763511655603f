import type { Clock } from '@/core/clock';

// Between two readings the clocks differ by up to this from rounding alone.
const ROUNDING_MS = 5;
// A phone that holds a location request wakes more often than this...
const LONGEST_NAP_MS = 300_000;
// ...and is awake for more than a hundredth of a longer stretch.
const MOST_SLEEP_PER_WAKING_MS = 100;

export type RideClock = ReturnType<typeof createRideClock>;

/**
 * Ride time follows the steady clock, which no one can set but which stands still in deep sleep.
 * So where the wall clock has run ahead by what a sleep can explain, that time is added.
 */
export function createRideClock(
  clock: Pick<Clock, 'nowMs' | 'steadyMs'>,
  startMs: number,
  onScreen: boolean,
) {
  let rideMs = startMs;
  let lastSteadyMs = clock.steadyMs();
  let lastWallMs = clock.nowMs();

  function nowMs(): number {
    const awakeMs = clock.steadyMs() - lastSteadyMs;
    const wallMs = clock.nowMs();
    const leadMs = wallMs - lastWallMs - awakeMs;
    const slept =
      !onScreen &&
      leadMs > ROUNDING_MS &&
      leadMs <= Math.max(LONGEST_NAP_MS, awakeMs * MOST_SLEEP_PER_WAKING_MS);
    rideMs += slept ? awakeMs + leadMs : awakeMs;
    lastSteadyMs += awakeMs;
    lastWallMs = wallMs;
    return Math.round(rideMs);
  }

  return {
    nowMs,
    setOnScreen(value: boolean) {
      nowMs();
      onScreen = value;
    },
  };
}
