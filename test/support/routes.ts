import { METRES_PER_DEGREE, type Lines, type Position } from '@/core/geo/position';
import { importRoute } from '@/core/route/import-route';
import type { PlannedRoute, Waypoint } from '@/core/route/route';
import type { RunningApp } from '@dev/headless/device';
import { routeGpx, type PlannedPoint } from '@dev/routes/route-gpx';

/** Metres east and north of a point in the Alps. */
export type Corner = readonly [eastM: number, northM: number];

export function at([eastM, northM]: Corner): Position {
  const lat = 46 + northM / METRES_PER_DEGREE;
  return { lat, lon: 8 + eastM / (METRES_PER_DEGREE * Math.cos((46 * Math.PI) / 180)) };
}

/** Points about `stepM` apart on straight roads from corner to corner. */
export function road(
  corners: readonly Corner[],
  stepM = 20,
  altitudeM?: (alongM: number) => number,
): PlannedPoint[] {
  const points = [{ ...at(corners[0]!), altM: altitudeM?.(0) }];
  let alongM = 0;
  for (const [index, [toEast, toNorth]] of corners.slice(1).entries()) {
    const [east, north] = corners[index]!;
    const lengthM = Math.hypot(toEast - east, toNorth - north);
    const steps = Math.ceil(lengthM / stepM);
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      const position = at([east + share * (toEast - east), north + share * (toNorth - north)]);
      points.push({ ...position, altM: altitudeM?.(alongM + share * lengthM) });
    }
    alongM += lengthM;
  }
  return points;
}

/** Reads "0,0 500,0" as corners. */
export function corners(text: string): Corner[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);
}

/** The altitude along a road made of slopes, each a length and a grade. */
export function slopes(...parts: [lengthM: number, gradePercent: number][]) {
  return (alongM: number) => {
    let altM = 400;
    for (const [lengthM, gradePercent] of parts) {
      altM += (Math.max(0, Math.min(alongM, lengthM)) * gradePercent) / 100;
      alongM -= lengthM;
    }
    return altM;
  };
}

export function importFile(
  contents: string | Uint8Array,
  name = 'file.gpx',
  breathe = async () => undefined,
) {
  const bytes = typeof contents === 'string' ? Buffer.from(contents) : contents;
  return importRoute({ name, sizeBytes: bytes.length, read: async () => bytes }, breathe);
}

export async function plan(
  lines: Lines<PlannedPoint>,
  waypoints?: Waypoint[],
): Promise<PlannedRoute> {
  const route = await importFile(routeGpx('Test route', lines, waypoints));
  return { ...route, id: 'test', importedAt: '2027-05-03T07:00:00.000Z' };
}

export const SUBSCRIBER = { memory: { subscription: 'active' } };

/** Presses Import and picks a file with these contents. */
export function pickFile({ phone, routes }: RunningApp, contents: string) {
  phone.routes.nextFile.set(new File([contents], 'route.gpx'));
  return routes.pickAndImport();
}

export async function activateRoute(
  app: RunningApp,
  lines: Lines<PlannedPoint>,
  waypoints?: Waypoint[],
): Promise<PlannedRoute> {
  const route = (await pickFile(app, routeGpx('Test route', lines, waypoints)))!;
  await app.routes.setActive(route.id);
  return route;
}
