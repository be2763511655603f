import fc from 'fast-check';
import { expect, test } from 'vitest';
import { degreesEast } from '@/core/geo/position';
import { fitCamera, metresPerPoint, toScreen } from './camera';
import { lineShapes } from './overlays';

const size = { width: 360, height: 240 };
const nudge = fc.double({ min: -2, max: 2, noNaN: true });
const anyPositions = fc
  .tuple(
    fc.integer({ min: -75, max: 75 }),
    fc.constantFrom(-179.5, -70, 0, 179.5),
    fc.array(fc.tuple(nudge, nudge), { minLength: 1 }),
  )
  .map(([lat, lon, nudges]) =>
    nudges.map(([north, east]) => ({ lat: lat + north, lon: degreesEast(0, lon + east) })),
  );

test('a fitted camera shows every position, as large as the inset allows', () => {
  fc.assert(
    fc.property(anyPositions, (positions) => {
      const camera = fitCamera(positions, size, 30)!;
      const gaps = positions
        .map((position) => toScreen(position, camera, size))
        .flatMap(({ x, y }) => [x, y, size.width - x, size.height - y]);
      expect(Math.min(...gaps)).toBeGreaterThan(29.99);
      if (camera.zoom < 16) expect(Math.min(...gaps)).toBeCloseTo(30);
    }),
  );
});

test('the scale is that of 512-point Mercator tiles', () => {
  expect(metresPerPoint({ lat: 0, lon: 0, zoom: 0 })).toBeCloseTo(78_271.5, 0);
  expect(metresPerPoint({ lat: 60, lon: 0, zoom: 15 })).toBeCloseTo(1.194, 3);
});

test('a line over the date line goes the short way', () => {
  const line = [179, -179, -178, 179.5].map((lon) => ({ lat: -17, lon }));
  expect(lineShapes([line]).features[0]?.geometry.coordinates).toEqual(
    [179, 181, 182, 179.5].map((lon) => [lon, -17]),
  );
});
