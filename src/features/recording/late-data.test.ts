import { expect, test, vi } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide, liveRide } from '@test/support/rides';
import {
  createFix,
  createGpsSample,
  readTrack,
  startScriptedRide,
} from '@test/support/scripted-ride';
import { emptySample, type LogEntry } from '@/core/ride/log';

function createIdentity(id: string) {
  return { id, startedAt: '2027-05-03T07:00:00Z', utcOffsetMin: 120 };
}

function createHeartRates(durationS: number, hr: number) {
  return Array.from({ length: durationS }, (_, index) => ({ tMs: (index + 1) * 1000, hr }));
}

function createWatchLog(durationS: number): LogEntry[] {
  const samples = Array.from({ length: durationS + 1 }, (_, second) => ({
    ...emptySample(second * 1000),
    ...createGpsSample(second),
    hr: 130,
  }));
  return [...samples, { kind: 'finish', tMs: durationS * 1000 }];
}

test('late heart rate fills the gap in a running ride, and replaces no reading', async () => {
  const { app, id, play } = await startScriptedRide();
  await play(50, (second) => ({ ...createGpsSample(second), hr: 100 }));
  await play(50, createGpsSample);
  const stored = app.recorder.addLateHeartRate(id, createHeartRates(100, 160));
  await play(21, (second) => ({ ...createGpsSample(second), hr: 130 }));
  await stored;

  expect((await liveRide(app)).ride).toMatchObject({ avgHr: 130, maxHr: 160 });
  expect((await finishRide(app)).ride).toMatchObject({ avgHr: 130, maxHr: 160 });
});

test('late heart rate updates a finished ride and keeps its name', async () => {
  const { app, id, play } = await startScriptedRide();
  await play(60, createGpsSample);
  await app.recorder.finish();
  await app.rides.update(id, { name: 'To the lake' });
  await app.recorder.addLateHeartRate(id, createHeartRates(60, 150));
  expect((await app.rides.get(id))!.ride).toMatchObject({ name: 'To the lake', avgHr: 150 });
});

test('late heart rate emits `changed` and does not rerun the finish hooks', async () => {
  const { app, id, play } = await startScriptedRide();
  await play(60, createGpsSample);
  await app.recorder.finish();
  await play(1);
  const events: string[] = [];
  app.recorder.withEachFinishedRide(async () => void events.push('hook'));
  app.rides.events.on('*', (type) => events.push(type));
  await app.recorder.addLateHeartRate(id, createHeartRates(60, 150));
  expect(events).toEqual(['changed']);
});

test('late heart rate for an unknown ride is ignored', async () => {
  const { recorder, rides } = await createDevice().launch();
  await recorder.addLateHeartRate('unknown', createHeartRates(60, 150));
  expect(await rides.list({ limit: 9 })).toEqual([]);
});

test('`stored` resolves after the commit that holds the last reading', async () => {
  const ride = await startScriptedRide();
  await ride.play(3, createGpsSample);
  await ride.device.clock.advance(300);
  ride.app.recorder.addReading('watch', { hr: 171 });
  void ride.app.recorder.stored().then(ride.device.kill);
  await ride.device.clock.advance(60_000);
  expect((await liveRide(await ride.relaunch())).ride).toMatchObject({ maxHr: 171, timerTimeS: 6 });
});

test('an import that is killed and then retried twice stores one complete ride', async () => {
  let remainingChunkCount = 15;
  const device = createDevice({
    onSql(sql) {
      if (sql.startsWith('insert into "log_chunks"') && remainingChunkCount-- === 0) device.kill();
    },
  });
  const [identity, log] = [createIdentity('ride'), createWatchLog(7000)];
  void (await device.launch()).recorder.importLog(identity, log);
  await vi.waitUntil(() => remainingChunkCount < 0, { timeout: 30_000 });

  const { recorder, rides } = await device.launch();
  expect(await rides.list({ limit: 9 })).toEqual([]);
  await Promise.all([recorder.importLog(identity, log), recorder.importLog(identity, log)]);
  expect(await rides.list({ limit: 9 })).toMatchObject([
    { elapsedTimeS: 7000, distanceM: expect.closeTo(56_000, -1.5) },
  ]);
});

