import { expect, test } from 'vitest';
import { createDevice } from '@dev/headless/device';

test.each(['{"cut off', '"a word"', '9000'])(
  'a stored setting damaged to %s resets no other',
  async (json) => {
    const device = createDevice();
    await (
      await device.launch()
    ).settings.update({ hrMax: 177, units: 'imperial', weightKg: 61.5 });
    device.sqlite.prepare(`UPDATE preferences SET json = ? WHERE key = 'settings.hrMax'`).run(json);

    const { store, settings } = await device.launch();
    expect(store.get(settings.atom)).toMatchObject({
      hrMax: 190,
      units: 'imperial',
      weightKg: 61.5,
    });
  },
);

test('a change that cannot be stored fails with its cause and is not applied', async () => {
  const { store, settings, phone } = await createDevice().launch();
  phone.basics.diskFull.set(true);

  await expect(settings.update({ theme: 'dark' })).rejects.toThrow('disk is full');
  expect(store.get(settings.atom).theme).toBe('system');
});
