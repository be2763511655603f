import { expect, test } from './app';
import { startRide } from './ride-steps';

const RIDER_AT_36_KMH = { 'rider.road': 'straight', 'rider.pace': 10 };

test('with Voice enabled in Settings, a lap is spoken', async ({ app }) => {
  await app.open(RIDER_AT_36_KMH);
  await app.tab('Settings').click();
  await app.screen.getByRole('switch', { name: /^Voice/ }).click();
  await startRide(app);
  await app.advance(60);
  await app.button('Lap').click();
  await expect(app.panel('Voice')).toContainText(/Segment 1: 0\.\d+ kilometres in 1 minute\./);
});

test('the Live Activity shows the ride while the phone is locked', async ({ app }) => {
  await app.open(RIDER_AT_36_KMH);
  await startRide(app);
  await app.panel('Phone').getByLabel('Unlocked').uncheck();
  await app.advance(68);
  await expect(app.panel('Lock screen').getByRole('figure')).toHaveText(
    /Recording.*36\.0 km\/h.*1:0\d.*0\.6\d km/,
  );
});
