import { atom } from 'jotai/vanilla';
import type { Cancel } from '@/core/clock';
import { createSerialQueue } from '@/core/serial-queue';
import type { Upload } from '@/storage/uploads';
import type { Basics } from '../basics';
import type { ExportService } from '../export/service';
import type { RideLibrary } from '../rides/ride-library';
import type { Account } from './account';
import { Refusal } from './http';
import type { Network } from './platform';
import type { RateLimits } from './rate-limits';
import type { UploadClient, Verdict } from './upload-client';
import type { UploadQueue } from './upload-queue';
import { afterError, afterInterruption, afterVerdict, FIRST_BACKOFF_MS } from './upload-rules';
import { remainingMs } from './wait';

/** What keeps the whole queue from moving. */
export type Hold = 'disconnected' | 'offline' | 'rateLimit';

export interface UploaderNeeds extends Pick<Basics, 'clock' | 'store'> {
  network: Network;
  rides: RideLibrary;
  exports: Pick<ExportService, 'rideBytes'>;
  watch: { readingsSettled(rideId: string): Promise<void> };
}

interface Parts {
  account: Account;
  client: UploadClient;
  queue: UploadQueue;
  rateLimits: RateLimits;
}

/** Works through the queue one request at a time, and sleeps on one timer until the next is due. */
export function createUploader(
  needs: UploaderNeeds,
  { account, client, queue, rateLimits }: Parts,
) {
  const { clock, store, network } = needs;
  const holdAtom = atom<Hold | null>(null);
  const inTurn = createSerialQueue();
  let cancelTimer: Cancel | undefined;
  let outages = 0;

  async function sendFile(upload: Upload): Promise<Verdict> {
    await needs.watch.readingsSettled(upload.rideId);
    const fit = await needs.exports.rideBytes(upload.rideId, 'fit');
    const finished = await needs.rides.get(upload.rideId);
    const cancelled = new Refusal('The upload was cancelled.');
    if (!finished) throw cancelled;
    return client.upload(finished.ride, fit, async () => {
      if (!(await queue.save({ ...upload, status: 'uploading' }))) throw cancelled;
    });
  }

  async function step(upload: Upload): Promise<Upload> {
    const outagesBefore = outages;
    try {
      const { uploadId } = upload;
      return afterVerdict(upload, await (uploadId ? client.poll(uploadId) : sendFile(upload)));
    } catch (error) {
      const wentOffline = outages > outagesBefore || !(await network.isOnline());
      const interrupted = wentOffline && !(error instanceof Refusal);
      return interrupted ? afterInterruption(upload) : afterError(upload, error);
    }
  }

  const limitMs = ({ uploadId }: Upload) => rateLimits.remainingMs(uploadId ? 'poll' : 'upload');
  const dueInMs = (upload: Upload) => Math.max(remainingMs(upload, clock.nowMs()), limitMs(upload));

  async function holdOn(next: Upload): Promise<Hold | null> {
    if (!store.get(account.connectedAtom)) return 'disconnected';
    if (!(await network.isOnline())) return 'offline';
    return limitMs(next) > 0 ? 'rateLimit' : null;
  }

  /** Gives the time until there is more to do, or null if that takes an event. */
  async function work(): Promise<number | null> {
    for (const upload of await queue.reload()) {
      if (upload.status === 'uploading') await queue.save(afterInterruption(upload));
    }
    for (;;) {
      const [next] = (await queue.reload())
        .filter(({ status }) => status !== 'failed')
        .sort((a, b) => dueInMs(a) - dueInMs(b));
      const hold = next ? await holdOn(next) : null;
      store.set(holdAtom, hold);
      if (!next || hold === 'disconnected' || hold === 'offline') return null;
      if (dueInMs(next) > 0) return dueInMs(next);
      await queue.save(await step(next));
    }
  }

  function wake() {
    void inTurn(async () => {
      cancelTimer?.();
      // Only the database fails here, as on a full disk. The queue is as it was last stored.
      const delayMs = await work().catch(() => FIRST_BACKOFF_MS);
      if (delayMs !== null) cancelTimer = clock.after(delayMs, wake);
    });
  }

  network.watchOnline((online) => {
    if (!online) outages++;
    wake();
  });

  return { wake, holdAtom: atom((get) => get(holdAtom)) };
}
