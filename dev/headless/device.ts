import { setImmediate as nextTask } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { Clock } from '@/core/clock';
import { startServices, type Services } from '@/root/services';
import type { SqlConnection } from '@/storage/database';
import type { Memory } from '../memory';
import { createStandInPhone, type StandInPhone } from '../phone';
import { createVirtualClock } from '../virtual-clock';
import { createWorld } from '../world';
import { nodeConnection } from './node-sqlite';

export interface DeviceOptions {
  databaseFile?: string;
  startsAt?: string;
  /** First values of remembered knobs, by key. */
  memory?: Record<string, unknown>;
  /** Sees each statement before it runs. It may throw, or kill the app. */
  onSql?(sql: string): void;
  fetch?: typeof fetch;
}

export type Device = ReturnType<typeof createDevice>;
export type RunningApp = Services & { phone: StandInPhone };

const LOCALE = { units: 'metric', uses24HourClock: true, firstWeekday: 1 } as const;
const never = () => new Promise<never>(() => undefined);

/** A phone in Node, on which the whole app but for its screens can be launched and killed. */
export function createDevice(options: DeviceOptions = {}) {
  const sqlite = new Sqlite(options.databaseFile ?? ':memory:');
  const execute = nodeConnection(sqlite);
  const clock = createVirtualClock(Date.parse(options.startsAt ?? '2027-05-03T07:00:00Z'), () =>
    nextTask(),
  );
  const remembered = new Map(
    Object.entries(options.memory ?? {}).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  let current = { alive: false };

  /** From here on the running app's timers, queries and requests never come back. */
  function kill() {
    current.alive = false;
    clock.dropTimers();
    if (sqlite.inTransaction) sqlite.exec('ROLLBACK');
  }

  /** `prepare` can set knobs before the app starts. */
  async function launch(prepare?: (phone: StandInPhone) => void): Promise<RunningApp> {
    kill();
    const run = (current = { alive: true });
    const whileAlive = async <T>(work: () => Promise<T>) =>
      run.alive ? work().finally(() => (run.alive ? undefined : never())) : never();

    const runClock: Clock = {
      ...clock,
      after: (delayMs, job) => (run.alive ? clock.after(delayMs, job) : () => undefined),
      breathe: () => whileAlive(clock.breathe),
    };
    const memory: Memory = {
      getItem: (key) => remembered.get(key) ?? null,
      setItem: (key, json) => void (run.alive && remembered.set(key, json)),
    };
    const connection: SqlConnection = async (sql, params) => {
      if (run.alive) options.onSql?.(sql);
      return run.alive ? execute(sql, params) : never();
    };
    const send: typeof fetch = (...request) =>
      whileAlive(() => (options.fetch ?? fetch)(...request));

    const phone = createStandInPhone(createWorld(runClock, memory, send), {
      connectDatabase: async () => connection,
      locale: LOCALE,
    });
    prepare?.(phone);
    return { ...(await startServices(phone.platform)), phone };
  }

  return { sqlite, clock, launch, kill };
}
