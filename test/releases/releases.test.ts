import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { finishRide } from '@test/support/rides';
import { version as currentVersion } from '../../package.json';
import { readStoredData } from './read-stored-data';

const FIXTURES_DIRECTORY = 'test/releases/fixtures';
const VERSIONS = readdirSync(FIXTURES_DIRECTORY);
const SCHEMA_QUERY = 'SELECT sql FROM sqlite_schema ORDER BY name';

test('the current version has a fixture', () => {
  expect(VERSIONS).toContain(currentVersion);
});

describe.each(VERSIONS)('a database written by version %s', (version) => {
  const directory = `${FIXTURES_DIRECTORY}/${version}`;
  const expected = JSON.parse(gunzipSync(readFileSync(`${directory}/expected.json.gz`)).toString());

  function createDeviceWithFixture() {
    const temporaryDirectory = mkdtempSync(`${tmpdir()}/bike-computer-`);
    onTestFinished(() => rmSync(temporaryDirectory, { recursive: true }));
    const databaseFile = `${temporaryDirectory}/database.sqlite`;
    copyFileSync(`${directory}/database.sqlite`, databaseFile);
    return createDevice({
      databaseFile,
      startsAt: '2027-05-04T07:00:00Z',
      memory: { subscription: 'active' },
    });
  }

  test('opens with all of its data', async () => {
    const app = await createDeviceWithFixture().launch();
    expect(await readStoredData(app)).toMatchObject(expected.storedData);
  });

  test('finishes its unfinished ride with the same totals', async () => {
    const { totals } = await finishRide(await createDeviceWithFixture().launch());
    expect(totals.timerTimeS).toBe(expected.unfinishedTotals.timerTimeS);
    expect(totals.distanceM).toBeCloseTo(expected.unfinishedTotals.distanceM, 0);
  });

  test('migrates to the schema of a fresh install', async () => {
    const upgradedDevice = createDeviceWithFixture();
    const freshDevice = createDevice();
    await upgradedDevice.launch();
    await freshDevice.launch();
    expect(upgradedDevice.sqlite.prepare(SCHEMA_QUERY).all()).toEqual(
      freshDevice.sqlite.prepare(SCHEMA_QUERY).all(),
    );
  });
});
