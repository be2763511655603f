import { runExpo } from './expo-cli';
import { startSubscriptionsForDev } from './pro/dev-server';
import { runScript } from './run-script';
import { startStravaForDev } from './strava/dev-server';
import { copyMapWorker } from './views/copy-map-worker';

runScript(async () => {
  const port = Number(process.env.PORT ?? 8081);
  copyMapWorker();
  const strava = await startStravaForDev(port + 1);
  const subscriptions = await startSubscriptionsForDev(port + 2);
  console.log(`Bike Computer is at http://localhost:${port}`);
  try {
    await runExpo('dev', ['start', '--web', '--port', String(port)], {
      ...strava.env,
      ...subscriptions.env,
    });
  } finally {
    await Promise.all([strava.stop(), subscriptions.stop()]);
  }
});
