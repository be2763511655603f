import { messageOf } from '@/core/errors';
import { createSerialQueue } from '@/core/serial-queue';
import { createJournalReader } from '@/core/watch/journal-file';
import type { ReceivedLog } from './platform';
import type { WatchContext } from './context';

const REMEMBERED_RIDES = 50;

/** Gives a function that stores the rides whose files have arrived from the watch. */
export function createLogInbox(context: WatchContext): () => void {
  const { link, store, clock, recorder, receipts, debts, notices } = context;
  const enqueue = createSerialQueue();

  async function storeRide(log: ReceivedLog) {
    const reader = createJournalReader();
    for (const piece of log.pieces()) {
      reader.read(piece);
      await clock.breathe();
    }
    const { head, entries } = reader.end();
    const { rideId: id, startedAt, utcOffsetMin } = head;
    const { storedRideIds } = store.get(receipts.atom);
    // The rider may have deleted the ride since its first copy arrived.
    if (storedRideIds.includes(id)) return;

    await recorder.importLog({ id, startedAt, utcOffsetMin }, entries);
    await receipts.keep('storedRideIds', [...storedRideIds, id].slice(-REMEMBERED_RIDES));
    debts.settle(id);
    notices.show({ tone: 'success', title: 'Ride from your watch saved' });
  }

  function report(error: unknown) {
    notices.show({
      tone: 'danger',
      title: 'A ride is still on your watch',
      detail: `Open the watch app to send it again. ${messageOf(error)}`,
    });
  }

  async function storeAll() {
    for (const log of link.receivedLogs()) {
      await storeRide(log).catch(report);
      log.remove();
    }
  }

  return () => void enqueue(storeAll).catch(report);
}
