import { atom } from 'jotai/vanilla';
import * as z from 'zod/mini';
import { createSerialQueue } from '@/core/serial-queue';
import type { Basics } from '../basics';
import { authorize, type AuthorizeNeeds } from './authorize';
import { Refusal } from './http';
import type { StravaPlatform, Vault } from './platform';
import { createRelayClient, linkedAccountSchema } from './relay-client';

const EXPIRY_MARGIN_S = 600;
// Strava's terms allow 30 days to notice a revocation, and only a refresh shows one.
const LONGEST_UNCHECKED_S = 7 * 24 * 3600;

export const CONNECTION_ENDED = 'Strava has ended this app’s access. Connect again to upload.';

const secretsSchema = z.object({
  account: z.optional(linkedAccountSchema),
  /** Of a disconnected account, until Strava has been told. */
  tokenToRevoke: z.optional(z.string()),
});

type Secrets = z.infer<typeof secretsSchema>;
export type Account = Awaited<ReturnType<typeof openAccount>>;
export type AccountNeeds = Pick<Basics, 'clock' | 'store'> & AuthorizeNeeds & StravaPlatform;

/** `onRevoked` runs when Strava turns out to have ended the connection, before the tokens go. */
export async function openAccount(needs: AccountNeeds, onRevoked: () => Promise<void>) {
  const { clock, store, stravaVault } = needs;
  const relay = createRelayClient(needs);
  // Each refresh kills the refresh token before it, so nothing here may overlap.
  const inTurn = createSerialQueue();
  const secretsAtom = atom<Secrets>({});
  let isLoaded = false;
  /** The only copy of the living tokens, from a refresh until the vault has taken them. */
  let unsaved: Secrets | undefined;
  const secrets = () => unsaved ?? store.get(secretsAtom);

  /** A failed read must not block start-up, so it is retried at the next `catchUp` or `connect`. */
  async function loadSecrets() {
    if (isLoaded) return;
    const stored = await readSecrets(stravaVault).catch(() => null);
    if (!stored) return;
    isLoaded = true;
    store.set(secretsAtom, stored);
  }
  await loadSecrets();

  async function save(next: Secrets) {
    await stravaVault.write(next.account || next.tokenToRevoke ? JSON.stringify(next) : null);
    unsaved = undefined;
    store.set(secretsAtom, next);
  }

  async function accessToken(rejectedToken?: string): Promise<string> {
    const { account } = secrets();
    if (!account) throw new Refusal(CONNECTION_ENDED);
    const expiring = account.expiresAt - clock.nowMs() / 1000 < EXPIRY_MARGIN_S;
    const stale = expiring || account.accessToken === rejectedToken;
    const current = stale ? await relay.refresh(account) : account;
    if (!current) {
      await onRevoked();
      await save({});
      throw new Refusal(CONNECTION_ENDED);
    }
    if (stale) unsaved = { account: current };
    if (unsaved) await save(unsaved);
    return current.accessToken;
  }

  /** Gives false while Strava has still to be told. */
  async function finishRevoking(): Promise<boolean> {
    const { tokenToRevoke } = secrets();
    if (!tokenToRevoke) return true;
    try {
      await relay.revoke(tokenToRevoke);
      await save({});
      return true;
    } catch {
      return false;
    }
  }

  async function connect(): Promise<boolean> {
    await loadSecrets();
    if (secrets().account) return true;
    // Done any later, it would end the new connection too.
    await finishRevoking();
    const code = await authorize(needs);
    if (code !== null) await save({ account: await relay.exchange(code) });
    return code !== null;
  }

  async function disconnect(): Promise<boolean> {
    const { account } = secrets();
    if (account) await save({ tokenToRevoke: account.refreshToken });
    return finishRevoking();
  }

  async function catchUp() {
    await loadSecrets();
    const { account } = secrets();
    if (!account) await finishRevoking();
    else if (clock.nowMs() / 1000 - account.expiresAt > LONGEST_UNCHECKED_S) await accessToken();
  }

  return {
    connectedAtom: atom((get) => get(secretsAtom).account !== undefined),
    /** Refreshes first if the token is about to expire, or is the one that Strava rejected. */
    accessToken: (rejectedToken?: string) => inTurn(() => accessToken(rejectedToken)),
    /** Gives false if the rider declines. */
    connect: () => inTurn(connect),
    /** Works offline too, and then gives false: `catchUp` tells Strava later. */
    disconnect: () => inTurn(disconnect),
    /** Does what is overdue. What fails is done at the next call. */
    catchUp: () => void inTurn(catchUp).catch(() => undefined),
  };
}

async function readSecrets(vault: Vault): Promise<Secrets> {
  return secretsSchema.parse(JSON.parse((await vault.read()) ?? '{}'));
}
