import { degreesEast } from '../geo/position';
import { isPlaceholderPosition } from '../route/placeholders';
import type { RoutePoint, Waypoint } from '../route/route';
import { unescapeXml } from './read-xml';

const MAX_WAYPOINTS = 500;
const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 4000;
// Outside these lie the numbers that stand for "unknown", such as -32768 and 9999.
const MIN_ALT_M = -500;
const MAX_ALT_M = 9000;

/** A file's `trk` elements, or its `rte` elements. */
export interface Paths {
  names: string[];
  /** Each has two points or more. Their distances are not measured yet. */
  lines: RoutePoint[][];
}

export interface GpxContents {
  name: string;
  tracks: Paths;
  routes: Paths;
  waypoints: Waypoint[];
  pointCount: number;
  /** The attributes of the first point that was left out. */
  badPosition: string | null;
}

type GetAttributes = () => Record<string, string | undefined>;

/** Gathers a GPX file's contents from its elements. Prefixes are ignored, declared or not. */
export function createGpxCollector() {
  const contents: GpxContents = {
    name: '',
    tracks: { names: [], lines: [] },
    routes: { names: [], lines: [] },
    waypoints: [],
    pointCount: 0,
    badPosition: null,
  };
  /** The open child of the root. */
  let section = '';
  let paths: Paths | null = null;
  let line: RoutePoint[] = [];
  let point: RoutePoint | null = null;
  let pointDepth = 0;
  let waypoint: Waypoint | null = null;
  let text = '';
  let takeText: ((text: string) => void) | null = null;

  function readPoint(getAttributes: GetAttributes): RoutePoint | null {
    const { lat: latText = '', lon: lonText = '' } = getAttributes();
    const lat = toNumber(latText);
    const lon = toNumber(lonText);
    // A web map's longitudes continue past ±180 beyond the date line.
    if (lat >= -90 && lat <= 90 && lon >= -360 && lon <= 360) {
      return { lat, lon: degreesEast(0, lon), altM: null, distanceM: 0 };
    }
    contents.badPosition ??= `lat="${latText.slice(0, 20)}" lon="${lonText.slice(0, 20)}"`;
    return null;
  }

  function addPoint(getAttributes: GetAttributes): RoutePoint | null {
    const added = readPoint(getAttributes);
    if (!added) return null;
    const previous = line[line.length - 1];
    if (previous && isPlaceholderPosition(added, previous)) return null;
    if (previous && isPlaceholderPosition(previous, added)) discardLine();
    contents.pointCount++;
    if (line.push(added) === 2) paths?.lines.push(line);
    return added;
  }

  function discardLine() {
    if (line.length >= 2) paths?.lines.pop();
    line = [];
  }

  function takeAltitude(digits: string) {
    const altM = toNumber(digits);
    if (point && altM > MIN_ALT_M && altM < MAX_ALT_M) point.altM = altM;
  }

  function takeName(written: string) {
    const name = tidyName(written);
    if (name === '') return;
    if (paths) paths.names.push(name);
    else if (waypoint) waypoint.name = name;
    else if (section === 'metadata' || section === 'name') contents.name = name;
  }

  function openSection(name: string, getAttributes: GetAttributes) {
    section = name;
    paths = name === 'trk' ? contents.tracks : name === 'rte' ? contents.routes : null;
    line = [];
    const position =
      name === 'wpt' && contents.waypoints.length < MAX_WAYPOINTS ? readPoint(getAttributes) : null;
    waypoint = position && { lat: position.lat, lon: position.lon, name: 'Waypoint' };
    if (waypoint) contents.waypoints.push(waypoint);
  }

  return {
    contents,
    /** The root has depth 1. */
    open(name: string, depth: number, getAttributes: GetAttributes) {
      if (pointDepth > 0) {
        if (name === 'ele' && depth === pointDepth + 1) takeText = takeAltitude;
        // Garmin keeps the road from one route point to the next inside the first.
        else if (name === 'rpt') addPoint(getAttributes);
        return;
      }
      if (depth === 2) openSection(name, getAttributes);
      if (paths && name === (section === 'trk' ? 'trkpt' : 'rtept')) {
        point = addPoint(getAttributes);
        pointDepth = depth;
      } else if (name === 'trkseg') line = [];
      else if (name === 'name' && depth <= 3) takeText = takeName;
    },
    close(depth: number) {
      if (takeText) {
        takeText(text);
        takeText = null;
        text = '';
      }
      if (depth === pointDepth) pointDepth = 0;
    },
    addText(piece: string) {
      if (takeText === takeAltitude) text += piece;
      else if (takeText) text += unescapeXml(piece.slice(0, MAX_TEXT_LENGTH));
    },
    addLiteralText(piece: string) {
      if (takeText) text += piece;
    },
  };
}

/** One line of a length that a screen can show. */
export function tidyName(written: string): string {
  const lines = written.slice(0, MAX_TEXT_LENGTH).split(/[\0-\x1f]/);
  const name = lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
  return Array.from(name).slice(0, MAX_NAME_LENGTH).join('');
}

/** Unlike `Number`, it does not take a blank for 0. */
function toNumber(digits: string): number {
  const value = +digits;
  return value === 0 && digits.trim() === '' ? NaN : value;
}
