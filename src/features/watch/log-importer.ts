import { messageOf } from '@/core/errors';
import { createSerialQueue } from '@/core/serial-queue';
import { createJournalReader, rebaseEntries } from '@/core/watch/journal-file';
import type { WatchContext } from './context';
import type { ReceivedLog } from './platform';
import { findRideStartMs } from './ride-start';

const MAX_STORED_RIDE_IDS = 50;

/** Returns a function that imports every journal file received from the watch. */
export function createLogImporter(context: WatchContext): () => void {
  const { link, store, clock, recorder, acknowledgements, pendingReadings, notices } = context;
  const enqueue = createSerialQueue();

  async function importLog(log: ReceivedLog) {
    const reader = createJournalReader();
    for (const chunk of log.readChunks()) {
      reader.read(chunk);
      await clock.breathe();
    }
    const { header, entries } = reader.end();
    const { rideId: id, startedAt, utcOffsetMin } = header;
    const { storedRideIds } = store.get(acknowledgements.atom);
    // The rider may have deleted the ride since its first copy arrived.
    if (storedRideIds.includes(id)) return;

    // If both devices recorded the ride, it began on the phone when `start` arrived there.
    const watchStartMs = Date.parse(startedAt);
    const rideStartMs = (await findRideStartMs(context, id)) ?? watchStartMs;
    const rebasedEntries = rebaseEntries(entries, rideStartMs - watchStartMs);
    await recorder.importLog({ id, startedAt, utcOffsetMin }, rebasedEntries);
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
