import { parsePacket } from './packets';
import type { Measurement, SensorProfile } from './profiles';
import { createRevolutionCounter } from './revolution-counter';

// A value above these is a sensor fault, and would remain as the ride's maximum.
const MAX_HR = 250;
const MAX_POWER_W = 3000;

/** Decodes the packet stream of one characteristic of one sensor. */
export function createDecoder(profile: SensorProfile) {
  const countWheelRevolutions = createRevolutionCounter('wheel');
  const countCrankRevolutions = createRevolutionCounter('crank');

  return function decodePacket(
    bytes: readonly number[],
    receivedMs: number,
    wheelCircumferenceMm: number,
  ): Measurement {
    const { hr, powerW, wheel, crank } = parsePacket(profile, bytes) ?? {};
    const measurement: Measurement = {};
    if (hr !== undefined && hr > 0 && hr <= MAX_HR) measurement.hr = hr;
    // Back-pedalling produces negative power.
    if (powerW !== undefined && powerW <= MAX_POWER_W) measurement.powerW = Math.max(0, powerW);
    if (crank) {
      const { rateHz } = countCrankRevolutions(crank, receivedMs);
      if (rateHz !== null) measurement.cadenceRpm = rateHz * 60;
    }
    if (wheel) {
      const { revolutions, rateHz } = countWheelRevolutions(wheel, receivedMs);
      const circumferenceM = wheelCircumferenceMm / 1000;
      if (rateHz !== null) measurement.wheelSpeedMps = rateHz * circumferenceM;
      // Without a rate, 0 revolutions means unknown, which must not be reported as stationary.
      if (rateHz !== null || revolutions > 0) measurement.wheelM = revolutions * circumferenceM;
    }
    return measurement;
  };
}
