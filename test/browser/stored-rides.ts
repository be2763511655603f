import { buildLoopLog, type LoopOptions } from '../support/loop-log';
import type { App } from './app';

interface RideOptions extends LoopOptions {
  id?: string;
  startedAt?: string;
  utcOffsetMin?: number;
}

export const DEFAULT_RIDE_ID = 'stored';

/** Stores a finished ride through `recorder.importLog`, as for a ride from the watch. */
export async function storeRide(app: App, options: RideOptions = {}): Promise<void> {
  const {
    id = DEFAULT_RIDE_ID,
    startedAt = '2026-05-03T07:00:00.000Z',
    utcOffsetMin = 0,
  } = options;
  await app.page.evaluate(
    async ({ ride, logJson }) =>
      (await workbench.services).recorder.importLog(ride, JSON.parse(logJson)),
    { ride: { id, startedAt, utcOffsetMin }, logJson: JSON.stringify(buildLoopLog(options)) },
  );
}

/** From a fresh install to the ride's Summary, by way of History. */
export async function openStoredRide(app: App, options?: RideOptions): Promise<void> {
  await app.open();
  await storeRide(app, options);
  await app.tab('History').click();
  await app.button(/ · \d/).click();
  await app.button('Share').waitFor();
}
