import { describe, expect, test, vi } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const getStatus = ({ store, pro }: RunningApp) => store.get(pro.statusAtom);

async function launchOfflineSubscriber() {
  const device = createDevice({ memory: { subscription: 'active' } });
  const app = await device.launch();
  await device.clock.advance(0);
  app.phone.world.online.set(false);

  /** With `reboot`, the phone boots immediately before the launch. */
  async function relaunchAfter(closedMs: number, { clockShiftMs = 0, reboot = false } = {}) {
    await device.clock.advance(0);
    device.kill();
    await device.clock.advance(closedMs);
    return device.launch(({ world, pro }) => {
      world.clockShiftMs.set(clockShiftMs);
      if (reboot) pro.bootedAtMs.set(device.clock.nowMs());
    });
  }
  return { device, app, relaunchAfter };
}

test.for([{ reboot: false }, { reboot: true }, { clockShiftMs: -3 * DAY_MS }])(
  'offline, the cache expires after exactly seven days: %o',
  async (options) => {
    const { device, relaunchAfter } = await launchOfflineSubscriber();
    const app = await relaunchAfter(7 * DAY_MS - 1000, options);
    expect(getStatus(app)).toBe('pro');
    await device.clock.advance(1000);
    expect(getStatus(app)).toBe('unconfirmed');
  },
);

test('Pro resumes when the network returns', async () => {
  const { device, relaunchAfter } = await launchOfflineSubscriber();
  const app = await relaunchAfter(8 * DAY_MS);
  app.phone.world.online.set(true);
  await device.clock.advance(300_000);
  expect(getStatus(app)).toBe('pro');
});

test('an online subscriber who returns after eight days is not told of an outage', async () => {
  const { device, app } = await launchOfflineSubscriber();
  const listener = vi.fn();
  app.pro.onStatusChange(listener);
  app.phone.world.appActive.set(false);
  await device.clock.advance(8 * DAY_MS);
  app.phone.world.online.set(true);
  app.phone.world.appActive.set(true);
  await device.clock.advance(0);
  expect(listener.mock.calls.flat()).toEqual(['checking', 'pro']);
});

describe('a wall clock that is set back', () => {
  test('before every launch does not extend the cache', async () => {
    const { relaunchAfter } = await launchOfflineSubscriber();
    const statuses = [];
    for (let day = 1; day <= 7; day++) {
      statuses.push(getStatus(await relaunchAfter(DAY_MS, { clockShiftMs: -day * DAY_MS })));
    }
    expect(statuses).toEqual([...Array(6).fill('pro'), 'unconfirmed']);
  });

  test('every hour, with the app in the background, does not extend the cache', async () => {
    const { device, app } = await launchOfflineSubscriber();
    const { appActive, clockShiftMs } = app.phone.world;
    for (let hour = 1; hour <= 7 * 24; hour++) {
      expect(getStatus(app)).toBe('pro');
      appActive.set(false);
      await device.clock.advance(HOUR_MS);
      clockShiftMs.set(-hour * HOUR_MS);
      appActive.set(true);
      await device.clock.advance(0);
    }
    expect(getStatus(app)).toBe('unconfirmed');
  });

  test('across a reboot expires the cache', async () => {
    const { relaunchAfter } = await launchOfflineSubscriber();
    await relaunchAfter(6 * DAY_MS);
    const app = await relaunchAfter(2 * DAY_MS, { clockShiftMs: -5 * DAY_MS, reboot: true });
    expect(getStatus(app)).toBe('unconfirmed');
  });

  test('by one hour across a reboot keeps the cache', async () => {
    const { relaunchAfter } = await launchOfflineSubscriber();
    expect(getStatus(await relaunchAfter(0, { clockShiftMs: -HOUR_MS, reboot: true }))).toBe('pro');
  });

  test('and then corrected does not shorten the cache', async () => {
    const { relaunchAfter } = await launchOfflineSubscriber();
    await relaunchAfter(DAY_MS, { clockShiftMs: -30 * DAY_MS });
    expect(getStatus(await relaunchAfter(5 * DAY_MS))).toBe('pro');
  });

  test('does not restore an expired cache', async () => {
    const { relaunchAfter } = await launchOfflineSubscriber();
    await relaunchAfter(7 * DAY_MS);
    const app = await relaunchAfter(0, { clockShiftMs: -HOUR_MS, reboot: true });
    expect(getStatus(app)).toBe('unconfirmed');
  });
});
