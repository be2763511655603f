import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countPoints } from './position';
import { simplify } from './simplify';

test('it keeps as many points as allowed, in order, with the ends of each line', () => {
  const position = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const anyLines = fc.array(fc.array(position, { maxLength: 200, size: 'max' }), { maxLength: 4 });
  fc.assert(
    fc.property(anyLines, fc.integer({ min: 8, max: 120 }), (lines, maxPoints) => {
      const simple = simplify(lines, maxPoints);
      expect(countPoints(simple)).toBe(Math.min(maxPoints, countPoints(lines)));
      for (const [index, line] of lines.entries()) {
        const kept = simple[index]!;
        expect(kept).toEqual(line.filter((point) => kept.includes(point)));
        expect([kept[0], kept.at(-1)]).toEqual([line[0], line.at(-1)]);
      }
    }),
  );
});

test('a fading zigzag, the worst case of Douglas–Peucker, takes linear work', () => {
  let reads = 0;
  const zigzag = Array.from({ length: 50_000 }, (_, index) => ({
    lon: index * 1e-5,
    get lat() {
      reads++;
      return (index % 2 ? 1 : -1) * (1 - index / 50_000) * 0.01;
    },
  }));
  simplify([zigzag], 5000);
  expect(reads).toBeLessThan(15 * zigzag.length);
});
