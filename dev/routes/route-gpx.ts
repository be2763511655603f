import type { Lines, Position } from '@/core/geo/position';
import type { Waypoint } from '@/core/route/route';

export interface PlannedPoint extends Position {
  altM?: number;
}

const attributesOf = ({ lat, lon }: Position) => `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

/** A route as a planner saves it. Names go in unescaped, so that a test can try any markup. */
export function routeGpx(
  name: string,
  lines: Lines<PlannedPoint>,
  waypoints: Waypoint[] = [],
): string {
  const pointXml = (point: PlannedPoint) =>
    point.altM === undefined
      ? `<trkpt ${attributesOf(point)}/>`
      : `<trkpt ${attributesOf(point)}><ele>${point.altM.toFixed(1)}</ele></trkpt>`;
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Bike Computer workbench" xmlns="http://www.topografix.com/GPX/1/1">',
    ...waypoints.map((point) => `<wpt ${attributesOf(point)}><name>${point.name}</name></wpt>`),
    `<trk><name>${name}</name>`,
    ...lines.flatMap((line) => ['<trkseg>', ...line.map(pointXml), '</trkseg>']),
    '</trk>',
    '</gpx>',
  ].join('\n');
}
