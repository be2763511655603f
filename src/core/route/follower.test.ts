import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, corners, plan, road, type Corner } from '@test/support/routes';
import { METRES_PER_DEGREE } from '../geo/position';
import { BEFORE_START, createFollower } from './follower';

const STRAIGHT = '0,0 3000,0';
const OUT_AND_BACK = '0,0 3000,0 0,0';
const LOOP = '0,0 1000,0 1000,1000 0,1000 0,10';
const THREE_LAPS = `${LOOP} ${LOOP} ${LOOP}`;
const EIGHT = '0,0 1000,0 1000,500 500,500 500,-500 0,-500 0,0';
const WITH_FERRY = '0,0 1000,0 | 5000,0 6000,0';
const HAIRPIN = '0,0 1000,0 1000,80 0,80';

test.each([
  ['a loop, waiting nearer its last point', LOOP, '0,9 1,10 0,11 0,9 1,9', 0, 'on'],
  ['a loop, rolling on past the finish', LOOP, `${LOOP} 0,0 200,0 200,-900`, 3990, 'on away'],
  ['a loop, ridden again', LOOP, `${LOOP} 0,0 800,0`, 800, 'on away on'],
  ['a loop, reached along its last road', LOOP, '0,400 0,0 500,0', 500, 'on'],
  ['a loop, with a shortcut', LOOP, '0,0 500,0 500,1000 200,1000', 2800, 'on off on'],
  ['the second of three laps', THREE_LAPS, `${LOOP} 0,0 500,0`, 4500, 'on'],
  [
    'a shortcut on the second lap',
    THREE_LAPS,
    `${LOOP} 0,0 500,0 500,1000 200,1000`,
    6800,
    'on off on',
  ],
  ['the way out', OUT_AND_BACK, '0,0 2000,0', 2000, 'on'],
  ['the way home', OUT_AND_BACK, '0,0 3000,0 2950,0', 3050, 'on'],
  ['turning for home early', OUT_AND_BACK, '0,0 1500,0 1300,0', 4700, 'on'],
  ['going back for a bottle', OUT_AND_BACK, '0,0 1500,0 1200,0 1500,0', 1500, 'on'],
  [
    'a detour on the way out',
    OUT_AND_BACK,
    '0,0 900,0 900,200 1400,200 1400,0 1500,0',
    1500,
    'on off on',
  ],
  [
    'a detour on the way home',
    OUT_AND_BACK,
    '0,0 3000,0 2000,0 2000,200 1500,200 1500,0 1400,0',
    4600,
    'on off on',
  ],
  ['an eight, at the first crossing', EIGHT, '0,0 500,0', 500, 'on'],
  ['an eight, at the second crossing', EIGHT, '0,0 1000,0 1000,500 500,500 500,0', 2500, 'on'],
  ['an eight, leaving out one loop', EIGHT, '0,0 500,0 500,-300', 2800, 'on'],
  ['stray fixes beside the next hairpin', HAIRPIN, '0,0 500,0 510,60 520,0 540,0', 540, 'on'],
  ['a cycle path 40 m from the road', STRAIGHT, '0,0 100,0 200,40 2000,40', 2000, 'on'],
  ['a wrong turn', STRAIGHT, '0,0 1000,0 1000,500', 1000, 'on off'],
  [
    'weaving about the 50 m line',
    STRAIGHT,
    '0,0 500,0 500,90 600,40 700,90 800,40 900,90',
    500,
    'on off',
  ],
  [
    'crossing the route while off it',
    STRAIGHT,
    '0,0 500,0 500,300 2000,300 2000,-300',
    500,
    'on off',
  ],
  ['a start far from the route', STRAIGHT, '0,-5000 0,0 300,0', 300, 'on'],
  ['crossing the route on the way to its start', STRAIGHT, '2000,-500 2000,500 0,500', 0, ''],
  ['joining halfway', STRAIGHT, '1500,-500 1500,0 1600,0', 1600, 'on'],
  ['a gap between lines', WITH_FERRY, '0,0 5400,0', 1400, 'on away on'],
])('%s', async (_, planned, ridden, alongM, statuses) => {
  const follow = createFollower(
    await plan(planned.split(' | ').map((line) => road(corners(line)))),
  );
  const places = [BEFORE_START, ...road(corners(ridden), 7).map(follow)];
  const changes = places.slice(1).filter(({ status }, index) => status !== places[index]!.status);
  expect(changes.map(({ status }) => status).join(' ')).toBe(statuses);
  expect(Math.abs(places.at(-1)!.alongM - alongM)).toBeLessThan(15);
});

test('four wild fixes are no wrong turn, and a tunnel does not turn the rider round', async () => {
  const follow = createFollower(await plan([road(corners(OUT_AND_BACK))]));
  const wild = Array.from({ length: 4 }, () => at([500, 300]));
  const fixes = [...road(corners('0,0 500,0'), 7), ...wild, at([2800, 0])];
  const places = fixes.map(follow);
  expect(places.map(({ status }) => status)).not.toContain('off');
  expect(places.at(-1)!.alongM).toBeCloseTo(2800, -1);
});

test('it follows a road across the date line', async () => {
  const onTaveuni = (lon: number) => ({ lat: -16.8, lon: lon > 180 ? lon - 360 : lon });
  const route = await plan([[179.99, 180.01].map(onTaveuni)]);
  const fixes = Array.from({ length: 151 }, (_, step) => onTaveuni(179.99 + step * 1e-4));
  const place = fixes.map(createFollower(route)).at(-1);
  expect(place).toEqual({ status: 'on', alongM: expect.closeTo(route.distanceM * 0.75, 0) });
});

test('on any walk through a street grid, with noisy fixes, it keeps the rider’s place', async () => {
  const BLOCK_M = 300;
  const blocks = fc.array(fc.constantFrom(...corners('1,0 0,1 -1,0 0,-1')), {
    minLength: 3,
    maxLength: 25,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(
      blocks,
      fc.integer({ min: 3, max: 15 }),
      fc.nat(99),
      async (moves, speedMps, phase) => {
        const walk: Corner[] = [[0, 0]];
        for (const [east, north] of moves) {
          walk.push([walk.at(-1)![0] + east * BLOCK_M, walk.at(-1)![1] + north * BLOCK_M]);
        }
        const route = await plan([road(walk)]);
        const follow = createFollower(route);
        const fixes = road(walk, speedMps);
        const drift = (t: number) =>
          (6 * Math.sin(t / 13 + phase) + 2 * Math.sin(t * 2.4)) / METRES_PER_DEGREE;
        const errorsM = fixes.map(({ lat, lon }, t) => {
          const { status, alongM } = follow({ lat: lat + drift(t), lon: lon + drift(t + 50) });
          return status === 'off'
            ? Infinity
            : Math.abs(alongM - (route.distanceM * t) / (fixes.length - 1));
        });
        expect(Math.max(...errorsM)).toBeLessThan(100);
      },
    ),
  );
});
