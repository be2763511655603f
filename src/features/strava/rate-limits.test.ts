import { importRide } from '@test/support/logged-ride';
import { HOUR_MS, launchConnected, MINUTE_MS, POLL, UPLOAD } from '@test/support/strava';
import { expect, test } from 'vitest';

test('after a 429 every ride waits for Strava’s next quarter hour, across a kill', async () => {
  const { device, app, server, wait, calls } = await launchConnected();
  app.phone.world.clockShiftMs.set(7 * MINUTE_MS);
  server.addOtherRiders({ uploads: 200 });
  await importRide(app);
  await wait(MINUTE_MS);
  const relaunched = await device.launch();
  await importRide(relaunched, { startedAt: '2027-05-02T09:00:00.000Z' });
  await wait(MINUTE_MS);
  expect(relaunched.store.get(relaunched.strava.holdAtom)).toBe('rateLimit');
  await wait(15 * MINUTE_MS);
  expect(calls(UPLOAD)).toEqual(['07:00:00 429', '07:15:05 201', '07:15:05 201']);
});

test('a reply that used the last of the allowance holds the next request back', async () => {
  const { app, server, wait, calls } = await launchConnected();
  server.addOtherRiders({ uploads: 199 });
  await importRide(app);
  await wait(16 * MINUTE_MS);
  expect([calls(UPLOAD), calls(POLL)]).toEqual([['07:00:00 201'], ['07:15:05 200']]);
});

test('with the day’s reads used up, polls wait for midnight UTC and files still go', async () => {
  const { app, server, wait, calls } = await launchConnected();
  server.addOtherRiders({ polls: 1000 });
  await wait(15 * MINUTE_MS);
  await importRide(app);
  await wait(MINUTE_MS);
  await importRide(app, { startedAt: '2027-05-02T09:00:00.000Z' });
  await wait(18 * HOUR_MS);
  expect(calls(UPLOAD)).toEqual(['07:15:00 201', '07:16:00 201']);
  expect(calls(POLL)).toEqual(['07:15:02 429', '00:00:05 200', '00:00:05 200']);
});
