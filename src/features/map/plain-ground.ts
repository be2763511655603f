import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { useMemo } from 'react';
import { useTheme } from '@/ui/theme';
import type { Size } from '@/ui/use-size';
import { latitudeAt, northing, pointsPerDegree, type Camera } from './camera';
import { lineLayer, lineShapes } from './overlays';
import type { Overlay } from './scene';

const CELL_PT = 48;

export function plainGround(color: string): StyleSpecification {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': color } }],
  };
}

/** Squares fixed to the earth, so that movement shows on a plain ground. */
export function useGrid(camera: Camera, size: Size): Overlay {
  const color = useTheme().colors.rule;
  const cellDegrees = CELL_PT / pointsPerDegree(camera.zoom);
  const column = Math.round(camera.lon / cellDegrees);
  const row = Math.round(northing(camera.lat) / cellDegrees);
  const reach = Math.ceil(Math.max(size.width, size.height) / CELL_PT / 2) + 1;

  return useMemo(() => {
    const corner = (across: number, up: number) => ({
      lon: (column + across) * cellDegrees,
      lat: latitudeAt((row + up) * cellDegrees),
    });
    const lines = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach).flatMap(
      (step) => [
        [corner(step, -reach), corner(step, reach)],
        [corner(-reach, step), corner(0, step), corner(reach, step)],
      ],
    );
    const layers = [lineLayer('grid', 'line', { color, widthPt: 0.75 })];
    return { id: 'grid', shapes: lineShapes(lines), layers };
  }, [cellDegrees, column, row, reach, color]);
}
