import * as z from 'zod/mini';
import { send, type HttpNeeds, type Reply } from './http';
import type { StravaPlatform } from './platform';

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});
const athleteSchema = z.object({ athlete: z.object({ id: z.string() }) });
const invalidGrantSchema = z.object({ error: z.literal('invalid_grant') });

export const linkedAccountSchema = z.object({
  athleteId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Seconds since 1970. */
  expiresAt: z.number(),
});

export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

/** The calls that need the client secret, which only server/strava-relay holds. */
export function createRelayClient(needs: HttpNeeds & Pick<StravaPlatform, 'stravaConfig'>) {
  const post = (route: string, body: object) =>
    send(needs, `${needs.stravaConfig().relayUrl}/${route}`, {
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    async exchange(code: string): Promise<LinkedAccount> {
      const reply = await post('exchange', { code });
      if (isInvalidGrant(reply)) throw new Error('The sign-in has expired. Connect again.');
      return { ...tokensOf(reply), athleteId: read(reply, athleteSchema).athlete.id };
    },

    /** Null if Strava no longer knows the account's refresh token. */
    async refresh(account: LinkedAccount): Promise<LinkedAccount | null> {
      const reply = await post('refresh', { refresh_token: account.refreshToken });
      return isInvalidGrant(reply) ? null : { ...account, ...tokensOf(reply) };
    },

    async revoke(token: string): Promise<void> {
      const reply = await post('revoke', { token });
      // A token that Strava does not know is already revoked.
      if (reply.status !== 204 && !isInvalidGrant(reply)) throw unavailable(reply);
    },
  };
}

function isInvalidGrant({ body }: Reply): boolean {
  return invalidGrantSchema.safeParse(body).success;
}

function tokensOf(reply: Reply) {
  const { access_token, refresh_token, expires_at } = read(reply, tokensSchema);
  return { accessToken: access_token, refreshToken: refresh_token, expiresAt: expires_at };
}

function read<T>(reply: Reply, schema: z.ZodMiniType<T>): T {
  const { data } = schema.safeParse(reply.body);
  if (!data) throw unavailable(reply);
  return data;
}

function unavailable({ status }: Reply): Error {
  return new Error(`Signing in to Strava is not working just now (HTTP ${status}).`);
}
