import { expect, test, type App } from './app';
import { field, showPage, startRide } from './ride-steps';

/** Opens the app with a paired watch, and a rider who keeps 8 m/s and 175 bpm on a level road. */
async function openWithWatch(app: App) {
  await app.open({
    'watch.paired': true,
    'watch.heartRate': 175,
    'rider.road': 'straight',
    'rider.pace': 8,
  });
  const panel = app.panel('Watch');
  const screen = panel.getByRole('group', { name: 'Watch screen' });
  const getButton = (name: string) => screen.getByRole('button', { name, exact: true });
  return {
    panel,
    screen,
    getButton,
    getField: (name: string | RegExp) => screen.getByRole('group', { name, exact: true }),
    async clickButtons(...names: string[]) {
      for (const name of names) await getButton(name).click();
    },
  };
}

async function expectOneRideInHistory(app: App, distance: RegExp) {
  await app.tab('History').click();
  const rows = app.button(/ride.* km/);
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText(distance);
}

test('acceptance 5: the add control of the watch editor is disabled at 6 fields', async ({
  app,
}) => {
  const watch = await openWithWatch(app);
  await watch.clickButtons('Settings', 'Main', 'Add field', 'Ascent');
  await expect(watch.getButton('Add field')).toBeEnabled();

  await watch.clickButtons('Add field', 'Grade');
  await expect(watch.getButton('Add field')).toBeDisabled();

  await watch.clickButtons('Back', 'Back', 'Start');
  await expect(watch.getField(/: /)).toHaveCount(6);
});

test('a ride runs wholly from the watch while the phone records', async ({ app }) => {
  const watch = await openWithWatch(app);
  await watch.clickButtons('Start');
  await expect(app.button('Pause')).toBeVisible();
  await app.advance(125);
  await expect(watch.getField('Speed: 28.8 km/h')).toBeVisible();

  await watch.clickButtons('Controls', 'Lap', 'Controls', 'Pause');
  await expect(app.button('Resume')).toBeVisible();
  await app.advance(30);
  await watch.clickButtons('Resume');
  await expect(app.button('Pause')).toBeVisible();
  await app.advance(125);
  await watch.clickButtons('Controls', 'Finish', 'Save ride');

  await expect(app.button('Start')).toBeVisible();
  await expectOneRideInHistory(app, /(1\.99|2\.00)\s?km/);
  await expect(app.panel('Health')).toContainText('Workouts received: 1');
});

test('a ride recorded without the phone is in History after reconnecting', async ({ app }) => {
  const watch = await openWithWatch(app);
  await watch.panel.getByLabel('iPhone in reach').uncheck();
  await watch.clickButtons('Start');
  await app.advance(126);
  await expect(watch.getField('Distance: 1.00 km')).toBeVisible();
  await watch.clickButtons('Controls', 'Finish', 'Save ride');
  await expect(watch.screen).toContainText('1 ride waits for iPhone');

  await watch.panel.getByLabel('iPhone in reach').check();
  await expect(watch.screen).toContainText('Records on iPhone');
  await expectOneRideInHistory(app, /1\.00\s?km/);
});

test('a ride started within reach of a phone that stays at home has its route', async ({ app }) => {
  const watch = await openWithWatch(app);
  await app.page.getByLabel('GPS signal').selectOption('Lost');
  await watch.clickButtons('Start');
  await expect(app.button('Pause')).toBeVisible();
  await watch.panel.getByLabel('iPhone in reach').uncheck();
  await app.advance(126);
  await watch.panel.getByLabel('iPhone in reach').check();
  await watch.clickButtons('Controls', 'Finish', 'Save ride');

  await expect(app.button('Start')).toBeVisible();
  await expectOneRideInHistory(app, /(0\.99|1\.00)\s?km/);
});

test('the phone shows "—" for heart rate while the watch is out of reach', async ({ app }) => {
  const watch = await openWithWatch(app);
  await startRide(app);
  await showPage(app, 'Effort');
  await app.advance(10);
  await expect(field(app, 'Heart rate')).toHaveAccessibleName(/175 bpm/);

  await watch.panel.getByLabel('iPhone in reach').uncheck();
  await app.advance(15);
  await expect(field(app, 'Heart rate')).toContainText('—');
  await expect(watch.screen).toContainText('Recording on watch');
});

test('units changed on the watch in mid-ride apply to both devices', async ({ app }) => {
  const watch = await openWithWatch(app);
  await startRide(app);
  await watch.clickButtons('Controls', 'Settings');
  await watch.screen.getByLabel('Units').selectOption('Imperial');
  await watch.clickButtons('Back', 'Data pages');
  await expect(field(app, 'Speed')).toContainText('mph');

  await app.advance(10);
  await expect(watch.getField('Speed: 17.9 mph')).toBeVisible();
});

test('the watch shows the activity rings', async ({ app }) => {
  const watch = await openWithWatch(app);
  await watch.clickButtons('Start', 'Effort page');
  await expect(watch.getField('Activity rings: 35/20/58%')).toBeVisible();
});
