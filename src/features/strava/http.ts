import type { Clock } from '@/core/clock';
import { withTimeout } from '@/core/with-timeout';
import type { Network } from './platform';

const TIMEOUT_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 10;

/** A failure that trying again would only repeat. */
export class Refusal extends Error {}

export interface Reply {
  status: number;
  headers: Headers;
  /** Undefined if it is not JSON. */
  body: unknown;
}

interface HttpRequest {
  headers: Record<string, string>;
  /** With a body the request is a POST. */
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface HttpNeeds {
  clock: Clock;
  network: Network;
}

/** Rejects only if no whole reply comes. */
export async function send(
  { clock, network }: HttpNeeds,
  url: string,
  { headers, body }: HttpRequest,
): Promise<Reply> {
  const method = body === undefined ? 'GET' : 'POST';
  const timeoutMs = TIMEOUT_MS + (body?.length ?? 0) / SLOWEST_BYTES_PER_MS;
  try {
    return await withTimeout(clock, timeoutMs, async (signal) => {
      const response = await network.fetch(url, { method, headers, body, signal });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: parseJson(text) };
    });
  } catch (cause) {
    throw new Error('Strava could not be reached.', { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    // Activity ids have 64 bits, more than a number holds, and Strava sends no string twin.
    return JSON.parse(text.replace(/("activity_id"\s*:\s*)(\d+)/, '$1"$2"'));
  } catch {
    return undefined;
  }
}
