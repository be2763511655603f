import fc from 'fast-check';
import { expect, test } from 'vitest';
import { finishRide, liveRide } from '@test/support/rides';
import {
  createFullSample,
  getWarningTitle,
  readTrack,
  startScriptedRide,
  type ScriptedRide,
} from '@test/support/scripted-ride';

/** GPS is lost for 12 s of every 40 s. */
function createSampleWithGaps(second: number) {
  const sample = createFullSample(second);
  return second % 40 < 28 ? sample : { ...sample, fix: null };
}

async function resumeAndFinish(ride: ScriptedRide) {
  await ride.app.recorder.resume();
  await ride.play(30, createSampleWithGaps);
  return (await finishRide(ride.app)).totals;
}

async function recordAndKill(killMs: number) {
  const ride = await startScriptedRide();
  await ride.play(Math.floor(killMs / 1000), createSampleWithGaps);
  await ride.device.clock.advance(killMs % 1000);
  const recoveredS = (await liveRide(await ride.relaunch())).ride.timerTimeS;
  return { ride, recoveredS };
}

const killTimeMs = fc.integer({ min: 0, max: 120_000 });

test('a ride killed at any time is recovered paused, with at most 5 s lost', async () => {
  await fc.assert(
    fc.asyncProperty(killTimeMs, async (killMs) => {
      const { ride, recoveredS } = await recordAndKill(killMs);
      expect(ride.app.store.get(ride.app.recorder.stateAtom)).toBe('paused');
      expect(killMs / 1000 - recoveredS).toBeLessThanOrEqual(5);
    }),
    { numRuns: 25 },
  );
});

test('a ride killed at any time has the totals of one paused at its last stored sample', async () => {
  await fc.assert(
    fc.asyncProperty(killTimeMs, async (killMs) => {
      const { ride: killedRide, recoveredS } = await recordAndKill(killMs);
      await killedRide.device.clock.advance(1000 - (killMs % 1000));

      const pausedRide = await startScriptedRide();
      await pausedRide.play(recoveredS, createSampleWithGaps);
      await pausedRide.app.recorder.pause();
      await pausedRide.play(Math.floor(killMs / 1000) - recoveredS);
      await pausedRide.device.clock.advance(1000);

      const expected = await resumeAndFinish(pausedRide);
      expect(await resumeAndFinish(killedRide)).toEqual({
        ...expected,
        elapsedTimeS: expect.closeTo(expected.elapsedTimeS),
      });
    }),
    { numRuns: 25 },
  );
});

test('a recovered ride shows a warning until it is resumed', async () => {
  const app = await (await startScriptedRide()).relaunch();
  expect(getWarningTitle(app)).toBe('Ride recovered');
  await app.recorder.resume();
  expect(getWarningTitle(app)).toBeUndefined();
});

test('a recovered ride does not keep showing the speed at the kill', async () => {
  const ride = await startScriptedRide();
  await ride.play(30, createFullSample);
  const app = await ride.relaunch();
  await ride.play(12);
  expect((await liveRide(app)).now.speedMps).toBeFalsy();
});

test('three hours between a kill and a relaunch add no timer time and no splits', async () => {
  const ride = await startScriptedRide({ memory: { subscription: 'active' } });
  await ride.app.settings.update({ autoSegment: { mode: 'time', value: 600 } });
  await ride.play(660, createFullSample);
  ride.device.kill();
  await ride.device.clock.advance(3 * 3_600_000);

  const app = await ride.relaunch();
  await app.recorder.resume();
  await ride.play(60, createFullSample);
  expect(await finishRide(app)).toMatchObject({
    totals: { timerTimeS: 720, elapsedTimeS: 720 + 3 * 3600 },
    segments: { length: 2 },
  });
});

test('a killed ride that is finished the next day ends at its last stored sample', async () => {
  const ride = await startScriptedRide();
  await ride.play(60, createFullSample);
  await ride.relaunch({ appActive: false });
  ride.device.kill();
  await ride.device.clock.advance(86_400_000);
  expect((await finishRide(await ride.relaunch())).ride.elapsedTimeS).toBe(60);
});

test('a ride that is killed while paused and finished the next day ends at the pause', async () => {
  const ride = await startScriptedRide();
  await ride.play(60, createFullSample);
  await ride.app.recorder.pause();
  ride.device.kill();
  await ride.device.clock.advance(86_400_000);
  expect((await finishRide(await ride.relaunch())).ride.elapsedTimeS).toBe(60);
});

test('a ride that is resumed during its replay explains the missing totals until they load', async () => {
  const ride = await startScriptedRide();
  await ride.play(900, createFullSample);
  const app = await ride.relaunch();
  await app.recorder.resume();
  expect(app.store.get(app.recorder.warningAtom)?.detail).toContain('totals');
  await liveRide(app);
  expect(app.store.get(app.recorder.warningAtom)).toBeNull();
});

test('commands issued during the replay of a recovered ride are applied', async () => {
  const ride = await startScriptedRide();
  await ride.play(900, createFullSample);
  const app = await ride.relaunch();
  await app.recorder.resume();
  await app.recorder.lap();
  expect(app.store.get(app.recorder.liveAtom)).toBeNull();
  expect((await liveRide(app)).previousSegment).toMatchObject({ timerTimeS: 900 });
});

/** Returns null if the finish completes in fewer than `statementIndex` statements. */
async function killDuringFinish(statementIndex: number) {
  let remainingCount = Infinity;
  const ride = await startScriptedRide({
    onSql: () => remainingCount-- === 0 && ride.device.kill(),
  });
  await ride.play(30, createFullSample);
  remainingCount = statementIndex;
  let isFinished = false;
  void ride.app.recorder.finish().then(() => (isFinished = true));
  while (!isFinished && remainingCount >= 0) await ride.device.clock.breathe();
  return isFinished ? null : ride;
}

test('a kill at any SQL statement of a finish loses nothing', async () => {
  expect.hasAssertions();
  for (let statementIndex = 0; ; statementIndex++) {
    const ride = await killDuringFinish(statementIndex);
    if (!ride) break;
    const app = await ride.relaunch();
    await app.recorder.finish();
    await expect
      .poll(() => app.rides.list({ limit: 9 }), { interval: 1, timeout: 30_000 })
      .toMatchObject([{ elapsedTimeS: 30 }]);
    expect(await readTrack(app, ride.id)).toHaveLength(30);
  }
});
