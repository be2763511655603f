import { atom, type Atom } from 'jotai/vanilla';
import type { Queries } from '@/storage/database';
import {
  cancelUploads,
  enqueueUpload,
  eraseActivityIds,
  failUploads,
  listUploads,
  saveUpload,
  type Upload,
} from '@/storage/uploads';
import type { Basics } from '../basics';
import type { RideLibrary } from '../rides/ride-library';

export type UploadQueue = ReturnType<typeof createUploadQueue>;

type Needs = Pick<Basics, 'clock' | 'database' | 'store'> & { rides: RideLibrary };

/** The stored queue. Each change is one transaction, after which the screens hear of it. */
export function createUploadQueue({ clock, database, store, rides }: Needs) {
  const uploadsAtom = atom<Upload[]>([]);

  async function reload(): Promise<Upload[]> {
    const uploads = await database.read(listUploads);
    store.set(uploadsAtom, uploads);
    return uploads;
  }

  async function announce(rideIds: string[]) {
    await reload();
    for (const rideId of rideIds) rides.events.emit('changed', rideId);
  }

  // Strava's terms have its data erased when a connection ends, and activity ids are its data.
  async function endConnection(settleUploads: (db: Queries) => Promise<void>) {
    const rideIds = await database.write(async (db) => {
      const uploads = await listUploads(db);
      await settleUploads(db);
      return [...uploads.map(({ rideId }) => rideId), ...(await eraseActivityIds(db))];
    });
    await announce(rideIds);
  }

  return {
    uploadsAtom: uploadsAtom as Atom<Upload[]>,
    reload,
    async add(rideId: string): Promise<void> {
      await database.write((db) => enqueueUpload(db, rideId));
      await announce([rideId]);
    },
    /** Its wait starts now. Gives false if the ride has left the queue. */
    async save(upload: Upload): Promise<boolean> {
      const timed = { ...upload, waitFromMs: clock.nowMs() };
      const saved = await database.write((db) => saveUpload(db, timed));
      if (saved) await announce([upload.rideId]);
      return saved;
    },
    cancelAll: () => endConnection(cancelUploads),
    failAll: (reason: string) => endConnection((db) => failUploads(db, reason)),
  };
}
