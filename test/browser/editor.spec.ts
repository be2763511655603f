import { expect, test, type App } from './app';
import { dragElement, pageTitle } from './ride-steps';

const MAIN_LABELS = ['Speed', 'Time', 'Distance', 'Avg speed', 'Ascent', 'Max speed'];

const getSlot = (app: App, slotNumber: number) => app.button(new RegExp(`^Slot ${slotNumber}: `));

const selectScope = (app: App, name: string) =>
  app.screen.getByRole('radio', { name, exact: true }).click();

const fillDisk = (app: App) => app.page.evaluate(() => workbench.phone.basics.diskFull.set(true));

async function expectSlots(app: App, expectedLabels: string[]) {
  const patterns = expectedLabels.map((label) => new RegExp(`^${label}`));
  await expect(app.button(/^Slot \d: /)).toHaveText(patterns);
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.button('Edit data screens').click();
  await app.button('Main').click();
});

test('acceptance 4: Max speed (segment scope) in slot 1 is shown after a restart', async ({
  app,
}) => {
  await getSlot(app, 1).click();
  await selectScope(app, 'Segment');
  await app.expectAccessible();
  await app.button('Seg max speed').click();
  await expect(getSlot(app, 1)).toHaveAccessibleName('Slot 1: Seg max speed');
  await app.expectAccessible();

  await app.page.goto('/');
  await expect(pageTitle(app)).toHaveAccessibleName('Main, page 1 of 5');
  await expect(app.screen.getByRole('group').first()).toHaveAccessibleName(
    'Seg max speed: 0.0 km/h',
  );
});

test('a drag reorders slots in both directions', async ({ app }) => {
  await dragElement(getSlot(app, 4), getSlot(app, 1));
  await expectSlots(app, ['Avg speed', 'Speed', 'Time', 'Distance', 'Ascent', 'Max speed']);
  await dragElement(getSlot(app, 2), getSlot(app, 6));
  await expectSlots(app, ['Avg speed', 'Time', 'Distance', 'Ascent', 'Max speed', 'Speed']);
});

test('a drag that ends in its own slot does not open the picker', async ({ app }) => {
  await dragElement(getSlot(app, 1), { deltaXPt: 60 });
  await expectSlots(app, MAIN_LABELS);
  await expect(app.text('Change field')).toHaveCount(0);
});

test('the Arrange buttons reorder slots', async ({ app }) => {
  await app.button('Arrange').click();
  await app.button('Move Time up').click();
  await expectSlots(app, ['Time', 'Speed', ...MAIN_LABELS.slice(2)]);
  await expect(app.button('Move Time up')).toBeDisabled();
  await app.expectAccessible();
});

test('Undo reverts changes in reverse order', async ({ app }) => {
  await app.button('Arrange').click();
  await app.button('Delete Speed').click();
  await expectSlots(app, MAIN_LABELS.slice(1));
  await app.button('Delete Time').click();
  await expectSlots(app, MAIN_LABELS.slice(2));

  await app.button('Undo').click();
  await expectSlots(app, MAIN_LABELS.slice(1));
  await app.button('Undo').click();
  await expectSlots(app, MAIN_LABELS);
  await expect(app.button('Undo')).toHaveCount(0);
});

test('a field found by search is added with the selected scope', async ({ app }) => {
  await app.button('Add field').click();
  await app.screen.getByRole('searchbox').fill('calories');
  await selectScope(app, 'Previous segment');
  await app.button('Prev energy').click();
  await expectSlots(app, [...MAIN_LABELS, 'Prev energy']);
});

test('a search without results shows an empty state', async ({ app }) => {
  await app.button('Add field').click();
  await app.screen.getByRole('searchbox').fill('tailwind');
  await expect(app.text('No field matches')).toBeVisible();
  await app.expectAccessible();
});

test('the picker deletes its field', async ({ app }) => {
  await getSlot(app, 1).click();
  await app.button('Delete field').click();
  await expectSlots(app, MAIN_LABELS.slice(1));
});

test('a dragged slot returns to its position when the write fails', async ({ app }) => {
  await fillDisk(app);
  const originalBounds = await getSlot(app, 3).boundingBox();
  await dragElement(getSlot(app, 3), getSlot(app, 1));
  await expect(app.text('Could not move the field')).toBeVisible();
  await expect.poll(() => getSlot(app, 3).boundingBox()).toEqual(originalBounds);
});

test('the picker shows the cause of a failed write', async ({ app }) => {
  await fillDisk(app);
  await getSlot(app, 3).click();
  await app.button('Moving time').click();
  await expect(app.screen.getByRole('dialog')).toContainText('disk is full');
});
