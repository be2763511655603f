import { expect, test } from 'vitest';
import { corners, plan, road } from '@test/support/routes';
import { describeMissingData } from './describe';

const CORNERS = corners('0,0 3000,0 3000,2000');
const getAltitudeM = () => 400;

test('a track with altitudes has no note', async () => {
  expect(describeMissingData(await plan([road(CORNERS, 50, getAltitudeM)]))).toBeUndefined();
});

test('a track without altitudes says so', async () => {
  expect(describeMissingData(await plan([road(CORNERS, 50)]))).toContain('no altitudes');
});

test('a route with points only at its turns warns of false alerts', async () => {
  const route = await plan([road(CORNERS, 3000, getAltitudeM)]);
  expect(describeMissingData(route)).toContain('false off-route alerts');
});
