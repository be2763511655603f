import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { createDevice } from '@dev/headless/device';
import { liveRide } from '@test/support/rides';

const KILL_COUNT = 50;

/** Returns the last timer time, in seconds, that the process printed before the signal. */
async function recordAndKill(script: string, databaseFile: string, killDelayMs: number) {
  const child = spawn(process.execPath, [script, databaseFile], {
    env: { ...process.env, NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), killDelayMs));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(output.trimEnd().split('\n').at(-1));
}

test(
  `${KILL_COUNT} SIGKILLs each leave the database intact and lose at most 5 s`,
  { timeout: 300_000 },
  async () => {
    const directory = mkdtempSync(join(tmpdir(), 'sigkill-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const [script, databaseFile] = [join(directory, 'record.cjs'), join(directory, 'rides.db')];
    // Bundled once, because a TypeScript loader would take seconds at each start.
    buildSync({
      entryPoints: ['test/kill/recording-process.ts'],
      outfile: script,
      bundle: true,
      platform: 'node',
      external: ['better-sqlite3'],
      logLevel: 'error',
    });

    let previous = { timerTimeS: 0, distanceM: 0 };
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      // The delay only varies where the signal lands. No assertion depends on it.
      const reachedS = await recordAndKill(script, databaseFile, killIndex % 25);

      const device = createDevice({ databaseFile });
      expect(device.sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
      expect(device.sqlite.pragma('foreign_key_check')).toEqual([]);
      const app = await device.launch();
      const { timerTimeS, distanceM } = (await liveRide(app)).ride;
      expect(app.store.get(app.recorder.stateAtom)).toBe('paused');
      expect(Math.abs(reachedS - timerTimeS)).toBeLessThanOrEqual(5);
      const expectedM = previous.distanceM + 8 * (timerTimeS - previous.timerTimeS);
      expect(Math.abs(distanceM - expectedM)).toBeLessThanOrEqual(8 * 5);
      previous = { timerTimeS, distanceM };
      device.kill();
      device.sqlite.close();
    }
  },
);
