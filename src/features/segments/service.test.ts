import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide, recordRide, startRide } from '@test/support/rides';

test('a lap gets a haptic and a card in the rider’s units, without Pro', async () => {
  const device = createDevice();
  const app = await device.launch();
  await app.settings.update({ units: 'imperial' });
  await startRide(app, 8.94);
  await device.clock.advance(180_000);
  await app.recorder.lap();

  expect(app.phone.basics.vibrations.get()).toEqual(['success']);
  expect(app.store.get(app.notices.currentAtom)).toMatchObject({
    title: 'Segment 1',
    figures: [
      { label: 'Time', text: '3:00' },
      { label: 'Distance', text: expect.stringMatching(/^(0\.9[89]|1\.00)$/), unit: 'mi' },
      { label: 'Avg speed', text: expect.stringMatching(/^(19\.9|20\.0)$/), unit: 'mph' },
    ],
  });
});

test('Pro that ends in mid-ride leaves that ride’s splits, and stops the next ride’s', async () => {
  const device = createDevice({ memory: { subscription: 'active' } });
  const app = await device.launch();
  await app.settings.update({ autoSegment: { mode: 'time', value: 60 } });
  await startRide(app, 8);
  await device.clock.advance(90_000);
  app.phone.pro.subscription.set('expired');
  expect(await app.pro.restore()).toBe('nothingToRestore');
  await device.clock.advance(120_000);

  expect((await finishRide(app)).segments).toHaveLength(4);
  expect(app.phone.basics.vibrations.get()).toHaveLength(3);
  expect((await recordRide(device, app, { seconds: 210 })).segments).toHaveLength(1);
});
