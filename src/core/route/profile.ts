import { AscentHysteresis } from '../engine/ascent-hysteresis';
import { countPoints, distanceBetweenM, type Lines } from '../geo/position';
import { clamp } from '../math';
import type { Sliced } from '../slices';
import { findClimbs } from './climbs';
import type { Climb, PlannedRoute, RoutePoint, RouteProfile } from './route';

const FINEST_STEP_M = 25;
const MAX_STEPS = 5000;
const SMOOTHING_REACH_M = 30;
/** A shorter gap is a stop in a recorded track, and a climb goes on across it. */
const TRANSFER_M = 200;
const POINTS_PER_SLICE = 20_000;
const STEPS_PER_SLICE = 1000;

/** Takes the lines before decimation, which keeps no points for a hill on a straight road. */
export function* surveyHills(
  lines: Lines<RoutePoint>,
  distanceM: number,
): Sliced<Pick<PlannedRoute, 'profile' | 'climbs'>> {
  const stepCount = Math.min(Math.ceil(distanceM / FINEST_STEP_M), MAX_STEPS);
  const stepM = distanceM / stepCount;
  const sampledM = yield* sampleAltitudes(lines, stepM, stepCount);
  if (!sampledM) return { profile: null, climbs: [] };

  const profile: RouteProfile = { stepM, altsM: [], ascentsM: [] };
  const climbs: Climb[] = [];
  const reach = Math.round(SMOOTHING_REACH_M / stepM);
  const stretchEnds = findTransfersM(lines).map((alongM) => Math.ceil(alongM / stepM));
  let ascentM = 0;
  for (const end of [...stretchEnds, stepCount + 1]) {
    const first = profile.altsM.length;
    const stretchM = sampledM.slice(first, end);
    const hysteresis = new AscentHysteresis();
    for (let step = 0; step < stretchM.length; step++) {
      const altM = meanAround(stretchM, step, reach);
      ascentM += Math.max(0, hysteresis.addAltitude(altM));
      profile.ascentsM.push(toTenths(ascentM));
      if (profile.altsM.push(toTenths(altM)) % STEPS_PER_SLICE === 0) yield;
    }
    climbs.push(...findClimbs(profile.altsM.slice(first), stepM, first * stepM));
  }
  return { profile, climbs };
}

/** Null when most points have no altitude. */
function* sampleAltitudes(lines: Lines<RoutePoint>, stepM: number, stepCount: number) {
  const altsM: number[] = [];
  let knownCount = 0;
  let lastAltM = 0;
  let lastAlongM = 0;
  for (const line of lines) {
    for (const { altM, distanceM } of line) {
      if (altM === null) continue;
      while (altsM.length <= stepCount && altsM.length < distanceM / stepM) {
        const share = (altsM.length * stepM - lastAlongM) / (distanceM - lastAlongM);
        altsM.push(knownCount === 0 ? altM : lastAltM + share * (altM - lastAltM));
      }
      lastAltM = altM;
      lastAlongM = distanceM;
      if (++knownCount % POINTS_PER_SLICE === 0) yield;
    }
  }
  while (altsM.length <= stepCount) altsM.push(lastAltM);
  return knownCount > countPoints(lines) / 2 ? altsM : null;
}

function findTransfersM(lines: Lines<RoutePoint>): number[] {
  return lines.flatMap(([start], index) =>
    index > 0 && distanceBetweenM(lines[index - 1]!.at(-1)!, start!) > TRANSFER_M
      ? start!.distanceM
      : [],
  );
}

/** The window narrows towards the ends, so that they keep their heights. */
function meanAround(values: number[], middle: number, widestReach: number): number {
  const reach = Math.min(widestReach, middle, values.length - 1 - middle);
  let sum = 0;
  for (let index = middle - reach; index <= middle + reach; index++) sum += values[index]!;
  return sum / (2 * reach + 1);
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function altitudeAtM({ altsM, stepM }: RouteProfile, alongM: number): number {
  return interpolate(altsM, alongM / stepM);
}

export function ascentAfterM({ ascentsM, stepM }: RouteProfile, alongM: number): number {
  return ascentsM.at(-1)! - interpolate(ascentsM, alongM / stepM);
}

export function gradePercentBetween(profile: RouteProfile, fromM: number, toM: number): number {
  return (100 * (altitudeAtM(profile, toM) - altitudeAtM(profile, fromM))) / (toM - fromM);
}

function interpolate(values: number[], steps: number): number {
  const before = clamp(Math.floor(steps), 0, values.length - 2);
  return values[before]! + clamp(steps - before, 0, 1) * (values[before + 1]! - values[before]!);
}
