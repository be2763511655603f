import { expect, test, type App } from './app';
import { dragElement, pageTitle } from './ride-steps';

const getDragHandle = (app: App, pageName: string) => app.button(pageName).locator('+ div svg');

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.button('Edit data screens').click();
});

test('a drag reorders the pages of the Ride screen', async ({ app }) => {
  await dragElement(getDragHandle(app, 'Hills'), app.button('Main'));
  await expect(app.button(/^(Main|Map|Hills)$/)).toHaveText([/^Hills/, /^Main/, /^Map/]);
  await app.expectAccessible();
  await app.page.goto('/');
  await expect(pageTitle(app)).toHaveAccessibleName('Hills, page 1 of 5');
});

test('the list scrolls while a dragged page is held at its bottom edge', async ({ app, page }) => {
  await app.setWidth(320);
  await page.evaluate(async () => {
    const { pages } = await workbench.services;
    for (const name of ['Sixth', 'Seventh', 'Last']) {
      await pages.add('phone', { name, kind: 'map', slots: [] });
    }
  });
  await expect(app.button('Last')).toBeAttached();
  await expect(app.button('Last')).not.toBeInViewport();
  const edge = (await getDragHandle(app, 'Segment').boundingBox())!;

  await getDragHandle(app, 'Main').hover();
  await page.mouse.down();
  await page.mouse.move(edge.x, edge.y, { steps: 8 });
  await expect(app.text('touch and hold a field')).toBeInViewport();
  await page.mouse.up();
  await expect(app.button(/^(Main|Last)$/)).toHaveText([/^Last/, /^Main/]);
});

test('the Arrange buttons reorder pages', async ({ app }) => {
  await app.button('Arrange').click();
  await app.button('Move Main down').click();
  await expect(app.button(/^(Main|Map)$/)).toHaveText([/^Map/, /^Main/]);
  await app.expectAccessible();
});

test('the last page cannot be deleted', async ({ app }) => {
  await app.button('Arrange').click();
  for (const name of ['Main', 'Hills', 'Effort', 'Segment']) {
    await app.button(`Delete ${name}`).click();
    await app.button('Delete').click();
  }
  await expect(app.button('Delete Map')).toBeDisabled();
  await expect(app.text('The last page cannot be deleted.')).toBeVisible();
  await app.button('Map').click();
  await expect(app.button('Delete page')).toBeDisabled();
  await app.expectAccessible();
});

test('a page added from a template opens in the editor', async ({ app }) => {
  await app.button('Add page').click();
  await app.button('Add Simple').waitFor();
  await app.expectAccessible();
  await app.button('Add Simple').click();
  await expect(app.button(/^Slot \d: /)).toHaveText([/^Speed/, /^Time/, /^Distance/]);
});

test('a copied page has the fields of the original', async ({ app }) => {
  await app.button('Add page').click();
  await app.button('Copy Hills').click();
  await expect(app.screen.getByRole('heading', { name: 'Hills copy' })).toBeVisible();
  await expect(app.button(/^Slot \d: /)).toHaveText([
    /^Grade/,
    /^Ascent/,
    /^Descent/,
    /^Altitude/,
    /^Max elevation/,
  ]);
});

test('a renamed page has its new name on the Ride screen', async ({ app }) => {
  await app.button('Main').click();
  await app.button('Rename page').click();
  await app.screen.getByRole('textbox', { name: 'Name' }).fill('Commute');
  await app.expectAccessible();
  await app.button('Save').click();
  await app.button('Back').click();
  await app.button('Commute').waitFor();
  await app.button('Back').click();
  await expect(pageTitle(app)).toHaveAccessibleName('Commute, page 1 of 5');
});

test('deleting a page in its editor returns to the list', async ({ app }) => {
  await app.button('Hills').click();
  await app.button('Delete page').click();
  await expect(app.text('“Hills”')).toBeVisible();
  await app.expectAccessible();
  await app.button('Delete').click();
  await expect(app.text('4 of 10 pages')).toBeVisible();
});

test('Add page is disabled at 10 pages', async ({ app }) => {
  for (let pageCount = 5; pageCount < 10; pageCount++) {
    await app.button('Add page').click();
    await app.button('Add Map').click();
  }
  await expect(app.button('Add page')).toBeDisabled();
});

test('Add field is disabled at 6 fields on a watch page', async ({ app }) => {
  await app.screen.getByRole('radio', { name: 'Watch' }).click();
  await app.button('Effort').click();
  await app.button('Add field').click();
  await app.button('Cadence fields').click();
  await app.button('Cadence').click();
  await expect(app.button('Slot 6: Cadence')).toBeVisible();
  await expect(app.button('Add field')).toBeDisabled();
  await app.expectAccessible();
});
