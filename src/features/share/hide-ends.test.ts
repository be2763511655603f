import fc from 'fast-check';
import { computeDestinationPoint } from 'geolib';
import { expect, test } from 'vitest';
import { degreesEast, distanceBetweenM, type Lines, type Position } from '@/core/geo/position';
import { hideEnds } from './hide-ends';

function offset(origin: Position, eastM: number, northM: number): Position {
  const bearing = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const reached = computeDestinationPoint(origin, Math.hypot(eastM, northM), bearing);
  return { lat: reached.latitude, lon: reached.longitude };
}

/** Points all along what would be drawn, each standing for a short length of it. */
function along(lines: Lines, stepM = 5) {
  return lines.flatMap((line) =>
    line.slice(1).flatMap((end, index) => {
      const start = line[index]!;
      const lengthM = distanceBetweenM(start, end);
      const steps = Math.ceil(lengthM / stepM);
      return Array.from({ length: steps }, (_, step) => ({
        lat: start.lat + ((end.lat - start.lat) * (step + 0.5)) / steps,
        lon: start.lon + (degreesEast(start.lon, end.lon) * (step + 0.5)) / steps,
        lengthM: lengthM / steps,
      }));
    }),
  );
}

const totalM = (steps: { lengthM: number }[]) => steps.reduce((sum, step) => sum + step.lengthM, 0);

const metres = fc.integer({ min: -900, max: 900 });
const anyRide = fc
  .record({
    lat: fc.integer({ min: -78, max: 78 }),
    lon: fc.constantFrom(-122.4, 0, 11.3, 179.999),
    stretches: fc.array(fc.array(fc.tuple(metres, metres), { minLength: 1, maxLength: 6 }), {
      minLength: 1,
      maxLength: 3,
    }),
  })
  .map(({ stretches, ...origin }) =>
    stretches.map((stretch) => stretch.map(([eastM, northM]) => offset(origin, eastM, northM))),
  );

test('nothing within 300 m of the start or the end is drawn, and the rest is', () => {
  fc.assert(
    fc.property(anyRide, (lines) => {
      const ends = [lines[0]![0]!, lines.at(-1)!.at(-1)!];
      const fromEndsM = (point: Position) =>
        Math.min(...ends.map((end) => distanceBetweenM(end, point)));
      const shown = hideEnds(lines);

      const drawn = [...shown.flat(), ...along(shown)];
      expect(drawn.filter((point) => fromEndsM(point) < 300)).toEqual([]);
      const clearM = totalM(along(lines).filter((point) => fromEndsM(point) > 306));
      expect(totalM(along(shown))).toBeGreaterThan(clearM - 1);
      expect(totalM(along(shown))).toBeLessThan(totalM(along(lines)) + 1);
    }),
  );
});

const home = { lat: 47, lon: 11 };

test('a straight that passes the start in mid-ride is cut in two', () => {
  const corners = [offset(home, -2000, 100), offset(home, 2000, 100), offset(home, 2000, 3000)];
  const shown = hideEnds([[home, ...corners]]);
  expect(shown.map((line) => line.length)).toEqual([3, 3]);
});

test('a ride that never leaves the circles, or has no positions, draws nothing', () => {
  expect(hideEnds([[home, offset(home, 250, 0), offset(home, 500, 0)]])).toEqual([]);
  expect(hideEnds([])).toEqual([]);
});
