import { createDevice, type RunningApp } from '@dev/headless/device';
import { expect, test } from 'vitest';
import { copyPage } from '@/core/fields/data-page';
import { DEFAULT_PAGES, pageTemplates, slotsOf } from '@/core/fields/default-pages';
import { MAX_NAME_LENGTH } from '@/core/typed-input';

const CLOCK = { fieldType: 'clock', scope: 'ride' } as const;
const NEW_PAGE = { name: 'New', kind: 'fields' as const, slots: [CLOCK] };

const getPhonePages = (app: RunningApp) => app.store.get(app.pages.phoneAtom);
const getPageNames = (app: RunningApp) => getPhonePages(app).map(({ name }) => name);

test('concurrent changes of every kind persist across a relaunch', async () => {
  const device = createDevice();
  const { pages } = await device.launch();
  await Promise.all([
    pages.rename('hills', `A & B <1/2> "☕" '); DROP TABLE data_pages; --`),
    pages.setSlot('hills', 0, { fieldType: 'maxSpeed', scope: 'segment' }),
    pages.removeSlot('hills', 1),
    pages.addSlot('hills', CLOCK),
    pages.moveSlot('hills', 4, 1),
    pages.move('phone', 2, 0),
    pages.remove('map'),
    pages.add('phone', NEW_PAGE),
  ]);

  const app = await device.launch();
  expect(getPageNames(app).slice(1)).toEqual(['Main', 'Effort', 'Segment', 'New']);
  expect(getPhonePages(app)[0]).toEqual({
    id: 'hills',
    device: 'phone',
    order: 0,
    name: `A & B <1/2> "☕" '); DROP TABLE data_pages; --`,
    kind: 'fields',
    slots: [
      ...slotsOf('segment', 'maxSpeed'),
      ...slotsOf('ride', 'clock', 'descent', 'altitude', 'maxElev'),
    ],
  });
});

test('an 11th page is rejected', async () => {
  const app = await createDevice().launch();
  while (getPhonePages(app).length < 10) await app.pages.add('phone', NEW_PAGE);
  await expect(app.pages.add('phone', NEW_PAGE)).rejects.toThrow('room for 10 pages');
});

test('the last page cannot be deleted', async () => {
  const app = await createDevice().launch();
  for (const { id } of getPhonePages(app).slice(1)) await app.pages.remove(id);
  await expect(app.pages.remove('main')).rejects.toThrow('The last page cannot be deleted.');
  expect(getPageNames(app)).toEqual(['Main']);
});

test('the last field of a page cannot be deleted', async () => {
  const { pages } = await createDevice().launch();
  const id = await pages.add('phone', NEW_PAGE);
  await expect(pages.removeSlot(id, 0)).rejects.toThrow('at least one field');
});

test('a page whose name has the maximum length can be copied', async () => {
  const app = await createDevice().launch();
  const name = 'x'.repeat(MAX_NAME_LENGTH);
  await app.pages.add('phone', copyPage({ ...NEW_PAGE, id: 'original', name }));
  expect(getPageNames(app).at(-1)).toBe(name);
});

test.each([
  ['phone', 8],
  ['watch', 6],
] as const)('a %s page holds at most %i fields', async (device, limit) => {
  const { pages } = await createDevice().launch();
  const id = await pages.add(device, NEW_PAGE);
  for (let count = 1; count < limit; count++) await pages.addSlot(id, CLOCK);
  await expect(pages.addSlot(id, CLOCK)).rejects.toThrow('up to 8 fields on the phone and 6');
});

test.each(['phone', 'watch'] as const)('every template fits the %s', async (device) => {
  const { pages, store } = await createDevice().launch();
  for (const template of pageTemplates(device)) {
    const id = await pages.add(device, template);
    expect(store.get(pages[`${device}Atom`]).at(-1)).toMatchObject(template);
    await pages.remove(id);
  }
});

test('replaceWatchPages is atomic', async () => {
  const device = createDevice();
  const { pages } = await device.launch();
  await pages.replaceWatchPages([{ ...NEW_PAGE, id: 'a' }]);
  await expect(
    pages.replaceWatchPages([
      { ...NEW_PAGE, id: 'b' },
      { ...NEW_PAGE, id: 'c', kind: 'map' },
    ]),
  ).rejects.toThrow('The watch has no map page.');

  const app = await device.launch();
  expect(app.store.get(app.pages.watchAtom)).toMatchObject([{ id: 'a', device: 'watch' }]);
  expect(getPhonePages(app)).toMatchObject(DEFAULT_PAGES.phone);
});

test('a failed write is not applied and does not block the next change', async () => {
  const app = await createDevice().launch();
  app.phone.basics.diskFull.set(true);
  await expect(app.pages.rename('main', 'Lost')).rejects.toThrow('disk is full');
  app.phone.basics.diskFull.set(false);
  await app.pages.rename('map', 'Kept');
  expect(getPageNames(app).slice(0, 2)).toEqual(['Main', 'Kept']);
});

test.each([
  `slots = '[{"fieldType":'`,
  `slots = '[{"fieldType":"wind","scope":"ride"}]'`,
  `slots = '[]'`,
  `kind = 'chart'`,
])('only the corrupt page is skipped when %s', async (assignment) => {
  const device = createDevice();
  await (await device.launch()).pages.rename('main', 'Mine');
  device.sqlite.exec(`UPDATE data_pages SET ${assignment} WHERE id = 'hills'`);
  expect(getPageNames(await device.launch())).toEqual(['Mine', 'Map', 'Effort', 'Segment']);
});

test('the default pages are restored when every page is corrupt', async () => {
  const device = createDevice();
  await (await device.launch()).pages.rename('main', 'Mine');
  device.sqlite.exec(`UPDATE data_pages SET slots = ''`);
  expect(getPhonePages(await device.launch())).toMatchObject(DEFAULT_PAGES.phone);
});
