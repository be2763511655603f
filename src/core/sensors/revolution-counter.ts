import type { RevolutionData } from './packets';

/** With no revolution for this long the rate is 0. It equals 24 rpm, or 3 km/h on a road wheel. */
const STOP_TIMEOUT_MS = 2500;
const MIN_RATE_HZ = 1000 / STOP_TIMEOUT_MS;
/** The fastest event clock wraps every 32 s, so a tick difference near that is ambiguous. */
const MAX_TIMED_GAP_MS = 25_000;
/** Packets can arrive in bursts, so arrival times understate the interval between them. */
const ARRIVAL_JITTER_MS = 2000;
const TICK_MODULUS = 2 ** 16;

const COUNTER_LIMITS = {
  wheel: { countModulus: 2 ** 32, maxRateHz: 30 },
  crank: { countModulus: 2 ** 16, maxRateHz: 250 / 60 },
};

interface Rotation {
  /** Revolutions since the previous result. */
  revolutions: number;
  /** Null until two events have been timed. */
  rateHz: number | null;
}

function subtractModulo(value: number, previous: number, modulus: number): number {
  return (value - previous + modulus) % modulus;
}

/** Converts a sensor's cumulative, wrapping counters into revolutions and a rate. */
export function createRevolutionCounter(kind: keyof typeof COUNTER_LIMITS) {
  const { countModulus, maxRateHz } = COUNTER_LIMITS[kind];
  let baseline: { data: RevolutionData; receivedMs: number } | null = null;
  let rateHz: number | null = null;

  return function countRevolutions(data: RevolutionData, receivedMs: number): Rotation {
    baseline ??= { data, receivedMs };
    const gapMs = receivedMs - baseline.receivedMs;
    const revolutions = subtractModulo(data.count, baseline.data.count, countModulus);
    const ticks = subtractModulo(data.eventTicks, baseline.data.eventTicks, TICK_MODULUS);

    if (revolutions === 0 || ticks === 0) {
      if (gapMs >= STOP_TIMEOUT_MS) rateHz = 0;
      return { revolutions: 0, rateHz };
    }

    baseline = { data, receivedMs };
    const isCounterReset = revolutions > (maxRateHz * (gapMs + ARRIVAL_JITTER_MS)) / 1000;
    const measuredHz = (revolutions * data.ticksPerSecond) / ticks;
    if (isCounterReset || gapMs > MAX_TIMED_GAP_MS || measuredHz > maxRateHz) rateHz = null;
    else rateHz = measuredHz < MIN_RATE_HZ ? 0 : measuredHz;
    return { revolutions: isCounterReset ? 0 : revolutions, rateHz };
  };
}
