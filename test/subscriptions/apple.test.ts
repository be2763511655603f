import { describe, expect } from 'vitest';
import { createSigningChain } from '@dev/pro/signing-chain';
import { passHours, test } from './fixtures';

const ID = '2000000000000001';
const MONTH_H = 31 * 24;

function withPayload(signed: string, payload: object): string {
  const [header, , signature] = signed.split('.');
  return [header, Buffer.from(JSON.stringify(payload)).toString('base64url'), signature].join('.');
}

test.for([
  ['active', true],
  ['grace', true],
  ['retrying', false],
  ['expired', false],
  ['refunded', false],
] as const)('a subscription that is %s: Pro is %s', async ([state, pro], { server, stores }) => {
  const { receipt } = await stores.apple.set(ID, state);
  expect(await server.check('apple', receipt)).toBe(pro);
});

test('the sandbox gives Pro, and never touches a real subscription', async ({ server, stores }) => {
  const real = await stores.apple.set(ID, 'active');
  await server.notify((await stores.apple.set(ID, 'refunded')).notification);
  const sandbox = await stores.apple.set(ID, 'grace', { environment: 'Sandbox' });
  expect(await server.check('apple', sandbox.receipt)).toBe(true);
  expect(await server.notify(sandbox.notification)).toBe(200);
  expect(await server.check('apple', real.receipt)).toBe(false);
});

describe('no Pro for', () => {
  test.for([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'tip_jar' }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
  ] as const)('%s', async ([, fields], { server, stores, schema }) => {
    const { receipt, notification } = await stores.apple.set(ID, 'active', fields);
    await server.notify(notification);
    expect(await server.check('apple', receipt)).toBe(false);
    expect(await schema.query('SELECT * FROM subscriptions')).toEqual([]);
  });

  test('a wrong chain, an altered payload or plain text', async ({ server, stores }) => {
    const { receipt, transaction } = await stores.apple.set(ID, 'active');
    const wrongChain = await (await createSigningChain()).sign(transaction);
    const altered = withPayload(receipt, { ...transaction, expiresDate: 4e12 });
    expect(await server.check('apple', withPayload(receipt, transaction))).toBe(true);
    for (const token of [wrongChain, altered, 'not-a-receipt']) {
      expect(await server.check('apple', token)).toBe(false);
    }
  });
});

describe('an old receipt', () => {
  test('gives no Pro once a refund is notified', async ({ server, stores }) => {
    const { receipt } = await stores.apple.set(ID, 'active');
    expect(await server.check('apple', receipt)).toBe(true);
    await server.notify((await stores.apple.set(ID, 'refunded')).notification);
    stores.condition.down = true;
    expect(await server.check('apple', receipt)).toBe(false);
  });

  test('gives no Pro after a refund whose notification was lost', async ({ server, stores }) => {
    const { receipt } = await stores.apple.set(ID, 'active');
    expect(await server.check('apple', receipt)).toBe(true);
    await stores.apple.set(ID, 'refunded');
    passHours(0.2);
    expect(await server.check('apple', receipt)).toBe(false);
  });

  test('gives Pro after a renewal', async ({ server, stores }) => {
    const { receipt } = await stores.apple.set(ID, 'active');
    passHours(MONTH_H);
    expect(await server.check('apple', receipt)).toBe(false);
    await stores.apple.set(ID, 'active');
    expect(await server.check('apple', receipt)).toBe(true);
  });
});

test('a signed receipt unknown to the App Store is valid until it expires', async ({
  server,
  stores,
}) => {
  const { receipt } = await stores.apple.set(ID, 'active');
  stores.apple.deleteRecord(ID);
  expect(await server.check('apple', receipt)).toBe(true);
  passHours(MONTH_H);
  expect(await server.check('apple', receipt)).toBe(false);
});

describe('while the App Store is down', () => {
  test('a new receipt gives Pro on its signature', async ({ server, stores }) => {
    stores.condition.down = true;
    expect(await server.check('apple', (await stores.apple.set(ID, 'active')).receipt)).toBe(true);
    const { receipt } = await stores.apple.set(ID, 'refunded');
    expect(await server.check('apple', receipt)).toBe(false);
  });

  test('a receipt signed later does not end a grace period', async ({ server, stores }) => {
    await server.notify((await stores.apple.set(ID, 'grace')).notification);
    stores.condition.down = true;
    passHours(24);
    expect(await server.check('apple', (await stores.apple.set(ID, 'grace')).receipt)).toBe(true);
  });

  test('a subscription that may have renewed gets no verdict', async ({ server, stores }) => {
    const { receipt } = await stores.apple.set(ID, 'active');
    await server.check('apple', receipt);
    stores.condition.down = true;
    passHours(MONTH_H);
    expect(await server.check('apple', receipt)).toBe(503);
  });
});

describe('notifications', () => {
  test('a refund of an earlier period leaves the current one', async ({ server, stores }) => {
    const { receipt, transaction } = await stores.apple.set(ID, 'active');
    await server.notify((await stores.apple.set(ID, 'active')).notification);
    const { purchaseDate } = transaction;
    await server.notify((await stores.apple.set(ID, 'refunded', { purchaseDate })).notification);
    stores.condition.down = true;
    expect(await server.check('apple', receipt)).toBe(true);
  });

  test('a reversed refund gives Pro back', async ({ server, stores }) => {
    const { receipt, notification, transaction } = await stores.apple.set(ID, 'refunded');
    await server.notify(notification);
    const { purchaseDate } = transaction;
    await server.notify((await stores.apple.set(ID, 'active', { purchaseDate })).notification);
    stores.condition.down = true;
    expect(await server.check('apple', receipt)).toBe(true);
  });

  test('an altered one is refused', async ({ server, stores }) => {
    const active = await stores.apple.set(ID, 'active');
    const [, refund] = (await stores.apple.set(ID, 'refunded')).notification.split('.');
    const [header, , signature] = active.notification.split('.');
    expect(await server.notify([header, refund, signature].join('.'))).toBe(400);
    stores.condition.down = true;
    expect(await server.check('apple', active.receipt)).toBe(true);
  });
});
