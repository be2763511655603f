import { expect, test, type App } from './app';

const RED = 'rgb(208, 17, 36)';

test('acceptance 12: a light theme with a red accent has red buttons and highlights', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open();
  await app.tab('Settings').click();
  await expect(app.screen.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await app.screen.getByRole('radio', { name: 'Light' }).click();
  await app.screen.getByRole('radio', { name: 'Red' }).click();
  await expect(app.tab('Settings').getByText('Settings')).toHaveCSS('color', RED);

  await page.goto('/');
  await expect(app.button('Start')).toHaveCSS('background-color', RED);
  await expect(app.screen.getByRole('main')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await app.expectAccessible();
});

test('the theme also applies to system views', async ({ app, page }) => {
  await app.open();
  await app.tab('Settings').click();
  await app.screen.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.locator('#root')).toHaveCSS('color-scheme', 'dark');
  await app.screen.getByRole('radio', { name: 'System' }).click();
  await expect(page.locator('#root')).toHaveCSS('color-scheme', 'light dark');
});

test('the Health permission row shows where iOS keeps its switches', async ({ app }) => {
  await app.open({ 'health.access': 'workoutsAndDistance' });
  await app.tab('Settings').click();
  await app.button('Health Partly allowed').click();
  await expect(app.text('Privacy & Security › Health')).toBeVisible();
});

test('Settings has no axe violation', async ({ app }) => {
  await app.open();
  await app.tab('Settings').click();
  await app.button('Weight 75 kg').waitFor();
  await app.expectAccessible();
});

test.describe('the weight field', () => {
  const enterWeight = (app: App, text: string) =>
    app.screen.getByRole('textbox', { name: 'Weight (kg)' }).fill(text);

  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.tab('Settings').click();
    await app.button('Weight 75 kg').click();
  });

  test('accepts a decimal comma', async ({ app }) => {
    await enterWeight(app, '68,5');
    await app.button('Save').click();
    await expect(app.button('Weight 68.5 kg')).toBeVisible();
  });

  test('rejects a value out of range, naming the range', async ({ app }) => {
    await enterWeight(app, '700');
    await app.button('Save').click();
    await expect(app.text('Enter a number from 20 to 250 kg.')).toBeVisible();
    await app.expectAccessible();
  });

  test('asks before discarding typed text', async ({ app }) => {
    await enterWeight(app, '70');
    await app.button('Close').click();
    await expect(app.button('Discard change')).toBeVisible();
  });
});

test('a failed write shows an error and keeps the previous setting', async ({ app }) => {
  await app.open();
  await app.tab('Settings').click();
  await app.panel('Phone').getByLabel('Disk full').check();
  await app.screen.getByRole('radio', { name: 'Imperial' }).click();

  await expect(app.text('Could not save the setting')).toBeVisible();
  await expect(app.screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
  await app.expectAccessible();
});

test('a second tab is told that the app is open in another', async ({ app, context }) => {
  await app.open();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('It is open in another tab.')).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as imperial', async ({ app }) => {
    await app.open();
    await app.tab('Settings').click();
    await expect(app.screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });
});
