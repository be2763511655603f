import { messageOf } from '@/core/errors';
import type { Upload } from '@/storage/uploads';
import { Refusal } from './http';
import type { Verdict } from './upload-client';

export const MAX_TRIES = 5;
export const FIRST_BACKOFF_MS = 30_000;
const BACKOFF_FACTOR = 4;
// Strava needs under 2 s on average. Doubling from there, the polls span about an hour.
const FIRST_POLL_MS = 2000;
const MAX_POLLS = 11;

export function afterVerdict(upload: Upload, verdict: Verdict): Upload {
  switch (verdict.kind) {
    case 'done':
      return { ...upload, status: 'done', activityId: verdict.activityId };
    case 'rejected':
      return { ...upload, status: 'failed', uploadId: null, reason: verdict.reason };
    case 'unknown':
      return afterError({ ...upload, uploadId: null, polls: 0 }, 'Strava lost the file.');
    case 'processing':
      if (upload.polls >= MAX_POLLS) {
        return { ...upload, status: 'failed', reason: 'Strava has still not processed the ride.' };
      }
      return {
        ...waiting({ ...upload, uploadId: verdict.uploadId }, FIRST_POLL_MS * 2 ** upload.polls),
        polls: upload.polls + 1,
        reason: null,
      };
  }
}

export function afterError(upload: Upload, error: unknown): Upload {
  const tried = { ...upload, failedTries: upload.failedTries + 1, reason: messageOf(error) };
  return error instanceof Refusal || tried.failedTries >= MAX_TRIES
    ? { ...tried, status: 'failed' }
    : waiting(tried, FIRST_BACKOFF_MS * BACKOFF_FACTOR ** upload.failedTries);
}

/**
 * A kill or a lost connection spends no try. The file may have arrived all the same, so Strava is
 * given time to finish with it, and will then call the second copy a duplicate.
 */
export function afterInterruption(upload: Upload): Upload {
  return waiting(upload, FIRST_BACKOFF_MS);
}

function waiting(upload: Upload, waitMs: number): Upload {
  return { ...upload, status: upload.uploadId === null ? 'queued' : 'processing', waitMs };
}
