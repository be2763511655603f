import type { BasicPlatform } from '@/features/basics';
import { createKnob } from '../memory';
import type { World } from '../world';

/** What differs between a browser and Node. SQLite is real in both. */
export type Host = Pick<BasicPlatform, 'connectDatabase' | 'locale'>;

export function createBasicStandIns(world: World, host: Host) {
  const diskFull = createKnob(false);
  const vibrations = createKnob<string[]>([]);
  const openedUrls = createKnob<string[]>([]);
  const openUrl = async (url: string) => openedUrls.set([...openedUrls.get(), url]);

  const platform: BasicPlatform = {
    clock: { ...world.clock, nowMs: () => world.clock.nowMs() + world.clockShiftMs.get() },
    locale: host.locale,
    async connectDatabase() {
      const execute = await host.connectDatabase();
      return async (sql, params) => {
        if (diskFull.get() && sql === 'COMMIT') throw new Error('database or disk is full');
        return execute(sql, params);
      };
    },
    newId: () => crypto.randomUUID(),
    // An unhandled rejection fails the test run.
    reportError: (error) => void Promise.reject(error),
    vibrate: (kind) => vibrations.set([...vibrations.get(), kind]),
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
    watchAppActive(listener) {
      listener(world.appActive.get());
      return world.appActive.subscribe(listener);
    },
  };
  return { platform, diskFull, vibrations, openedUrls };
}
