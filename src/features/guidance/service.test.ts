import { expect, test } from 'vitest';
import { distanceBetweenM } from '@/core/geo/position';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { finishRide, liveRide, startRide } from '@test/support/rides';
import { activateRoute, at, corners, road, slopes, SUBSCRIBER } from '@test/support/routes';

const HILL = slopes([1000, 0], [1000, 6], [2000, 0], [1000, -6]);
const OUT_AND_BACK = [road(corners('0,0 3000,0 0,0'), 20, HILL)];
const CAFE = { ...at([2500, 20]), name: 'Café' };
const SPEED_MPS = 10;

const about = (metres: number) => expect.closeTo(metres, -2);
const guidanceOf = ({ store, guidance }: RunningApp) => store.get(guidance.guidanceAtom)!;

function listen({ guidance }: RunningApp): string[] {
  const heard: string[] = [];
  guidance.events.on('*', (name) => heard.push(name));
  return heard;
}

async function setOff(ridden: string, onSql?: (sql: string) => void) {
  const device = createDevice({ ...SUBSCRIBER, onSql });
  const app = await device.launch();
  const route = await activateRoute(app, OUT_AND_BACK, [CAFE]);
  app.phone.recording.rider.follow(road(corners(ridden), 20, HILL), SPEED_MPS);
  await startRide(app);
  const rideOn = (metres: number) => device.clock.advance((metres / SPEED_MPS) * 1000);
  return { device, app, route, heard: listen(app), rideOn };
}

test('it tells what remains, the next waypoint, and the climb', async () => {
  const { app, heard, rideOn } = await setOff('0,0 3000,0 0,0');
  expect(guidanceOf(app)).toMatchObject({ remainingM: about(6000), remainingTimeS: null });

  await rideOn(500);
  expect(guidanceOf(app)).toEqual({
    offRoute: false,
    remainingM: about(5500),
    remainingAscentM: expect.closeTo(60, 0),
    remainingTimeS: expect.closeTo((5500 + 20 * 60) / SPEED_MPS, -1),
    nextWaypoint: { name: 'Café', distanceM: about(2000) },
    climb: null,
  });

  await rideOn(1000);
  expect(guidanceOf(app).climb).toEqual({
    distanceToTopM: about(510),
    heightToTopM: expect.closeTo(30, -1),
  });

  await rideOn(1200);
  expect(guidanceOf(app)).toMatchObject({ climb: null, nextWaypoint: { distanceM: about(800) } });

  await rideOn(3400);
  expect(guidanceOf(app)).toMatchObject({ remainingM: 0, nextWaypoint: null });
  expect(heard).toEqual(['climbStarted']);

  await finishRide(app);
  expect(guidanceOf(app).remainingM).toEqual(about(6000));
});

test('a detour raises one alert within 10 s of passing 50 m, and one on rejoining', async () => {
  const { app, heard, rideOn } = await setOff('0,0 300,0 300,200 500,200 500,0 900,0');
  const notice = () => app.store.get(app.notices.currentAtom)?.title;
  await rideOn(350);
  expect(heard).toEqual([]);
  await rideOn(10 * SPEED_MPS);
  expect([notice(), guidanceOf(app).offRoute]).toEqual(['Off route', true]);

  await rideOn(800);
  expect([notice(), guidanceOf(app).offRoute]).toEqual(['Back on route', false]);
  expect(heard).toEqual(['offRoute', 'backOnRoute']);
  expect(app.phone.basics.vibrations.get()).toEqual(['warning', 'success']);
});

test.each([
  { appActive: false, expected: ['Off route', 'Back on route'] },
  { appActive: true, expected: [] },
])(
  'with appActive $appActive, a detour posts the notifications $expected',
  async ({ appActive, expected }) => {
    const { app, rideOn } = await setOff('0,0 300,0 300,200 500,200 500,0 900,0');
    app.phone.world.appActive.set(appActive);
    await rideOn(1250);
    expect(app.phone.routes.notificationTitles.get()).toEqual(expected);
  },
);

test.each([
  ['on the way home', '0,0 3000,0 0,0', { offRoute: false, remainingM: about(1900) }],
  ['off the route', '0,0 3000,0 2400,0 2400,900', { offRoute: true, remainingM: about(2400) }],
])('a restart %s finds the homeward leg, and repeats no alert', async (_, ridden, expected) => {
  const { device, rideOn } = await setOff(ridden);
  await rideOn(4000);

  const app = await device.launch();
  const heard = listen(app);
  await liveRide(app);
  await app.recorder.resume();
  await rideOn(100);
  expect(guidanceOf(app)).toMatchObject(expected);
  expect(heard).toEqual([]);
});

test('a route chosen on the way home starts from the homeward leg', async () => {
  const { app, route, rideOn } = await setOff('0,0 3000,0 0,0');
  await app.routes.setActive(null);
  await rideOn(4000);
  await app.routes.setActive(route.id);
  await rideOn(50);
  expect(guidanceOf(app).remainingM).toEqual(about(1950));
  expect((await finishRide(app)).ride.plannedRouteId).toBe(route.id);
});

test('a stray last fix before a tunnel raises no alert', async () => {
  const { app, heard, rideOn } = await setOff('0,0 300,0 300,200');
  await rideOn(370);
  app.phone.recording.gpsSignal.set('lost');
  await rideOn(900);
  const lastPosition = (await liveRide(app)).now.position!;
  expect(distanceBetweenM(lastPosition, at([300, 0]))).toBeGreaterThan(50);
  expect(heard).toEqual([]);
});

test('leaving the route in a pause raises no alert', async () => {
  const { app, heard, rideOn } = await setOff('0,0 3000,0');
  await rideOn(300);
  await app.recorder.pause();
  app.phone.recording.rider.follow(road(corners('300,150 300,160')));
  await rideOn(1200);
  expect(heard).toEqual([]);
});

test('following a route stays within 20 transactions a minute', async () => {
  let commits = 0;
  const { rideOn } = await setOff('0,0 3000,0', (sql) => (commits += Number(sql === 'COMMIT')));
  await rideOn(600);
  commits = 0;
  await rideOn(60 * SPEED_MPS);
  expect(commits).toBeGreaterThan(0);
  expect(commits).toBeLessThanOrEqual(20);
});
