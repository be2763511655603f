import { degreesEast, type Lines, type Position } from '@/core/geo/position';
import type { Theme } from '@/ui/theme';
import type { Overlay, OverlayLayer, Shapes } from './scene';

type Colors = Theme['colors'];

export interface Stroke {
  color: string;
  widthPt: number;
}

const CASING_PT = 1.5;

function toShapes(geometries: Shapes['features'][number]['geometry'][]): Shapes {
  return {
    type: 'FeatureCollection',
    features: geometries.map((geometry, id) => ({ type: 'Feature', id, geometry, properties: {} })),
  };
}

export function lineShapes(lines: Lines): Shapes {
  return toShapes(
    lines
      .filter((line) => line.length > 1)
      .map((line) => {
        // Longitudes run on past 180, or a line over the date line would circle the earth.
        let east = line[0]!.lon;
        const coordinates = line.map(({ lat, lon }) => {
          east = Math.abs(lon - east) > 180 ? east + degreesEast(east, lon) : lon;
          return [east, lat];
        });
        return { type: 'LineString', coordinates };
      }),
  );
}

export function lineLayer(source: string, part: string, { color, widthPt }: Stroke): OverlayLayer {
  return {
    id: `${source}-${part}`,
    source,
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': widthPt },
  };
}

/** Lines with a casing, which sets them off from the roads beneath. */
export function lineOverlay(id: string, shapes: Shapes, stroke: Stroke, colors: Colors): Overlay {
  const casing = { color: colors.instrument, widthPt: stroke.widthPt + 2 * CASING_PT };
  return { id, shapes, layers: [lineLayer(id, 'casing', casing), lineLayer(id, 'line', stroke)] };
}

function dotOverlay(
  id: string,
  positions: readonly Position[],
  fill: string,
  ring: string,
): Overlay {
  const paint = {
    'circle-radius': 4.5,
    'circle-color': fill,
    'circle-stroke-width': 2.5,
    'circle-stroke-color': ring,
  };
  return {
    id,
    shapes: toShapes(positions.map(({ lat, lon }) => ({ type: 'Point', coordinates: [lon, lat] }))),
    layers: [{ id: `${id}-dot`, source: id, type: 'circle', paint }],
  };
}

export function waypointOverlay(waypoints: readonly Position[], colors: Colors): Overlay {
  return dotOverlay('waypoints', waypoints, colors.instrument, colors.route);
}

/** An open dot where the lines begin and a full one where they end. */
export function endOverlays(lines: Lines, colors: Colors): Overlay[] {
  return [
    dotOverlay('start', lines[0]?.slice(0, 1) ?? [], colors.instrument, colors.text),
    dotOverlay('finish', lines.at(-1)?.slice(-1) ?? [], colors.text, colors.instrument),
  ];
}
