import FlatQueue from 'flatqueue';
import { distanceBetweenM, type Lines, type Position } from '../geo/position';
import { simplifyInSlices } from '../geo/simplify';
import { NoRouteError, readGpx } from '../gpx/read';
import { tidyName, type GpxContents, type Paths } from '../gpx/read-elements';
import { runInSlices, type Sliced } from '../slices';
import { clearPlaceholderAltitudes } from './placeholders';
import { surveyHills } from './profile';
import type { PlannedRoute, RoutePoint } from './route';
import { findVisits } from './visits';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_POINTS = 5000;
/** Each line keeps its two ends, so this leaves most of the points for the shape. */
const MAX_LINES = 1000;
const OUTLINE = { points: 80, lines: 12 };
const POINTS_PER_SLICE = 2000;

export interface RouteFile {
  name: string;
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

export type ImportedRoute = Omit<PlannedRoute, 'id' | 'importedAt'>;

/** Throws a `NoRouteError` for a file that holds no whole route. */
export async function importRoute(
  file: RouteFile,
  breathe: () => Promise<void>,
  onProgress?: (share: number) => void,
): Promise<ImportedRoute> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new NoRouteError('The file is larger than 10 MB. Export it with fewer points.');
  }
  return runInSlices(buildRoute(await file.read(), file.name), breathe, onProgress);
}

function* buildRoute(bytes: Uint8Array, fileName: string): Sliced<ImportedRoute> {
  const gpx = yield* readGpx(bytes);
  const { paths, distanceM } = yield* selectPaths(gpx);
  yield* clearPlaceholderAltitudes(paths.lines);

  const fullLines = yield* closeSmallestGaps(paths.lines, MAX_LINES);
  const { profile, climbs } = yield* surveyHills(fullLines, distanceM);
  const keptLines = yield* simplifyInSlices(fullLines, MAX_POINTS);
  yield;
  const lines = keptLines.map((line) => line.map(roundPoint));
  const outlined = yield* closeSmallestGaps(lines, OUTLINE.lines);
  const outline = yield* simplifyInSlices(outlined, OUTLINE.points);
  return {
    name: selectName(gpx, paths) || tidyName(fileName.replace(/\.gpx$/i, '')) || 'Route',
    distanceM,
    ascentM: profile?.ascentsM.at(-1) ?? null,
    outline: outline.map((line) => line.map(({ lat, lon }) => ({ lat, lon }))),
    lines,
    waypoints: gpx.waypoints,
    visits: yield* findVisits(lines, gpx.waypoints),
    profile,
    climbs,
  };
}

/** Where a file has both, the track is the road and the route only its turns. */
function* selectPaths(gpx: GpxContents): Sliced<{ paths: Paths; distanceM: number }> {
  for (const paths of [gpx.tracks, gpx.routes]) {
    const distanceM = yield* measure(paths.lines);
    if (distanceM > 0) return { paths, distanceM };
  }
  throw new NoRouteError(explainEmptiness(gpx));
}

/** The name of one of several tracks describes only a part, so the metadata's name precedes it. */
function selectName(gpx: GpxContents, { names }: Paths): string | undefined {
  return names.length === 1 ? names[0] : gpx.name || names[0] || gpx.routes.names[0];
}

function explainEmptiness({ pointCount, badPosition, waypoints }: GpxContents): string {
  if (badPosition !== null) return `Its points have no valid position: one has ${badPosition}.`;
  if (pointCount > 0) return 'Its points do not form a line.';
  if (waypoints.length > 0) return 'It has only waypoints. Export it as a track or a route.';
  return 'It has no track or route points.';
}

/** Sets each point's distance, and gives the last. */
function* measure(lines: Lines<RoutePoint>): Sliced<number> {
  let distanceM = 0;
  let count = 0;
  for (const line of lines) {
    let from = line[0]!;
    from.distanceM = distanceM;
    for (let index = 1; index < line.length; index++) {
      const to = line[index]!;
      to.distanceM = distanceM += distanceBetweenM(from, to);
      from = to;
      if (++count % POINTS_PER_SLICE === 0) yield;
    }
  }
  return distanceM;
}

/** Joins lines until `maxLines` are left. A closed gap is drawn, but still not counted. */
function* closeSmallestGaps<P extends Position>(
  lines: Lines<P>,
  maxLines: number,
): Sliced<Lines<P>> {
  if (lines.length <= maxLines) return lines;

  const widestGaps = new FlatQueue<number>();
  for (let index = 1; index < lines.length; index++) {
    widestGaps.push(index, distanceBetweenM(lines[index - 1]!.at(-1)!, lines[index]![0]!));
    if (widestGaps.length === maxLines) widestGaps.pop();
    if (index % POINTS_PER_SLICE === 0) yield;
  }
  const starts = new Set([0]);
  while (widestGaps.length > 0) starts.add(widestGaps.pop()!);

  const joined: P[][] = [];
  for (const [index, line] of lines.entries()) {
    if (starts.has(index)) joined.push([]);
    const last = joined.at(-1)!;
    for (const point of line) {
      if (last.push(point) % POINTS_PER_SLICE === 0) yield;
    }
    if (index % POINTS_PER_SLICE === 0) yield;
  }
  return joined;
}

/** To about a decimetre, which halves the stored size. */
function roundPoint({ lat, lon, altM, distanceM }: RoutePoint): RoutePoint {
  return {
    lat: Math.round(lat * 1e6) / 1e6,
    lon: Math.round(lon * 1e6) / 1e6,
    altM: altM === null ? null : Math.round(altM * 10) / 10,
    distanceM: Math.floor(distanceM * 10) / 10,
  };
}
