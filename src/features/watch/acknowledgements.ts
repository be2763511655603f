import { atom, type Atom } from 'jotai/vanilla';
import * as z from 'zod/mini';
import type { Setup } from '@/core/watch/protocol';
import { readPreference, writePreference } from '@/storage/preferences';
import type { Basics } from '../basics';

type Received = Pick<Setup, 'editSeq' | 'storedRideIds'>;

export type Acknowledgements = Awaited<ReturnType<typeof loadAcknowledgements>>;

/** Persists what the phone has applied, so that a duplicate cannot undo a later change. */
export async function loadAcknowledgements({
  store,
  database,
}: Pick<Basics, 'store' | 'database'>) {
  const receivedAtom = atom<Received>(
    await database.read(async (db) => ({
      editSeq: (await readPreference(db, 'watch.editSeq', z.int())) ?? 0,
      storedRideIds: (await readPreference(db, 'watch.storedRideIds', z.array(z.string()))) ?? [],
    })),
  );

  return {
    atom: receivedAtom as Atom<Received>,
    async save<Key extends keyof Received>(key: Key, value: Received[Key]): Promise<void> {
      await database.write((db) => writePreference(db, `watch.${key}`, value));
      store.set(receivedAtom, (received) => ({ ...received, [key]: value }));
    },
  };
}
