import { degreesEast, type Lines } from './position';

export interface Point {
  x: number;
  y: number;
}

/** Projects lines to screen points, centred in a box and as large as fits, with north up. */
export function fitToBox(lines: Lines, width: number, height: number, inset: number): Point[][] {
  const origin = lines.flat()[0];
  if (!origin) return [];
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  const projected = lines.map((line) =>
    line.map(({ lat, lon }) => ({ x: degreesEast(origin.lon, lon) * lonScale, y: -lat })),
  );
  const across = extentOf(projected.flat().map(({ x }) => x));
  const down = extentOf(projected.flat().map(({ y }) => y));
  const scale = Math.min((width - 2 * inset) / across.size, (height - 2 * inset) / down.size);
  return projected.map((line) =>
    line.map(({ x, y }) => ({
      x: width / 2 + (x - across.middle) * scale,
      y: height / 2 + (y - down.middle) * scale,
    })),
  );
}

function extentOf(values: number[]) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { middle: (min + max) / 2, size: Math.max(max - min, Number.EPSILON) };
}
