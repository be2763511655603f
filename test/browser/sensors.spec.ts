import { expect, test, type App } from './app';
import { field, finishAndSave, readField, showPage, startRide } from './ride-steps';

const POWER_METER = 'Power pedals 7731';
const SPEED_SENSOR = 'SPD 20977';

const getCard = (app: App, name: string) => app.screen.getByRole('group', { name, exact: true });

async function openSensors(app: App) {
  await app.tab('Settings').click();
  await app.button('Sensors').click();
}

async function pairSensor(app: App, name: string) {
  await openSensors(app);
  await app.button('Search for sensors').click();
  await app.advance(1);
  await app.button(`Pair ${name}`).click();
  await expect(getCard(app, name)).toContainText('Connecting');
  await app.advance(4);
  await expect(getCard(app, name)).toContainText('Connected · Battery 80%');
}

test('a power meter is paired once, and its readings reach the ride and its Summary', async ({
  app,
}) => {
  await app.open({ 'sensors.power': 200, 'rider.pace': 8 });
  await pairSensor(app, POWER_METER);
  await app.expectAccessible();

  await app.page.goto('/');
  await showPage(app, 'Effort');
  await app.advance(3);
  await expect.poll(() => readField(app, '3 s power')).toMatch(/^0 W/);

  await startRide(app);
  await app.advance(60);
  await expect.poll(() => readField(app, '3 s power')).toMatch(/^200 W/);
  await expect.poll(() => readField(app, 'Cadence')).toBe('90 rpm');

  const inRange = app.panel('Sensors').getByLabel(`${POWER_METER} in range`);
  await inRange.uncheck();
  await app.advance(15);
  await expect.poll(() => readField(app, '3 s power')).not.toContain('200');
  await inRange.check();
  await app.advance(15);
  await expect.poll(() => readField(app, '3 s power')).toMatch(/^200 W/);

  await finishAndSave(app);
  await expect(app.screen.getByRole('img', { name: /^Power/ })).toBeVisible();
  await expect(app.screen.getByRole('img', { name: /^Cadence/ })).toBeVisible();
});

test('the wheel size, listed or custom, scales the live speed', async ({ app }) => {
  await app.open({ 'sensors.trainerSpeedMps': 10 });
  await pairSensor(app, SPEED_SENSOR);
  await expect(field(app, 'Speed')).toHaveAccessibleName('Speed: 36.0 km/h');

  await app.button(/^Wheel size/).click();
  await app.expectAccessible();
  await app.screen.getByRole('radio', { name: '700 × 40c' }).click();
  await expect(app.button(/^Circumference/)).toContainText('2200 mm');

  await app.button(/^Circumference/).click();
  await app.screen.getByRole('textbox').fill('210');
  await app.button('Save').click();
  await expect(app.text('Enter a number from 900 to 3000 mm.')).toBeVisible();
  await app.screen.getByRole('textbox').fill('2000');
  await app.button('Save').click();
  await expect(app.button(/^Wheel size/)).toContainText('Custom');
  await app.advance(3);
  await expect(field(app, 'Speed')).toHaveAccessibleName('Speed: 34.2 km/h');
});

test('pairing a sensor does not move the rows below it', async ({ app }) => {
  await app.open();
  await openSensors(app);
  await app.button('Search for sensors').click();
  await app.advance(1);
  const expectedBox = await app.button(`Pair ${POWER_METER}`).boundingBox();
  await app.button(`Pair ${SPEED_SENSOR}`).click();
  await expect(app.text('Paired')).toBeVisible();
  expect(await app.button(`Pair ${POWER_METER}`).boundingBox()).toEqual(expectedBox);
});

test('a wider live value does not move the others', async ({ app }) => {
  await app.open({ 'sensors.trainer.inRange': true, 'sensors.power': 1200 });
  await app.setWidth(320);
  await pairSensor(app, 'Smart trainer 5C2E');
  const expectedBox = await field(app, 'Cadence').boundingBox();
  await app.panel('Sensors').getByLabel('Bike').selectOption('Trainer, 36 km/h');
  await app.advance(3);
  await expect(field(app, 'Power')).toHaveAccessibleName('Power: 1,200 W');
  expect(await field(app, 'Cadence').boundingBox()).toEqual(expectedBox);
});

test('a connected strap with no valid packet shows a hint', async ({ app }) => {
  await app.open({ 'bluetooth.fault': 'truncatedPackets' });
  await pairSensor(app, 'HRM 48213');
  await expect(app.text('Moisten the strap and put it on.')).toBeVisible();
});

test('Bluetooth is used only while the Sensors or Ride screen is in view', async ({ app }) => {
  await app.open();
  await pairSensor(app, POWER_METER);
  await expect(app.panel('Sensors')).toContainText('Scanning: yes · Links: 1');
  await app.button('Back').click();
  await expect(app.panel('Sensors')).toContainText('Scanning: no · Links: 0');
  await app.tab('Ride').click();
  await expect(app.panel('Sensors')).toContainText('Scanning: no · Links: 1');
  await app.tab('History').click();
  await expect(app.panel('Sensors')).toContainText('Scanning: no · Links: 0');
});

test('a forgotten sensor stays forgotten after a restart', async ({ app }) => {
  await app.open();
  await pairSensor(app, POWER_METER);
  await app.button(`Forget ${POWER_METER}`).click();
  await app.button('Forget sensor').click();
  await expect(app.button(`Pair ${POWER_METER}`)).toBeVisible();
  await app.page.reload();
  await expect(app.text('No sensors yet')).toBeVisible();
  await app.expectAccessible();
});

test('the screen names each reason why a search cannot run', async ({ app }) => {
  await app.open({
    'permission.bluetooth.answer': 'denied',
    'bluetooth.poweredOn': false,
    'bluetooth.fault': 'scan',
  });
  const panel = app.panel('Sensors');
  await openSensors(app);
  await app.button('Search for sensors').click();
  await expect(app.text('Bluetooth is not allowed')).toBeVisible();
  await app.expectAccessible();

  await panel.getByLabel('Bluetooth permission').selectOption('Allowed');
  await expect(app.text('Bluetooth is off')).toBeVisible();

  await panel.getByLabel('Bluetooth', { exact: true }).check();
  await app.advance(1);
  await expect(app.text('Could not search')).toBeVisible();
  await app.expectAccessible();

  await panel.getByLabel('Bluetooth fault').selectOption('None');
  await app.button('Search again').click();
  await app.advance(1);
  await expect(app.button(`Pair ${POWER_METER}`)).toBeVisible();
});
