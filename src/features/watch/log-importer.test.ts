import { expect, test } from 'vitest';
import { launchWithWatch } from '@test/support/watch';

/** Records 1 km on the watch, out of the phone's range. The first fix comes after a second. */
async function rideWithoutPhone(options) {
  const fixture = await launchWithWatch({ ...options, memory: { 'watch.inRange': false } });
  fixture.getModel().startRide(true);
  await fixture.advanceSeconds(126);
  return fixture;
}

const JOURNAL_LINES = [
  { rideId: 'watch-ride', startedAt: '2027-05-02T07:00:00.000Z', utcOffsetMin: 0 },
  { type: 'hr', bpm: 140, seq: 1, t: '2027-05-02T07:00:05.000Z' },
  { type: 'cmd', action: 'finish', seq: 2, t: '2027-05-02T07:02:00.000Z' },
].map((line) => JSON.stringify(line));

test("the phone's engine computes the totals of a transferred ride", async () => {
  const { watch, performOnWatch, listRides } = await rideWithoutPhone();
  await performOnWatch('finish');
  watch.inRange.set(true);
  await expect
    .poll(listRides)
    .toMatchObject([{ distanceM: expect.closeTo(1000, -1), elapsedTimeS: 126, avgHr: 140 }]);
});

test('a transferred ride is saved to Health once', async () => {
  const { app, watch, performOnWatch, advanceSeconds } = await rideWithoutPhone();
  await performOnWatch('finish');
  watch.inRange.set(true);
  await advanceSeconds(180);
  await expect.poll(app.phone.health.workouts.get).toHaveLength(1);
});

test('a ride continues after the watch app is killed', async () => {
  const { watch, performOnWatch, advanceSeconds, listRides } = await rideWithoutPhone();
  watch.running.set(false);
  await advanceSeconds(600);
  watch.running.set(true);
  await performOnWatch('resume');
  await advanceSeconds(125);
  await performOnWatch('finish');
  watch.inRange.set(true);
  await expect
    .poll(listRides)
    .toMatchObject([{ distanceM: expect.closeTo(2000, -1), movingTimeS: 250 }]);
});

test('a ride that is not resumed after a kill ends at the kill', async () => {
  const { watch, performOnWatch, advanceSeconds, listRides } = await rideWithoutPhone();
  watch.running.set(false);
  await advanceSeconds(3600);
  watch.running.set(true);
  await advanceSeconds(10);
  await performOnWatch('finish');
  watch.inRange.set(true);
  await expect.poll(listRides).toMatchObject([{ elapsedTimeS: 126 }]);
});

test('the watch keeps its file until the phone has stored the ride', async () => {
  let isDiskFull = false;
  const { app, watch, getModel, performOnWatch, advanceSeconds, listRides } =
    await rideWithoutPhone({
      onSql(sql) {
        if (isDiskFull && /^insert/i.test(sql)) throw new Error('database or disk is full');
      },
    });
  await performOnWatch('finish');

  isDiskFull = true;
  watch.inRange.set(true);
  await advanceSeconds(30);
  expect(app.store.get(app.notices.currentAtom).title).toBe('A ride is still on your watch');
  expect(getModel().journals.listOutbox()).toHaveLength(1);

  isDiskFull = false;
  await advanceSeconds(60);
  expect(await listRides()).toHaveLength(1);
  expect(getModel().journals.listOutbox()).toEqual([]);
});

test('a duplicate file does not restore a deleted ride', async () => {
  const { app, watch, listRides } = await launchWithWatch();
  const { deliverFile, libraries } = watch.session;
  deliverFile('watch-ride.jsonl', JOURNAL_LINES.join('\n'));
  await expect.poll(libraries.listReceivedFiles).toEqual([]);
  expect(await listRides()).toHaveLength(1);
  await app.rides.remove('watch-ride');

  deliverFile('watch-ride.jsonl', JOURNAL_LINES.join('\n'));
  await expect.poll(libraries.listReceivedFiles).toEqual([]);
  expect(await listRides()).toEqual([]);
});

test('a truncated file is rejected', async () => {
  const { app, watch, listRides } = await launchWithWatch();
  watch.session.deliverFile('watch-ride.jsonl', JOURNAL_LINES.join('\n').slice(0, -10));
  await expect.poll(() => app.store.get(app.notices.currentAtom)?.detail).toMatch(/incomplete/);
  expect(await listRides()).toEqual([]);
});
