import { messageOf } from '@/core/errors';
import { createSerialQueue } from '@/core/serial-queue';
import { createJournalReader } from '@/core/watch/journal-file';
import type { WatchContext } from './context';
import type { ReceivedLog } from './platform';
import { storeJournalFile } from './store-journal-file';

const MAX_STORED_RIDE_IDS = 50;

/** Returns a function that imports every journal file received from the watch. */
export function createLogImporter(context: WatchContext): () => void {
  const { link, store, clock, acknowledgements, pendingReadings, notices } = context;
  const enqueue = createSerialQueue();

  async function importLog(log: ReceivedLog) {
    const reader = createJournalReader();
    for (const chunk of log.readChunks()) {
      reader.read(chunk);
      await clock.breathe();
    }
    const file = reader.end();
    const id = file.header.rideId;
    const { storedRideIds } = store.get(acknowledgements.atom);
    // The rider may have deleted the ride since its first copy arrived.
    if (storedRideIds.includes(id)) return;

    await storeJournalFile(context, file);
    await acknowledgements.save(
      'storedRideIds',
      [...storedRideIds, id].slice(-MAX_STORED_RIDE_IDS),
    );
    pendingReadings.markComplete(id);
    notices.show({ tone: 'success', title: 'Ride from your watch saved' });
  }

  function reportError(error: unknown) {
    notices.show({
      tone: 'danger',
      title: 'A ride is still on your watch',
      detail: `Open the watch app to send it again. ${messageOf(error)}`,
    });
  }

  async function importLogs() {
    for (const log of link.listReceivedLogs()) {
      await importLog(log).catch(reportError);
      log.remove();
    }
  }

  return () => void enqueue(importLogs).catch(reportError);
}
