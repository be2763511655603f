import { createCourse, HOME, offsetBy, type Place } from './course';

const POINT_COUNT = 1200;
const RADIUS_M = 1500;

type Wave = [perLoop: number, size: number, phase: number];

// Long waves make the shape and the hills, short ones the bends and the rollers.
const RADIUS_WAVES_M: Wave[] = [
  [2, 380, 0.9],
  [3, 290, 2.3],
  [5, 170, 0.4],
  [9, 70, 4.1],
  [17, 38, 1.2],
  [31, 16, 2.8],
];
const SWAY_WAVES_RAD: Wave[] = [
  [4, 0.11, 1.7],
  [13, 0.035, 0.3],
  [23, 0.016, 5.2],
];
const HEIGHT_WAVES_M: Wave[] = [
  [1, 42, -1.2],
  [3, 19, -0.6],
  [7, 7, 2.1],
  [16, 1.5, 0.5],
];

const sumAt = (waves: Wave[], angle: number) =>
  waves.reduce((sum, [perLoop, size, phase]) => sum + size * Math.sin(perLoop * angle + phase), 0);

function pointAt(angle: number) {
  const radiusM = RADIUS_M + sumAt(RADIUS_WAVES_M, angle);
  const bearing = angle + sumAt(SWAY_WAVES_RAD, angle);
  return {
    eastM: radiusM * Math.sin(bearing),
    northM: radiusM * Math.cos(bearing),
    upM: sumAt(HEIGHT_WAVES_M, angle),
  };
}

const start = pointAt(0);

/** The demo ride's road: a hilly loop from home and back. */
export const DEMO_LOOP: Place[] = Array.from({ length: POINT_COUNT + 1 }, (_, index) => {
  const { eastM, northM, upM } = pointAt((2 * Math.PI * index) / POINT_COUNT);
  const altM = HOME.altM + upM - start.upM;
  return { ...offsetBy(HOME, eastM - start.eastM, northM - start.northM), altM };
});

const course = createCourse(DEMO_LOOP);

export const demoPlaceAt = (distanceM: number) => course.placeAt(distanceM % course.lengthM);
