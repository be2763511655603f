import { createPrivateKey, X509Certificate } from 'node:crypto';
import * as z from 'zod';

export type Config = ReturnType<typeof readConfig>;
export type AppleConfig = z.output<typeof appleSchema>;
export type GoogleConfig = z.output<typeof googleSchema>;

const name = z.string('is not set');
const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

/** The message names what was expected and never the value, which may be a secret. */
const readAs = <T>(expected: string, read: (text: string) => T) =>
  name.transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(`must be ${expected}`);
      return z.NEVER;
    }
  });

function readPrivateKey(pem: string, type: 'ec' | 'rsa'): string {
  z.literal(type).parse(createPrivateKey(pem).asymmetricKeyType);
  return pem;
}

const serverSchema = z
  .object({
    DATABASE_URL: name.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    HOST: name.default('127.0.0.1'),
    PORT: whole(0, 65_535).default(8080),
    TRUSTED_PROXIES: name.optional(),
    CHECKS_PER_MINUTE: whole(1, 100_000).default(60),
    STORE_TIMEOUT_MS: whole(100, 15_000).default(5000),
    LOG_LEVEL: z.enum(['info', 'warn', 'silent'], 'must be info, warn or silent').default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    address: { host: env.HOST, port: env.PORT },
    trustedProxies: env.TRUSTED_PROXIES,
    checksPerMinute: env.CHECKS_PER_MINUTE,
    storeTimeoutMs: env.STORE_TIMEOUT_MS,
    logLevel: env.LOG_LEVEL,
  }));

const appleSchema = z
  .object({
    APPLE_BUNDLE_ID: name,
    APPLE_APP_ID: name.regex(/^\d+$/, 'must be a number'),
    APPLE_ISSUER_ID: name,
    APPLE_KEY_ID: name,
    APPLE_PRIVATE_KEY: readAs('the text of a .p8 key file', (pem) => readPrivateKey(pem, 'ec')),
    APPLE_ROOT_CERTIFICATES: readAs('base64 certificates, separated by commas', (list) =>
      list.split(',').map((base64) => new X509Certificate(Buffer.from(base64, 'base64')).raw),
    ),
  })
  .transform((env) => ({
    bundleId: env.APPLE_BUNDLE_ID,
    appId: Number(env.APPLE_APP_ID),
    issuerId: env.APPLE_ISSUER_ID,
    keyId: env.APPLE_KEY_ID,
    privateKey: env.APPLE_PRIVATE_KEY,
    rootCertificates: env.APPLE_ROOT_CERTIFICATES,
  }));

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => readPrivateKey(pem, 'rsa')),
});

const googleSchema = z
  .object({
    GOOGLE_PACKAGE_NAME: name,
    GOOGLE_SERVICE_ACCOUNT: readAs("the text of a service account's JSON key file", (json) =>
      serviceAccountSchema.parse(JSON.parse(json)),
    ),
  })
  .transform((env) => ({
    packageName: env.GOOGLE_PACKAGE_NAME,
    serviceAccount: env.GOOGLE_SERVICE_ACCOUNT,
  }));

/** A store is set up whole or not at all, and one at least. Throws one line with every fault. */
export function readConfig(variables: Record<string, string | undefined>) {
  const env = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const anySet = (shape: object) => Object.keys(shape).some((key) => key in env);
  const server = serverSchema.safeParse(env);
  const apple = anySet(appleSchema.in.shape) ? appleSchema.safeParse(env) : undefined;
  const google = anySet(googleSchema.in.shape) ? googleSchema.safeParse(env) : undefined;

  const faults = [server, apple, google]
    .flatMap((result) => result?.error?.issues ?? [])
    .map(({ path, message }) => `${path.join('.')} ${message}`);
  if (!apple && !google) faults.push('neither the APPLE_ nor the GOOGLE_ variables are set');
  if (!server.success || faults.length > 0) throw new Error(`${faults.join('; ')}.`);
  return { ...server.data, apple: apple?.data, google: google?.data };
}
