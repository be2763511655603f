import { enqueueUpload } from '@/storage/uploads';
import type { Basics } from '../basics';
import type { ProService } from '../pro/service';
import type { Recorder } from '../recording/recorder';
import { CONNECTION_ENDED, openAccount } from './account';
import type { StravaPlatform } from './platform';
import { openRateLimits } from './rate-limits';
import { createUploadClient } from './upload-client';
import { createUploadQueue } from './upload-queue';
import { createUploader, type UploaderNeeds } from './uploader';

interface Needs extends Basics, StravaPlatform, UploaderNeeds {
  pro: Pick<ProService, 'gate' | 'unlockedAtom'>;
  recorder: Pick<Recorder, 'withEachFinishedRide'>;
}

export async function createStravaService(needs: Needs) {
  const { store, network, notices, pro, rides } = needs;
  const queue = createUploadQueue(needs);
  const account = await openAccount(needs, async () => {
    await queue.failAll(CONNECTION_ENDED);
    notices.failure('Strava disconnected')(CONNECTION_ENDED);
  });

  needs.recorder.withEachFinishedRide(async (db, rideId) => {
    const isEnabled = store.get(account.connectedAtom) && store.get(needs.settings.atom).autoUpload;
    if (isEnabled && store.get(pro.unlockedAtom('strava'))) await enqueueUpload(db, rideId);
  });

  const rateLimits = await openRateLimits(needs);
  const client = createUploadClient(needs, account, rateLimits);
  const uploader = createUploader(needs, { account, client, queue, rateLimits });

  function catchUp() {
    account.catchUp();
    uploader.wake();
  }
  catchUp();
  store.sub(needs.appActiveAtom, () => store.get(needs.appActiveAtom) && catchUp());
  network.watchOnline((online) => online && account.catchUp());
  store.sub(account.connectedAtom, uploader.wake);
  rides.events.on('added', uploader.wake);
  rides.events.on('removed', uploader.wake);

  /** Gives false if the rider declines, at the paywall or at Strava. */
  async function connect(): Promise<boolean> {
    if (!(await pro.gate('strava'))) return false;
    if (store.get(account.connectedAtom)) return true;
    if (!(await network.isOnline())) throw new Error('You are offline. Connect once you are back.');
    return account.connect();
  }

  return {
    connectedAtom: account.connectedAtom,
    uploadsAtom: queue.uploadsAtom,
    holdAtom: uploader.holdAtom,
    connect,

    /** Gives false if Strava could not be told yet. It is told once it can be reached. */
    async disconnect(): Promise<boolean> {
      // First, so that neither a kill nor a slow revocation lets a queued ride out.
      await queue.cancelAll();
      uploader.wake();
      return account.disconnect();
    },

    /** Queues a ride, or a failed one anew, after the paywall and the sign-in if they are due. */
    async upload(rideId: string): Promise<void> {
      if (!(await connect())) return;
      await queue.add(rideId);
      uploader.wake();
    },
  };
}
