import { expect, test, vi } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';
import { finishRide, liveRide, startRide } from '@test/support/rides';
import type { Clock } from '@/core/clock';
import { createLockScreenService } from './service';

const getCard = (app: RunningApp) => app.phone.lockScreen.card.get();
const getFieldTexts = (app: RunningApp) =>
  getCard(app)?.fields.map(({ label, text, unit }) => `${label} ${text} ${unit}`.trim());

async function launchAndStartRide(memory = {}) {
  const device = createDevice({ memory });
  const app = await device.launch();
  await startRide(app, 10);
  const advanceSeconds = (seconds: number) => device.clock.advance(seconds * 1000);
  return { device, app, advanceSeconds };
}

function recordUpdateTimesMs(app: RunningApp) {
  const timesMs: number[] = [];
  app.phone.lockScreen.card.subscribe(() => timesMs.push(app.clock.steadyMs()));
  return timesMs;
}

test('shows the first three fields when the phone is locked right after Start', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  app.phone.world.appActive.set(false);
  await advanceSeconds(68);
  expect(getFieldTexts(app)).toEqual([
    'Speed 36.0 km/h',
    expect.stringMatching(/^Time 1:0\d$/),
    expect.stringMatching(/^Distance 0\.6\d km$/),
  ]);
});

test('removes the card when the ride is finished', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await advanceSeconds(70);
  await finishRide(app);
  await advanceSeconds(120);
  expect(getCard(app)).toBeNull();
});

test('uses the selected units', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await app.settings.update({ units: 'imperial' });
  await advanceSeconds(11);
  expect(getFieldTexts(app)).toContain('Speed 22.4 mph');
});

test('skips a map page that precedes the first page of fields', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await app.pages.remove('main');
  await advanceSeconds(11);
  expect(app.store.get(app.pages.phoneAtom)[0]?.kind).toBe('map');
  expect(getFieldTexts(app)).toContain('Ascent 0 m');
});

test('updates at most every 5 s across pauses and resumes', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  const timesMs = recordUpdateTimesMs(app);
  for (let index = 0; index < 20; index++) {
    await advanceSeconds(index % 7);
    await app.recorder.pause();
    await advanceSeconds(index % 3);
    await app.recorder.resume();
  }
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
  expect(intervalsMs.length).toBeGreaterThan(10);
  expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(5000);
});

test('sends no updates during a pause', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await app.recorder.pause();
  await advanceSeconds(20);
  const timesMs = recordUpdateTimesMs(app);
  await advanceSeconds(600);
  expect(timesMs).toEqual([]);
});

test('a paused card stays paused during the finish confirmation', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await app.recorder.pause();
  await app.recorder.askToFinish();
  await advanceSeconds(20);
  expect(getCard(app)?.paused).toBe(true);
});

test('no timer fires while GPS fixes change the card', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  const onTimeout = vi.fn();
  const liveActivity = { showCard: vi.fn(async () => undefined), removeCard: vi.fn() };
  const clock: Clock = { ...app.clock, after: (delayMs) => app.clock.after(delayMs, onTimeout) };
  await createLockScreenService({ ...app, clock, liveActivity });
  app.phone.world.appActive.set(false);
  await advanceSeconds(300);
  expect(liveActivity.showCard.mock.calls.length).toBeGreaterThan(40);
  expect(onTimeout).not.toHaveBeenCalled();
});

test('a card with constant values does not become stale while recording', async () => {
  const { device, app, advanceSeconds } = await launchAndStartRide();
  // The next page of fields shows grade and elevation, which are constant on a level road.
  await app.pages.remove('main');
  app.phone.recording.rider.pace.set(0);
  await advanceSeconds(600);
  expect(getCard(app)?.staleAtMs).toBeGreaterThan(device.clock.nowMs());
});

test('the card becomes stale within two minutes of a kill', async () => {
  const { device, app, advanceSeconds } = await launchAndStartRide();
  await advanceSeconds(65);
  device.kill();
  await advanceSeconds(120);
  expect(getCard(app)?.staleAtMs).toBeLessThanOrEqual(device.clock.nowMs());
});

test('a background relaunch shows the recovered ride as paused', async () => {
  const { device, advanceSeconds } = await launchAndStartRide();
  await advanceSeconds(65);
  const app = await device.launch(({ world }) => world.appActive.set(false));
  await liveRide(app);
  expect(getCard(app)).toMatchObject({ paused: true, staleAtMs: undefined });
  expect(getFieldTexts(app)?.[1]).toMatch(/^Time 1:0\d$/);
});

test('removes a card without a ride at launch', async () => {
  const memory = { 'lockScreen.card': { paused: false, fields: [] } };
  expect(getCard(await createDevice({ memory }).launch())).toBeNull();
});

test('retries a failed start when the app returns to the foreground', async () => {
  const { app, advanceSeconds } = await launchAndStartRide({ 'lockScreen.allowed': false });
  app.phone.world.appActive.set(false);
  app.phone.lockScreen.allowed.set(true);
  await app.recorder.pause();
  await advanceSeconds(60);
  expect(getCard(app)).toBeNull();
  app.phone.world.appActive.set(true);
  expect(getCard(app)?.paused).toBe(true);
});

test('a card dismissed during a pause reappears when the app returns to the foreground', async () => {
  const { app, advanceSeconds } = await launchAndStartRide();
  await app.recorder.pause();
  app.phone.world.appActive.set(false);
  await advanceSeconds(60);
  app.phone.lockScreen.card.set(null);
  app.phone.world.appActive.set(true);
  expect(getCard(app)?.paused).toBe(true);
});
