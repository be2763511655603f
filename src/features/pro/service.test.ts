import { describe, expect, test, vi } from 'vitest';
import { createDevice, type RunningApp } from '@dev/headless/device';

const HOUR_MS = 3_600_000;

const statusOf = ({ store, pro }: RunningApp) => store.get(pro.statusAtom);

async function launch(memory: Record<string, unknown> = {}) {
  const device = createDevice({ memory });
  return { device, app: await device.launch() };
}

describe('the gate', () => {
  test('lets a subscriber through with no paywall', async () => {
    const { app } = await launch({ subscription: 'active' });
    expect(await app.pro.gate('export')).toBe(true);
  });

  test('stops a rider who closes the paywall', async () => {
    const { app } = await launch();
    const passed = app.pro.gate('export');
    expect(app.store.get(app.pro.paywall.requestAtom)).toEqual({ feature: 'export' });
    app.pro.paywall.close();
    expect(await passed).toBe(false);
  });

  test('after a purchase, runs the last action tapped once the paywall is gone', async () => {
    const { device, app } = await launch();
    const [first, second] = [vi.fn(), vi.fn()];
    void app.pro.gate('export').then(first);
    void app.pro.gate('export').then(second);
    app.pro.paywall.setOnScreen(true);

    expect(await app.pro.purchase()).toBe('pro');
    await device.clock.advance(0);
    expect(app.store.get(app.pro.paywall.requestAtom)).toBeNull();
    expect(second).not.toHaveBeenCalled();

    app.pro.paywall.setOnScreen(false);
    await device.clock.advance(0);
    expect([first.mock.calls, second.mock.calls]).toEqual([[[false]], [[true]]]);
    expect(app.phone.pro.unfinished.get()).toBe(false);
  });
});

describe('buying', () => {
  test.for(['cancelled', 'refused', 'pending'])('a %s payment gives nothing', async (payment) => {
    const { app } = await launch({ 'store.payment': payment });
    expect(await app.pro.purchase()).toBe(payment);
    expect(statusOf(app)).toBe('free');
  });

  test('a pending payment gives Pro when it is approved', async () => {
    const { device, app } = await launch({ 'store.payment': 'pending' });
    const listener = vi.fn();
    app.pro.onStatusChange(listener);
    await app.pro.purchase();
    await app.phone.pro.completePayment();
    await device.clock.advance(0);
    expect(listener.mock.calls).toEqual([['pro']]);
  });

  test('offline, the error names the store', async () => {
    const { app } = await launch({ online: false });
    await expect(app.pro.purchase()).rejects.toThrow('The store cannot be reached.');
  });

  test('a rider who paid while the server was down gets Pro when it is back', async () => {
    const { device, app } = await launch({ subscriptionServerUp: false });
    expect(await app.pro.purchase()).toBe('unconfirmed');
    await device.clock.advance(HOUR_MS);
    expect([statusOf(app), app.phone.pro.unfinished.get()]).toEqual(['unconfirmed', true]);
    app.phone.pro.serverUp.set(true);
    await device.clock.advance(300_000);
    expect([statusOf(app), app.phone.pro.unfinished.get()]).toEqual(['pro', false]);
  });

  test('such a rider gets Pro after a kill too, and no timer runs in the dark', async () => {
    const { device, app } = await launch({ subscriptionServerUp: false });
    await app.pro.purchase();
    app.phone.world.appActive.set(false);
    await device.clock.advance(60_000);
    expect(device.clock.pendingTimers()).toBe(0);
    const reopened = await device.launch(({ pro }) => pro.serverUp.set(true));
    await device.clock.advance(0);
    expect([statusOf(reopened), reopened.phone.pro.unfinished.get()]).toEqual(['pro', false]);
  });

  test('a full disk does not keep Pro from a rider who paid', async () => {
    const { app } = await launch();
    app.phone.basics.diskFull.set(true);
    expect(await app.pro.purchase()).toBe('pro');
  });
});

test.for([
  [{ subscription: 'active' }, 'pro'],
  [{ subscription: 'expired' }, 'nothingToRestore'],
  [{ subscription: 'active', subscriptionServerUp: false }, 'unconfirmed'],
] as const)('restoring on a new phone with %o ends in %s', async ([memory, outcome]) => {
  const { app } = await launch({ ...memory, 'store.knownToPhone': false });
  expect(statusOf(app)).toBe('free');
  expect(await app.pro.restore()).toBe(outcome);
});

test('a failed restore reports the next step instead of the native error', async () => {
  const { app } = await launch({ online: false });
  await expect(app.pro.restore()).rejects.toThrow('Check your connection, sign in to the store');
});

test('a refund shows on return to the app, and stays offline', async () => {
  const { device, app } = await launch({ subscription: 'active' });
  app.phone.world.appActive.set(false);
  app.phone.pro.subscription.set('refunded');
  app.phone.world.appActive.set(true);
  await device.clock.advance(0);
  expect(statusOf(app)).toBe('free');
  expect(statusOf(await device.launch(({ world }) => world.online.set(false)))).toBe('free');
});
