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
  /** Null if this packet does not determine a rate. Consumers hold the previous one. */
  rateHz: number | null;
}

function subtractModulo(value: number, previous: number, modulus: number): number {
  return (value - previous + modulus) % modulus;
}

/** Converts a sensor's cumulative, wrapping counters into revolutions and a rate. */
export function createRevolutionCounter(kind: keyof typeof COUNTER_LIMITS) {
  const { countModulus, maxRateHz } = COUNTER_LIMITS[kind];
  let baseline: { data: RevolutionData; receivedMs: number; wasRepeated: boolean } | null = null;

  return function countRevolutions(data: RevolutionData, receivedMs: number): Rotation {
    if (!baseline) {
      baseline = { data, receivedMs, wasRepeated: false };
      return { revolutions: 0, rateHz: null };
    }
    const gapMs = receivedMs - baseline.receivedMs;
    const revolutions = subtractModulo(data.count, baseline.data.count, countModulus);
    const ticks = subtractModulo(data.eventTicks, baseline.data.eventTicks, TICK_MODULUS);

    if (revolutions === 0 || ticks === 0) {
      baseline.wasRepeated = true;
      return { revolutions: 0, rateHz: gapMs >= STOP_TIMEOUT_MS ? 0 : null };
    }

    const intervalMs = (ticks * 1000) / data.ticksPerSecond;
    const measuredHz = (revolutions * 1000) / intervalMs;
    // A mean over an interval that includes a stop is a rate that the rider never had.
    const includesStop = baseline.wasRepeated && intervalMs > STOP_TIMEOUT_MS;
    const isCounterReset = revolutions > (maxRateHz * (gapMs + ARRIVAL_JITTER_MS)) / 1000;
    baseline = { data, receivedMs, wasRepeated: false };

    if (isCounterReset) return { revolutions: 0, rateHz: null };
    if (gapMs > MAX_TIMED_GAP_MS || measuredHz > maxRateHz) return { revolutions, rateHz: null };
    if (measuredHz < MIN_RATE_HZ) return { revolutions, rateHz: 0 };
    return { revolutions, rateHz: includesStop ? null : measuredHz };
  };
}
