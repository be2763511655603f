import { mkdirSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { runScript } from '@dev/run-script';
import { finishRide, liveRide, startRide } from '@test/support/rides';
import { activateRoute, corners, road, slopes } from '@test/support/routes';
import { launchWithSensors } from '@test/support/sensors';
import { version } from '../../package.json';
import { readStoredData } from './read-stored-data';

runScript(async () => {
  const outputDirectory = `test/releases/fixtures/${version}`;
  // Throws if the directory exists: the fixture of a released version must not change.
  mkdirSync(outputDirectory);

  const { device, app, advanceSeconds } = await launchWithSensors(['strap', 'powerMeter'], {
    memory: { subscription: 'active', 'health.asked': true },
  });
  await app.settings.update({
    units: 'imperial',
    theme: 'dark',
    hrMax: 181,
    autoSegment: { mode: 'time', value: 60 },
    onboardingDone: true,
  });
  await app.pages.add('phone', {
    name: 'Intervals',
    kind: 'fields',
    slots: [{ fieldType: 'maxSpeed', scope: 'segment' }],
  });
  await app.pages.add('watch', {
    name: 'Rings',
    kind: 'fields',
    slots: [{ fieldType: 'activityRings', scope: 'ride' }],
  });
  const points = road(corners('0,0 0,3000'), 100, slopes([500, 0], [2000, 6], [500, 0]));
  await activateRoute(app, [points], [{ ...points[10]!, name: 'Café' }]);

  await startRide(app);
  await advanceSeconds(80);
  await app.recorder.pause();
  await advanceSeconds(60);
  await app.recorder.resume();
  await advanceSeconds(20);
  await app.recorder.lap();
  await advanceSeconds(20);
  const { ride } = await finishRide(app);
  await app.rides.update(ride.id, { name: 'A & B <1/2> "☕"' });

  await startRide(app, 8);
  await advanceSeconds(45);
  const relaunchedApp = await device.launch();
  const { timerTimeS, distanceM } = (await liveRide(relaunchedApp)).ride;
  const expected = {
    storedData: await readStoredData(relaunchedApp),
    unfinishedTotals: { timerTimeS, distanceM },
  };
  writeFileSync(`${outputDirectory}/database.sqlite`, device.sqlite.serialize());
  writeFileSync(`${outputDirectory}/expected.json.gz`, gzipSync(JSON.stringify(expected)));
});
