import * as Localization from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { readLocale } from '@/platform/basics/locale';
import { DATABASE_FILE, sqliteConnection } from '@/platform/basics/sqlite';
import { startServices } from '@/root/services';
import { createStandInPhone } from '../phone';
import { createWorld } from '../world';
import { storeBlobsAsText } from './blobs-as-text';
import { startRunningClock } from './running-clock';

export type Workbench = ReturnType<typeof startWorkbench>;

declare global {
  /** For the browser's console and the Chromium tests. */
  var workbench: Workbench;
}

/** The height of each phone's screen, less its status and home bars. */
const SCREEN_HEIGHTS: Record<number, number> = { 320: 548, 390: 763, 430: 839 };
const MEASUREMENT_SYSTEMS: Record<string, 'us' | 'uk'> = { US: 'us', GB: 'uk' };

export function startWorkbench() {
  const { clock, speed: timeSpeed, advance } = startRunningClock(localStorage);
  const world = createWorld(clock, localStorage);
  const phone = createStandInPhone(world, { connectDatabase, locale: readBrowserLocale() });

  const screenWidth = world.remember('screenWidth', 390);
  sizeScreen(screenWidth.get());
  screenWidth.subscribe(sizeScreen);

  return { phone, services: startServices(phone.platform), timeSpeed, screenWidth, advance };
}

async function connectDatabase() {
  await claimDatabase();
  return storeBlobsAsText(sqliteConnection(await openDatabaseAsync(DATABASE_FILE)));
}

/** Only one tab can have the database open. The wait lets a reloaded page's old self leave. */
function claimDatabase(): Promise<void> {
  return new Promise((claimed, refused) => {
    navigator.locks
      .request(DATABASE_FILE, { signal: AbortSignal.timeout(5000) }, () => {
        claimed();
        return new Promise(() => undefined);
      })
      .catch(() => refused(new Error('It is open in another tab. Close that tab and reload.')));
  });
}

/** A phone reports its measurement system; a browser only its region. */
function readBrowserLocale() {
  const [locale] = Localization.getLocales();
  const measurementSystem = MEASUREMENT_SYSTEMS[locale.regionCode ?? ''] ?? 'metric';
  return readLocale({
    getLocales: () => [{ ...locale, measurementSystem }],
    getCalendars: Localization.getCalendars,
  });
}

function sizeScreen(width: number) {
  const { style } = document.documentElement;
  style.setProperty('--phone-width', `${width}px`);
  style.setProperty('--phone-height', `${SCREEN_HEIGHTS[width]}px`);
}
