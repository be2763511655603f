import { createDevice, type RunningApp } from '@dev/headless/device';
import { startRide } from '@test/support/rides';
import { atom } from 'jotai/vanilla';
import { expect, test } from 'vitest';
import type { Scope } from '@/core/fields/field';
import type { FieldType } from '@/core/fields/field-table';
import type { Position } from '@/core/geo/position';
import type { GpsState } from '../recording/recorder';
import { createReadings } from './readings';

/** Subscribes to a slot and appends the text of each notification to `changes`. */
function subscribeToField(
  { store, pages }: RunningApp,
  fieldType: FieldType,
  scope: Scope = 'ride',
) {
  const readingAtom = pages.readingAtom({ fieldType, scope });
  const getText = () => store.get(readingAtom).text;
  const changes: string[] = [];
  return { getText, changes, unsubscribe: store.sub(readingAtom, () => changes.push(getText())) };
}

test('a lap resets the segment and fills the previous one', async () => {
  const device = createDevice();
  const app = await device.launch();
  const times = [
    subscribeToField(app, 'time'),
    subscribeToField(app, 'time', 'segment'),
    subscribeToField(app, 'time', 'previousSegment'),
  ];
  await startRide(app, 8);
  await device.clock.advance(100_000);
  await app.recorder.lap();
  await device.clock.advance(30_000);
  await app.recorder.pause();
  expect(times.map(({ getText }) => getText())).toEqual(['2:10', '0:30', '1:40']);
});

test('a reading changes only when its text does', async () => {
  const device = createDevice();
  const app = await device.launch();
  await startRide(app, 2);
  await device.clock.advance(30_000);
  const [time, distance, hr] = [
    subscribeToField(app, 'time'),
    subscribeToField(app, 'distance'),
    subscribeToField(app, 'hr'),
  ];
  await device.clock.advance(60_000);
  expect([time, distance, hr].map(({ changes }) => changes.length)).toEqual([60, 12, 0]);
});

test('the clock updates on each minute without a ride', async () => {
  const device = createDevice({ startsAt: '2027-05-03T09:58:30' });
  const clock = subscribeToField(await device.launch(), 'clock');
  await device.clock.advance(90_000);
  expect(clock.changes).toEqual(['09:59', '10:00']);
});

test.each([
  ['speed', 0],
  ['clock', 1],
  ['battery', 1],
] as const)('%s holds %i timers, and only while subscribed', async (type, timerCount) => {
  const device = createDevice();
  const app = await device.launch();
  const baselineCount = device.clock.pendingTimers();
  const { unsubscribe } = subscribeToField(app, type);
  expect(device.clock.pendingTimers()).toBe(baselineCount + timerCount);
  unsubscribe();
  expect(device.clock.pendingTimers()).toBe(baselineCount);
});

test('the clock is current after an hour without subscribers', async () => {
  const device = createDevice({ startsAt: '2027-05-03T10:00:00' });
  const app = await device.launch();
  subscribeToField(app, 'clock').unsubscribe();
  await device.clock.advance(3_600_000);
  expect(subscribeToField(app, 'clock').getText()).toBe('11:00');
});

test('the battery is read on subscription and then each minute', async () => {
  const device = createDevice({ memory: { batteryLevel: 0.35 } });
  const app = await device.launch();
  const battery = subscribeToField(app, 'battery');
  await device.clock.advance(0);
  app.phone.pages.batteryLevel.set(-1);
  await device.clock.advance(60_000);
  expect(battery.changes).toEqual(['35', '—']);
});

test.each<[string, string, Position | null, RegExp]>([
  ['London at midsummer', '2027-06-21T12:00Z', { lat: 51.5, lon: -0.13 }, /^8:2[12]$/],
  [
    'a Sydney morning, the day before in UTC',
    '2027-06-20T22:00Z',
    { lat: -33.87, lon: 151.21 },
    /^8:5[34]$/,
  ],
  ['the midnight sun', '2027-06-21T12:00Z', { lat: 69.65, lon: 18.96 }, /^—$/],
  ['no position yet', '2027-06-21T12:00Z', null, /^—$/],
])('daylight left: %s', async (_, startsAt, position, expected) => {
  const app = await createDevice({ startsAt }).launch();
  const gpsAtom = atom<GpsState>({ signal: 'good', position });
  const readingAtom = createReadings({ ...app, recorder: { ...app.recorder, gpsAtom } });
  const { text } = app.store.get(readingAtom({ fieldType: 'daylightLeft', scope: 'ride' }));
  expect(text).toMatch(expected);
});
