import fc from 'fast-check';
import { expect, test } from 'vitest';
import { corners, plan, road, slopes } from '@test/support/routes';
import { topOfM } from './climbs';

type Slopes = Parameters<typeof slopes>;

async function climbsOf(parts: Slopes, wobbleM = 0) {
  const lengthM = parts.reduce((sum, [partM]) => sum + partM, 0);
  const altitudeM = (alongM: number) => slopes(...parts)(alongM) + wobbleM * Math.sin(alongM / 17);
  return (await plan([road(corners(`0,0 ${lengthM},0`), 20, altitudeM)])).climbs;
}

/** "2@6" is 2 km at 6%. */
function readSlopes(text: string): Slopes {
  return text.split(' ').map((part) => [parseFloat(part) * 1000, Number(part.split('@')[1])]);
}

test.each([
  ['one hill', '1@0 2@6 1@-6', ['1.0–3.0']],
  ['a finish at the top', '1@0 2@6', ['1.0–3.0']],
  ['a gentle approach', '3@1 2@6 2@1', ['3.0–5.0']],
  ['a short dip in a long climb', '3@7 0.2@-4 3@7', ['0.0–6.2']],
  ['two hills with a valley between', '1@7 1@-5 1@7', ['0.0–1.0', '2.0–3.0']],
  ['a steep section after a long shallow one', '15@2.3 1@9 1@0', ['15.0–16.0']],
  ['a grade below the minimum', '10@2.5', []],
  ['a bridge', '1@0 0.2@8 0.2@-8 1@0', []],
])('%s (%s) has climbs at km %j', async (_, text, expected) => {
  const km = (alongM: number) => (alongM / 1000).toFixed(1);
  const climbs = await climbsOf(readSlopes(text));
  expect(climbs.map((climb) => `${km(climb.startM)}–${km(topOfM(climb))}`)).toEqual(expected);
});

test('noisy altitudes neither split a climb nor make one', async () => {
  expect(await climbsOf(readSlopes('5@0 4@5 5@0'), 4)).toMatchObject([
    { heightM: expect.closeTo(200, -1), avgGradePercent: expect.closeTo(5, 0) },
  ]);
});

test('on any ground, climbs are long and steep enough and do not overlap', async () => {
  const slope = fc.tuple(fc.integer({ min: 50, max: 2000 }), fc.integer({ min: -4, max: 12 }));
  await fc.assert(
    fc.asyncProperty(fc.array(slope, { minLength: 1 }), async (parts) => {
      let lastTopM = 0;
      for (const climb of await climbsOf(parts)) {
        expect(climb.startM).toBeGreaterThanOrEqual(lastTopM);
        expect(climb.lengthM).toBeGreaterThanOrEqual(500);
        expect(climb.avgGradePercent).toBeGreaterThanOrEqual(3);
        lastTopM = topOfM(climb);
      }
    }),
  );
});
