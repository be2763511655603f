import { clamp } from '@/core/math';
import type { World } from '../world';
import { createCourse, HOME, offsetBy, type CoursePoint, type Place } from './course';
import { demoPlaceAt } from './demo-loop';

const STOP_EVERY_M = 2600;
const STOP_S = 20;
const ACCELERATION_MPS2 = 1.2;

export type Rider = ReturnType<typeof createRider>;

/** The person who carries the phone. They keep their place when the app is killed. */
export function createRider(world: World) {
  /** `straight` is a level road due north from home. */
  const road = world.remember<'loop' | 'straight' | CoursePoint[]>('rider.road', 'loop');
  /** A steady speed in m/s, or `natural`: slow uphill, fast downhill, with stops. */
  const pace = world.remember<number | 'natural'>('rider.pace', 'natural');
  const progress = world.remember('rider.progress', { distanceM: 0, speedMps: 0, waitedS: 0 });

  const courseOf = (value = road.get()) => (Array.isArray(value) ? createCourse(value) : null);
  let givenCourse = courseOf();
  road.subscribe((value) => {
    givenCourse = courseOf(value);
    progress.set({ distanceM: 0, speedMps: 0, waitedS: 0 });
  });

  function placeAt(distanceM: number): Place {
    if (givenCourse) return givenCourse.placeAt(distanceM);
    if (road.get() === 'straight') return offsetBy(HOME, 0, distanceM);
    return demoPlaceAt(distanceM);
  }

  function gradePercent() {
    const { distanceM } = progress.get();
    return (placeAt(distanceM + 20).altM - placeAt(distanceM).altM) * 5;
  }

  function naturalSpeedMps() {
    const { distanceM, speedMps, waitedS } = progress.get();
    const toStopM = STOP_EVERY_M - (distanceM % STOP_EVERY_M);
    if (toStopM < 1) return waitedS < STOP_S ? 0 : ACCELERATION_MPS2;
    const cruiseMps = clamp(7.8 * Math.exp(-0.11 * gradePercent()), 2.8, 15);
    const brakingMps = Math.min(Math.sqrt(2 * ACCELERATION_MPS2 * toStopM), toStopM - 0.5);
    return Math.min(
      cruiseMps + 0.3 * Math.sin(distanceM / 45),
      speedMps + ACCELERATION_MPS2,
      brakingMps,
    );
  }

  return {
    road,
    pace,
    progress,
    gradePercent,
    place: () => placeAt(progress.get().distanceM),

    /** Goes to the first point, rides through the rest, and stands at the last. */
    follow(points: readonly CoursePoint[], speedMps = 8) {
      road.set([...points]);
      pace.set(speedMps);
    },

    rideOneSecond() {
      const { distanceM, waitedS } = progress.get();
      const wanted = pace.get();
      const leftM = (givenCourse?.lengthM ?? Infinity) - distanceM;
      const speedMps = clamp(leftM, 0, wanted === 'natural' ? naturalSpeedMps() : wanted);
      progress.set({
        distanceM: distanceM + speedMps,
        speedMps,
        waitedS: speedMps > 0 ? 0 : waitedS + 1,
      });
    },

    /** The rider moves only while a ride records. */
    setRiding(isRiding: boolean) {
      const wanted = pace.get();
      progress.set({ ...progress.get(), speedMps: isRiding && wanted !== 'natural' ? wanted : 0 });
    },
  };
}
