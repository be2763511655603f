import { expect, test, type App } from './app';
import { installCommitRecorder, recordCommits } from './renders';
import { field, showPage, startRide } from './ride-steps';

const WARM_UP_S = 10;

const getLabel = (fieldName: string) => fieldName.split(': ')[0]!;

const setAppActive = (app: App, isActive: boolean) =>
  app.page.evaluate((value) => workbench.phone.world.appActive.set(value), isActive);

const loseGpsSignal = (app: App) =>
  app.page.evaluate(() => workbench.phone.recording.gpsSignal.set('lost'));

/** Excludes the commits caused by the test's previous action. */
async function recordSteadyCommits(app: App, durationS: number) {
  await recordCommits(app, WARM_UP_S);
  return recordCommits(app, durationS);
}

test.beforeEach(async ({ app }) => {
  await installCommitRecorder(app);
  await app.open({ 'rider.road': 'straight', 'rider.pace': 5 });
  await startRide(app);
  await app.advance(60);
});

test('only a field whose text changed renders', async ({ app }) => {
  const labels = (await recordSteadyCommits(app, 30)).flat().map(getLabel);
  const renderCounts: Record<string, number> = {};
  for (const label of labels) renderCounts[label] = (renderCounts[label] ?? 0) + 1;
  // At a constant 5 m/s on a level road, the distance changes by 0.01 km every 2 s.
  expect(renderCounts).toEqual({ Time: 30, Distance: 15 });
});

test('pages out of view, including the map, do not render', async ({ app }) => {
  await showPage(app, 'Map');
  await app.screen.locator('canvas').waitFor();
  await showPage(app, 'Segment');
  const labels = (await recordSteadyCommits(app, 30)).flat().map(getLabel);
  expect(labels).toContain('Seg time');
  expect(labels.filter((label) => !label.startsWith('Seg '))).toEqual([]);
});

test('nothing renders while another tab is in view', async ({ app }) => {
  await app.tab('Settings').click();
  expect(await recordSteadyCommits(app, 30)).toEqual([]);
});

for (const pageName of ['Main', 'Map']) {
  test(`nothing renders with the screen off on the ${pageName} page`, async ({ app }) => {
    await showPage(app, pageName);
    expect(await recordSteadyCommits(app, 5)).not.toEqual([]);
    await setAppActive(app, false);
    expect(await recordSteadyCommits(app, 60)).toEqual([]);
    await loseGpsSignal(app);
    expect(await recordCommits(app, 35)).toEqual([]);
  });
}

test('the Ride screen is current when the screen turns back on', async ({ app }) => {
  await setAppActive(app, false);
  await loseGpsSignal(app);
  await app.advance(125);
  await setAppActive(app, true);
  await expect(field(app, 'Time')).toHaveAccessibleName(/: 3:0\d$/);
  await expect(app.text('GPS lost')).toBeVisible();
});
