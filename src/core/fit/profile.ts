import { message, type Field } from './encoder';

const FIT_EPOCH_MS = Date.UTC(1989, 11, 31);
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

export const ACTIVITY_FILE = 4;
export const MANUAL_ACTIVITY = 0;
export const DEVELOPMENT_MANUFACTURER = 255;
export const CYCLING = 2;
export const EVENT = { timer: 0, session: 8, lap: 9, activity: 26 };
export const EVENT_TYPE = { start: 0, stop: 1, stopAll: 4 };
export const LAP_TRIGGER = { manual: 0, time: 1, distance: 2, sessionEnd: 7 };

/** The part of the FIT profile that a ride needs. Its time fields take ride time. */
export function activityProfile(startedAtMs: number) {
  // FIT counts whole seconds. Starting on one keeps each span as long as the ride's own.
  const originMs = Math.floor(startedAtMs / 1000) * 1000 - FIT_EPOCH_MS;
  const time = (field: number): Field => [field, 'u32', 0.001, originMs];

  return {
    fileId: message(0, {
      type: [0, 'enum'],
      manufacturer: [1, 'u16'],
      product: [2, 'u16'],
      createdMs: time(4),
    }),
    event: message(21, {
      tMs: time(253),
      event: [0, 'enum'],
      eventType: [1, 'enum'],
    }),
    record: message(20, {
      tMs: time(253),
      lat: [0, 's32', SEMICIRCLES_PER_DEGREE],
      lon: [1, 's32', SEMICIRCLES_PER_DEGREE],
      altM: [2, 'u16', 5, 500],
      hr: [3, 'u8'],
      cadenceRpm: [4, 'u8'],
      distanceM: [5, 'u32', 100],
      speedMps: [6, 'u16', 1000],
      powerW: [7, 'u16'],
    }),
    lap: message(19, {
      index: [254, 'u16'],
      endMs: time(253),
      event: [0, 'enum'],
      eventType: [1, 'enum'],
      startMs: time(2),
      elapsedTimeS: [7, 'u32', 1000],
      timerTimeS: [8, 'u32', 1000],
      distanceM: [9, 'u32', 100],
      energyKcal: [11, 'u16'],
      avgSpeedMps: [13, 'u16', 1000],
      maxSpeedMps: [14, 'u16', 1000],
      avgHr: [15, 'u8'],
      maxHr: [16, 'u8'],
      avgCadenceRpm: [17, 'u8'],
      maxCadenceRpm: [18, 'u8'],
      avgPowerW: [19, 'u16'],
      maxPowerW: [20, 'u16'],
      ascentM: [21, 'u16'],
      descentM: [22, 'u16'],
      endedBy: [24, 'enum'],
      sport: [25, 'enum'],
      normalizedPowerW: [33, 'u16'],
      workKj: [41, 'u32', 1000],
      movingTimeS: [52, 'u32', 1000],
    }),
    session: message(18, {
      index: [254, 'u16'],
      endMs: time(253),
      event: [0, 'enum'],
      eventType: [1, 'enum'],
      startMs: time(2),
      sport: [5, 'enum'],
      elapsedTimeS: [7, 'u32', 1000],
      timerTimeS: [8, 'u32', 1000],
      distanceM: [9, 'u32', 100],
      energyKcal: [11, 'u16'],
      avgSpeedMps: [14, 'u16', 1000],
      maxSpeedMps: [15, 'u16', 1000],
      avgHr: [16, 'u8'],
      maxHr: [17, 'u8'],
      avgCadenceRpm: [18, 'u8'],
      maxCadenceRpm: [19, 'u8'],
      avgPowerW: [20, 'u16'],
      maxPowerW: [21, 'u16'],
      ascentM: [22, 'u16'],
      descentM: [23, 'u16'],
      firstLap: [25, 'u16'],
      lapCount: [26, 'u16'],
      normalizedPowerW: [34, 'u16'],
      workKj: [48, 'u32', 1000],
      maxElevM: [50, 'u16', 5, 500],
      movingTimeS: [59, 'u32', 1000],
      minElevM: [71, 'u16', 5, 500],
    }),
    activity: message(34, {
      endMs: time(253),
      timerTimeS: [0, 'u32', 1000],
      sessionCount: [1, 'u16'],
      type: [2, 'enum'],
      event: [3, 'enum'],
      eventType: [4, 'enum'],
      localEndMs: time(5),
    }),
  };
}
