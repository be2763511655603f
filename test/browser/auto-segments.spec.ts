import { expect, type App } from './app';
import { getAutoSegmentOption } from './pro-steps';
import { finishAndSave, readField, showPage, startRide } from './ride-steps';
import { test } from './subscription-fixtures';

const SUBSCRIBER_AT_36_KMH = { subscription: 'active', 'rider.road': 'straight', 'rider.pace': 10 };

const readSegmentKm = async (app: App) => parseFloat(await readField(app, 'Seg distance'));

async function setAutoSegment(app: App, mode: 'Distance' | 'Time', length: string) {
  await app.tab('Settings').click();
  await getAutoSegmentOption(app, mode).click();
  await app.button(/^Split every/).click();
  await app.screen.getByRole('textbox').fill(length);
  await app.button('Save').click();
}

test('acceptance 7: 3.5 minutes with 1-minute splits give 4 segments, each starting at zero', async ({
  app,
  subscriptionServers,
}) => {
  await app.open({ ...SUBSCRIBER_AT_36_KMH, subscriptionServers });
  await setAutoSegment(app, 'Time', '1');
  await startRide(app);
  await showPage(app, 'Segment');

  await app.advance(10);
  for (let splitIndex = 0; splitIndex < 3; splitIndex++) {
    await app.advance(40);
    await expect.poll(() => readSegmentKm(app)).toBeCloseTo(0.5, 1);
    await app.advance(20);
    await expect.poll(() => readSegmentKm(app)).toBeCloseTo(0.1, 1);
  }
  await app.advance(20);
  await finishAndSave(app);

  const segmentRows = app.screen.getByRole('group', { name: /^Segment \d+: / });
  await expect(segmentRows).toHaveText([/1:00/, /1:00/, /1:00/, /0:30/]);
});

test('a distance split shows a card of the finished segment', async ({ app }) => {
  await app.open(SUBSCRIBER_AT_36_KMH);
  await setAutoSegment(app, 'Distance', '0.5');
  await startRide(app);
  await app.advance(55);

  await expect(app.screen.getByRole('region', { name: 'Notice' })).toContainText(
    /Segment 1.*0:5\d.*0\.50.*36\.0/,
  );
  await app.expectAccessible();
});

for (const [mode, length, expectedRange] of [
  ['Distance', '0.4', /0\.5 .* 100/],
  ['Time', '241', /1 .* 240/],
] as const) {
  test(`${mode} mode rejects a length of ${length}`, async ({ app }) => {
    await app.open(SUBSCRIBER_AT_36_KMH);
    await setAutoSegment(app, mode, length);
    await expect(app.screen.getByRole('alert')).toContainText(expectedRange);
    await app.expectAccessible();
  });
}
