import { clamp } from '../math';
import type { Climb } from './route';

const MIN_LENGTH_M = 500;
const MIN_HEIGHT_M = 25;
const MIN_GRADE = 0.03;
/** Road below this grade is trimmed from both ends of a climb. */
const EDGE_GRADE = 0.02;
/** A dip or a flat ends a climb once it loses `ratio` of the gain so far, clamped to this range. */
const MAX_DIP = { ratio: 0.2, minM: 8, maxM: 30 };

/** By the usual score of length times grade, which comes to the height. */
const CATEGORIES = [
  { name: 'HC', minHeightM: 800 },
  { name: 'Cat 1', minHeightM: 640 },
  { name: 'Cat 2', minHeightM: 320 },
  { name: 'Cat 3', minHeightM: 160 },
  { name: 'Cat 4', minHeightM: 80 },
];

/** The climbs in altitudes that lie `stepM` apart, the first of them `startM` along the route. */
export function findClimbs(
  altsM: number[],
  stepM: number,
  startM: number,
  edgeGrade = EDGE_GRADE,
): Climb[] {
  return findRises(altsM, edgeGrade * stepM).flatMap(([foot, top]) => {
    const footM = startM + foot * stepM;
    const lengthM = (top - foot) * stepM;
    const heightM = altsM[top]! - altsM[foot]!;
    if (lengthM < MIN_LENGTH_M || heightM < MIN_HEIGHT_M) return [];
    // A long drag may hide a real climb.
    if (heightM < MIN_GRADE * lengthM && edgeGrade < MIN_GRADE) {
      return findClimbs(altsM.slice(foot, top + 1), stepM, footM, MIN_GRADE);
    }
    return { startM: footM, lengthM, heightM, avgGradePercent: (100 * heightM) / lengthM };
  });
}

/** The foot and top of each stretch that rises by more than `riseM` a step. */
function findRises(altsM: number[], riseM: number): [number, number][] {
  const tiltedM = altsM.map((altM, index) => altM - index * riseM);
  const rises: [number, number][] = [];
  let foot = 0;
  let top = 0;
  let endsBelowM = Infinity;
  for (let index = 1; index <= tiltedM.length; index++) {
    const hereM = tiltedM[index] ?? -Infinity;
    if (hereM > tiltedM[top]!) {
      top = index;
      const gainM = hereM - tiltedM[foot]!;
      const maxDipM = clamp(MAX_DIP.ratio * gainM, MAX_DIP.minM, MAX_DIP.maxM);
      endsBelowM = hereM - Math.min(gainM, maxDipM);
    } else if (hereM <= endsBelowM) {
      if (top > foot) rises.push([foot, top]);
      foot = top = index;
      endsBelowM = Infinity;
    }
  }
  return rises;
}

export function topOfM({ startM, lengthM }: Climb): number {
  return startM + lengthM;
}

export function categoryOf({ heightM }: Climb): string | undefined {
  return CATEGORIES.find(({ minHeightM }) => heightM >= minHeightM)?.name;
}

/** The climb that the rider is on, or else the next. */
export function climbAhead(climbs: Climb[], alongM: number): Climb | undefined {
  return climbs.find((climb) => topOfM(climb) > alongM);
}
