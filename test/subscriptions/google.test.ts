import { expect } from 'vitest';
import { passHours, test } from './fixtures';

const TOKEN = 'abcdefgh.AO-J1Ox_purchase-token';

test.for([
  ['ACTIVE', 30, true],
  ['IN_GRACE_PERIOD', 3, true],
  ['CANCELED', 10, true],
  ['CANCELED', -1, false],
  ['PENDING', 30, false],
  ['ON_HOLD', -1, false],
  ['PAUSED', -1, false],
  ['EXPIRED', 10, false],
] as const)('%s with %i days left: Pro is %s', async ([state, days, pro], { server, stores }) => {
  stores.google.set(TOKEN, state, days);
  expect(await server.check('google', TOKEN)).toBe(pro);
});

test('no Pro for an unknown token or another product', async ({ server, stores }) => {
  expect(await server.check('google', TOKEN)).toBe(false);
  stores.google.set(TOKEN, 'ACTIVE', 30, 'tip_jar');
  expect(await server.check('google', TOKEN)).toBe(false);
});

test('an answer stands for ten minutes, and then a refund shows', async ({ server, stores }) => {
  stores.google.set(TOKEN, 'ACTIVE', 30);
  await server.check('google', TOKEN);
  stores.google.set(TOKEN, 'EXPIRED', 0);
  expect(await server.check('google', TOKEN)).toBe(true);
  passHours(0.2);
  expect(await server.check('google', TOKEN)).toBe(false);
});

test('an outage keeps a subscriber, and leaves a stranger open', async ({ server, stores }) => {
  stores.google.set(TOKEN, 'ACTIVE', 30);
  await server.check('google', TOKEN);
  stores.condition.down = true;
  passHours(0.5);
  expect(await server.check('google', TOKEN)).toBe(true);
  expect(await server.check('google', 'another-token')).toBe(503);
});

test('an outage gives no verdict on a cancelled subscription that was resumed', async ({
  server,
  stores,
}) => {
  stores.google.set(TOKEN, 'CANCELED', 1);
  await server.check('google', TOKEN);
  stores.google.set(TOKEN, 'ACTIVE', 31);
  stores.condition.down = true;
  passHours(48);
  expect(await server.check('google', TOKEN)).toBe(503);
});

test('a wrong GOOGLE_PACKAGE_NAME gives no verdict', async ({ start, stores }) => {
  const server = await start({ GOOGLE_PACKAGE_NAME: 'com.example.typo' });
  stores.google.set(TOKEN, 'ACTIVE', 30);
  expect(await server.check('google', TOKEN)).toBe(503);
});

test('neither the token nor the rider is stored', async ({ server, stores, schema }) => {
  stores.google.set(TOKEN, 'ACTIVE', 30);
  await server.check('google', TOKEN);
  const rows = await schema.query('SELECT * FROM subscriptions');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/purchase-token|rider/);
});
