import * as z from 'zod/mini';
import { joinBytes, utf8 } from '@/core/bytes';
import type { Ride } from '@/core/ride/ride';
import type { Basics } from '../basics';
import type { Account } from './account';
import { Refusal, send, type HttpNeeds, type Reply } from './http';
import type { StravaPlatform } from './platform';
import type { RateLimits } from './rate-limits';

const MAX_REASON_LENGTH = 200;

const uploadSchema = z.object({
  id_str: z.string().check(z.regex(/^\d+$/)),
  status: z.string(),
  error: z.nullish(z.string()),
  activity_id: z.nullish(z.string().check(z.regex(/^\d+$/))),
});
const faultSchema = z.object({
  message: z.string(),
  errors: z.optional(z.array(z.object({ code: z.string() }))),
});

/** What Strava says of a file. */
export type Verdict =
  | { kind: 'processing'; uploadId: string }
  | { kind: 'done'; activityId: string | null }
  | { kind: 'rejected'; reason: string }
  | { kind: 'unknown' };

export type UploadClient = ReturnType<typeof createUploadClient>;

type Needs = HttpNeeds & Pick<Basics, 'newId'> & Pick<StravaPlatform, 'stravaConfig'>;

export function createUploadClient(needs: Needs, account: Account, rateLimits: RateLimits) {
  const uploadsUrl = () => `${needs.stravaConfig().apiUrl}/uploads`;

  async function authorized(request: (authorization: string) => Promise<Reply>): Promise<Reply> {
    const token = await account.accessToken();
    let reply = await request(`Bearer ${token}`);
    if (reply.status === 401) reply = await request(`Bearer ${await account.accessToken(token)}`);
    await rateLimits.note(reply.headers);
    return reply;
  }

  return {
    /** `lastCheck` runs after any refresh, just before the file leaves, and may throw to keep it. */
    async upload(ride: Ride, fit: Uint8Array, lastCheck: () => Promise<void>): Promise<Verdict> {
      const boundary = needs.newId();
      const body = uploadForm(ride, fit, boundary);
      const contentType = `multipart/form-data; boundary=${boundary}`;
      const reply = await authorized(async (authorization) => {
        await lastCheck();
        const headers = { Authorization: authorization, 'Content-Type': contentType };
        return send(needs, uploadsUrl(), { headers, body });
      });
      return verdictOf(reply);
    },

    async poll(uploadId: string): Promise<Verdict> {
      const reply = await authorized((authorization) =>
        send(needs, `${uploadsUrl()}/${uploadId}`, { headers: { Authorization: authorization } }),
      );
      return reply.status === 404 ? { kind: 'unknown' } : verdictOf(reply);
    },
  };
}

// React Native's FormData takes bytes only from a file, which a kill would leave on the phone.
function uploadForm(ride: Ride, fit: Uint8Array, boundary: string) {
  const part = (name: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const fields = { data_type: 'fit', external_id: ride.id, name: ride.name };
  return joinBytes([
    ...Object.entries(fields).map(([name, text]) => utf8(`${part(name)}\r\n\r\n${text}\r\n`)),
    utf8(`${part('file')}; filename="ride.fit"\r\nContent-Type: application/octet-stream\r\n\r\n`),
    fit,
    utf8(`\r\n--${boundary}--\r\n`),
  ]);
}

function verdictOf(reply: Reply): Verdict {
  const upload = uploadSchema.safeParse(reply.body).data;
  if (!upload) throw failureOf(reply);
  const { id_str, status, error, activity_id } = upload;
  if (error?.includes('duplicate of')) {
    const activityId = /duplicate of (?:activity |<a [^>]*\/activities\/)(\d+)/.exec(error)?.[1];
    return { kind: 'done', activityId: activityId ?? null };
  }
  if (error || /deleted|error/i.test(status)) {
    return { kind: 'rejected', reason: quote(error || status) };
  }
  return activity_id
    ? { kind: 'done', activityId: activity_id }
    : { kind: 'processing', uploadId: id_str };
}

function failureOf({ status, body }: Reply): Error {
  if (status === 429) return new Error('Strava is limiting uploads from this app.');
  if (status < 400 || status === 408 || status >= 500) {
    return new Error(`Strava is having trouble (HTTP ${status}).`);
  }
  if (status === 401) {
    return new Refusal('Strava does not allow the upload. Disconnect it, then connect again.');
  }
  const fault = faultSchema.safeParse(body).data;
  if (fault?.errors?.some(({ code }) => code === 'Inactive')) {
    return new Refusal(
      'Strava has switched this app’s access off. Export the ride as FIT instead.',
    );
  }
  return new Refusal(fault ? quote(fault.message) : `Strava refused the ride (HTTP ${status}).`);
}

/** Strava's messages may hold HTML. */
function quote(message: string): string {
  return `Strava says: ${message.replace(/<[^<>]*>/g, '').slice(0, MAX_REASON_LENGTH)}`;
}
