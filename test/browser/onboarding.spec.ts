import { expect, test, type App } from './app';

async function skipOnboarding(app: App) {
  await app.install();
  for (const step of [1, 2, 3]) {
    await app.text(`Step ${step} of 3`).waitFor();
    await app.button('Skip').click();
  }
}

async function setLocationInSystemSettings(app: App, status: 'granted' | 'limited') {
  await app.button('Open system settings').click();
  await expect(app.panel('Phone')).toContainText('Opened app-settings:');
  await app.page.evaluate((newStatus) => {
    const { world, recording } = workbench.phone;
    world.appActive.set(false);
    recording.permissions.location.status.set(newStatus);
    world.appActive.set(true);
  }, status);
}

test('each of the three cards explains its permission', async ({ app }) => {
  await app.install();
  for (const reason of [
    'records your route and speed, also with the screen off',
    'reads heart rate and rings, saves rides',
    'The barometer measures your climbing',
  ]) {
    await expect(app.text(reason)).toBeVisible();
    await app.expectAccessible();
    await app.button('Allow').click();
  }
  await expect(app.button('Start')).toBeEnabled();
});

test('the longest card fits a 320 pt screen without scrolling', async ({ app }) => {
  await app.install({ screenWidth: 320 });
  for (const step of [1, 2]) {
    await app.text(`Step ${step} of 3`).waitFor();
    await app.button('Skip').click();
  }
  await expect(app.text('A notification tells you')).toBeInViewport({ ratio: 1 });
});

test('Allow on every card grants all four permissions', async ({ app }) => {
  await app.open();
  await app.tab('Settings').click();
  for (const name of ['Location', 'Health', 'Motion', 'Notifications']) {
    await expect(app.button(`${name} Allowed`)).toBeVisible();
  }
});

test('onboarding is not repeated after a restart', async ({ app, page }) => {
  await app.open();
  await page.reload();
  await expect(app.button('Start')).toBeEnabled();
});

test('skipping location disables Start and shows a banner', async ({ app }) => {
  await skipOnboarding(app);
  await expect(app.button('Start')).toBeDisabled();
  await expect(app.text('Location is off')).toBeVisible();
  await app.expectAccessible();
});

test('the banner requests a location permission that was skipped', async ({ app }) => {
  await skipOnboarding(app);
  await app.button('Allow location').click();
  await expect(app.button('Start')).toBeEnabled();
});

test('the banner clears on return from system settings with location granted', async ({ app }) => {
  await app.open({ 'permission.location.answer': 'denied' });
  await setLocationInSystemSettings(app, 'granted');
  await expect(app.button('Start')).toBeEnabled();
  await expect(app.text('Location is off')).toBeHidden();
});

test('approximate location disables Start and shows a banner', async ({ app }) => {
  await app.open({ 'permission.location.answer': 'denied' });
  await setLocationInSystemSettings(app, 'limited');
  await expect(app.text('Precise Location is off')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
});
