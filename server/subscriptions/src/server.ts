import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyError, type FastifyInstance } from 'fastify';
import * as z from 'zod/mini';
import { createAppStore } from './app-store';
import type { Config } from './config';
import { ENTITLEMENT_PATH, receiptSchema, type Entitlement } from './contract';
import { decidePro } from './entitlement';
import { causeOf } from './errors';
import { createGooglePlay } from './google-play';
import { openLedger } from './ledger';

export const NOTIFICATIONS_PATH = '/v1/apple/notifications';

const BODY_LIMIT_BYTES = 64 * 1024;
const NOTIFICATIONS_PER_MINUTE = 1200;
const HEALTH_CHECKS_PER_MINUTE = 600;

const notificationSchema = z.object({ signedPayload: z.string() });

/** Migrates the database and gives a server ready to listen. It reaches the stores by `send`. */
export async function createServer(config: Config, send: typeof fetch): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel },
    // Those lines would hold riders' addresses.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 15_000,
  });
  const warn = (what: string) => (error: unknown) => app.log.warn(`${what}: ${causeOf(error)}`);
  await app.register(rateLimit, { max: config.checksPerMinute, timeWindow: '1 minute' });

  const sendInTime: typeof fetch = (url, init) =>
    send(url, { ...init, signal: AbortSignal.timeout(config.storeTimeoutMs) });
  const stores = {
    apple:
      config.apple && createAppStore(config.apple, sendInTime, warn('Rejected App Store data')),
    google: config.google && createGooglePlay(config.google, sendInTime),
  };
  const ledger = await openLedger(config.databaseUrl, warn('Lost a database connection'));
  app.addHook('onClose', ledger.close);
  // A connection kept alive after its last reply would hold up a shutdown.
  app.addHook('onSend', async (_, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error.statusCode && error.statusCode < 500) {
      return reply.code(error.statusCode).send({ error: error.message });
    }
    warn(`Could not answer ${request.routeOptions.url}`)(error);
    return reply.code(503).send({ error: 'The store or the database is unavailable.' });
  });

  // A route's own limit has its own counter, so riders behind a proxy cannot fail its health probe.
  const healthOptions = { config: { rateLimit: { max: HEALTH_CHECKS_PER_MINUTE } } };
  app.get('/health', healthOptions, async () => {
    await ledger.ping();
    return { ok: true };
  });

  app.post(ENTITLEMENT_PATH, async (request): Promise<Entitlement> => {
    const { store, token } = parseBody(receiptSchema, request.body);
    const claim = await (stores[store] ?? notSetUp(store)).readReceipt(token);
    const pro = claim !== null && (await decidePro(claim, ledger, warn(`No answer from ${store}`)));
    return { pro, checkedAt: new Date().toISOString() };
  });

  const fromApple = { config: { rateLimit: { max: NOTIFICATIONS_PER_MINUTE } } };
  app.post(NOTIFICATIONS_PATH, fromApple, async (request) => {
    const { signedPayload } = parseBody(notificationSchema, request.body);
    const notification = await (stores.apple ?? notSetUp('apple')).readNotification(signedPayload);
    if (!notification) throw badRequest('The App Store did not sign this for this app.');
    if (notification.report) await ledger.record(notification.report);
    return { ok: true };
  });

  return app;
}

function parseBody<T>(schema: z.ZodMiniType<T>, body: unknown): T {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  const fields = new Set(error.issues.map(({ path }) => path.join('.') || 'body'));
  throw badRequest(`Missing or invalid: ${[...fields].join(', ')}.`);
}

function badRequest(message: string) {
  return Object.assign(new Error(message), { statusCode: 400 });
}

function notSetUp(store: string): never {
  throw new Error(`The ${store.toUpperCase()}_ variables are not set.`);
}
