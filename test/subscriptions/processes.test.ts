import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, vi } from 'vitest';
import { SUBSCRIPTION_STATES } from '@dev/pro/subscription-state';
import { clientOf, test } from './fixtures';

function spawnServer(env: Record<string, string>, storeUrl: string) {
  const entry = join(__dirname, 'server-process.ts');
  return spawnCommand(process.execPath, ['--import', 'tsx', entry, storeUrl], env);
}

async function spawnCommand(command: string, args: string[], env: Record<string, string>) {
  const child = spawn(command, args, {
    env: { ...process.env, ...env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let log = '';
  child.stdout.on('data', (text) => (log += text));
  const url = await vi.waitUntil(() => log.match(/http:[^"]+/)?.[0], { timeout: 50_000 });
  return { ...clientOf(url), child, log: () => log };
}

/** A subscription's states in turn, and deliveries that repeat each notification in any order. */
const histories = fc
  .array(fc.constantFrom(...SUBSCRIPTION_STATES), { minLength: 2, maxLength: 5 })
  .chain((states) => {
    const twice = [...states.keys(), ...states.keys()];
    return fc.record({
      states: fc.constant(states),
      deliveries: fc.shuffledSubarray(twice, { minLength: twice.length }),
    });
  });

test('two processes agree, however notifications repeat or cross', async ({ env, stores }) => {
  const servers = await Promise.all([spawnServer(env, stores.url), spawnServer(env, stores.url)]);
  stores.condition.down = true;
  let subscriptions = 0;

  await fc.assert(
    fc.asyncProperty(histories, async ({ states, deliveries }) => {
      const id = String(++subscriptions);
      const { receipt } = await stores.apple.set(id, 'active');
      const notifications: string[] = [];
      for (const state of states) {
        notifications.push((await stores.apple.set(id, state)).notification);
      }
      const statuses = await Promise.all(
        deliveries.map((index, turn) => servers[turn % 2]!.notify(notifications[index]!)),
      );
      expect(new Set(statuses)).toEqual(new Set([200]));
      const pro = ['active', 'grace'].includes(states.at(-1)!);
      for (const server of servers) expect(await server.check('apple', receipt)).toBe(pro);
    }),
    { numRuns: 20 },
  );
});

test('a repeated SIGTERM lets a request finish, and no log holds a token', async ({
  env,
  stores,
}) => {
  const server = await spawnServer(env, stores.url);
  stores.google.set('secret-token', 'ACTIVE', 30);
  await server.check('google', 'secret-token');
  stores.condition.down = true;
  await server.check('google', 'secret-token-2');

  let answer = () => {};
  const gate = new Promise<void>((resolve) => (answer = resolve));
  Object.assign(stores.condition, { down: false, requests: 0, gate });
  const checking = server.check('apple', (await stores.apple.set('1', 'grace')).receipt);
  await vi.waitUntil(() => stores.condition.requests > 0, { timeout: 20_000 });
  const exit = once(server.child, 'close');
  server.child.kill('SIGTERM');
  await vi.waitUntil(async () => (await server.health().catch(() => 0)) !== 200, 4000);
  server.child.kill('SIGTERM');
  answer();

  expect(await checking).toBe(true);
  expect(await exit).toEqual([0, null]);
  expect(server.log()).toContain('Could not answer /v1/entitlement');
  expect(server.log()).not.toMatch(/secret-token|access-token|remoteAddress/);
});

test('the log names the reason for a rejected receipt, without the receipt', async ({
  env,
  stores,
}) => {
  const server = await spawnServer({ ...env, APPLE_BUNDLE_ID: 'com.example.typo' }, stores.url);
  const { receipt } = await stores.apple.set('1', 'active');
  await server.check('apple', receipt);
  await expect.poll(server.log).toContain('Rejected App Store data: INVALID_APP_IDENTIFIER');
  expect(server.log()).not.toContain(receipt.split('.')[1]);
});

test('SIGTERM to `npm start` stops the server', async ({ env }) => {
  const server = await spawnCommand('npm', ['start', '--workspace', 'server/subscriptions'], env);
  const exit = once(server.child, 'exit');
  server.child.kill('SIGTERM');
  await exit;
  await expect(server.health()).rejects.toThrow('fetch failed');
});