test('a ride misses no sample while another is imported', async () => {
  const { app, id, play } = await startScriptedRide();
  const imported = app.recorder.importLog(createIdentity('other'), createWatchLog(7000));
  await play(100, (second) => ({ ...createGpsSample(second), powerW: second }));
  await imported;
  await app.recorder.finish();

  const expected = Array.from({ length: 100 }, (_, index) => ({ powerW: index + 1 }));
  expect(await readTrack(app, id)).toMatchObject(expected);
});

test.each(['running', 'killed', 'finished'])(
  "the watch's log merges with the %s ride of a stationary phone",
  async (state) => {
    const ride = await startScriptedRide();
    await ride.play(60, () => ({ fix: createFix(0, 0), powerW: 210 }));
    if (state === 'killed') await ride.relaunch();
    if (state === 'finished') await ride.app.recorder.finish();
    await ride.play(300);

    const { recorder, rides, store } = ride.app;
    await recorder.importLog(createIdentity(ride.id), createWatchLog(200));
    expect(store.get(recorder.stateAtom)).toBe('idle');
    expect(await rides.list({ limit: 9 })).toHaveLength(1);
    expect((await rides.get(ride.id))!.totals).toMatchObject({
      distanceM: expect.closeTo(1600, -1.5),
      timerTimeS: 200,
      avgHr: 130,
      maxPowerW: 210,
    });
  },
);

test("a log imported from mid-ride keeps the phone's earlier pause", async () => {
  const { app, id, play } = await startScriptedRide();
  await play(30, createGpsSample);
  await app.recorder.pause();
  await play(40);
  await app.recorder.resume();
  await play(30);
  await app.recorder.importLog(createIdentity(id), createWatchLog(200).slice(100));
  expect((await app.rides.get(id))!.totals.timerTimeS).toBe(160);
});

test("a lap that reached the phone 10 s late is not doubled by the watch's log", async () => {
  const { app, id, play } = await startScriptedRide();
  await play(40, createGpsSample);
  await app.recorder.lap();
  const log = createWatchLog(100).toSpliced(31, 0, { kind: 'lap', tMs: 30_000 });
  await app.recorder.importLog(createIdentity(id), log);
  expect((await app.rides.get(id))!.segments).toHaveLength(2);
});

test('a start with `elapsedMs` backdates the ride', async () => {
  const { app, play } = await startScriptedRide();
  await app.recorder.discard();
  const expectedStartedAt = new Date(app.clock.nowMs() - 12_000).toISOString();
  await app.recorder.start('watch-ride', 12_000);
  await play(60);
  expect((await finishRide(app)).ride).toMatchObject({
    startedAt: expectedStartedAt,
    elapsedTimeS: 72,
  });
});

test("finishing a recovered ride keeps the watch's entries from after the kill", async () => {
  const ride = await startScriptedRide();
  await ride.play(60, createGpsSample);
  const app = await ride.relaunch();
  await ride.play(300);
  const logWithoutFinish = createWatchLog(200).slice(0, -1);
  await app.recorder.importLog(createIdentity(ride.id), logWithoutFinish);
  expect((await finishRide(app)).totals.distanceM).toBeCloseTo(1600, -1.5);
});

test('an imported log does not restore a discarded ride', async () => {
  const { app, id } = await startScriptedRide();
  await app.recorder.discard();
  await app.recorder.importLog(createIdentity(id), createWatchLog(100));
  expect(await app.rides.list({ limit: 9 })).toEqual([]);
});

test('an imported log does not restore a deleted ride', async () => {
  const { app, id } = await startScriptedRide();
  await app.recorder.finish();
  await app.rides.remove(id);
  await app.recorder.importLog(createIdentity(id), createWatchLog(100));
  expect(await app.rides.list({ limit: 9 })).toEqual([]);
});
