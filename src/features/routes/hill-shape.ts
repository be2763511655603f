import type { Point } from '@/core/geo/fit-to-box';
import { altitudeAtM } from '@/core/route/profile';
import type { RouteProfile } from '@/core/route/route';
import type { Theme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';

const STEP_PT = 2;
/** A flat route should look flat. */
const MIN_HEIGHT_RANGE_M = 40;
/** The steepest grade, in whole percent, of each of the theme's effort colours but the last. */
const GRADE_BANDS = [0, 2, 4, 7, 10, 14];

export function gradeColor({ effort }: Theme, gradePercent: number): string {
  return effort.at(GRADE_BANDS.findIndex((steepest) => Math.round(gradePercent) <= steepest))!;
}

export interface Frame extends Size {
  /** Kept clear over the highest point, and filled under the lowest. */
  above: number;
  below: number;
}

export type HillShape = ReturnType<typeof shapeHill>;

/** Lays a stretch of a route's profile out in a frame. */
export function shapeHill(profile: RouteProfile, fromM: number, toM: number, frame: Frame) {
  const { width, height, above, below } = frame;
  const ptPerM = width / (toM - fromM);

  function spread(startM: number, endM: number): number[] {
    const steps = Math.max(1, Math.ceil(((endM - startM) * ptPerM) / STEP_PT));
    return Array.from(
      { length: steps + 1 },
      (_, step) => startM + ((endM - startM) * step) / steps,
    );
  }

  const { stepM } = profile;
  const altsM = profile.altsM.slice(Math.floor(fromM / stepM), Math.round(toM / stepM) + 1);
  const lowestM = Math.min(...altsM);
  const highestM = Math.max(...altsM);
  const ptPerHeightM = (height - above - below) / Math.max(highestM - lowestM, MIN_HEIGHT_RANGE_M);

  function pointAt(alongM: number): Point {
    const y = height - below - (altitudeAtM(profile, alongM) - lowestM) * ptPerHeightM;
    return { x: (alongM - fromM) * ptPerM, y };
  }

  function skyline(startM: number, endM: number): string {
    const points = spread(startM, endM).map(pointAt);
    return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  }

  return {
    lowestM,
    highestM,
    pointAt,
    /** SVG paths. */
    skyline,
    area: (startM: number, endM: number, baselineY = height) =>
      `${skyline(startM, endM)}V${baselineY}H${pointAt(startM).x.toFixed(1)}Z`,
  };
}
