import { atom, type PrimitiveAtom } from 'jotai/vanilla';
import { decodeJson } from '@/core/decode-json';
import { createSerialQueue } from '@/core/serial-queue';
import { syncSchema, type Sync } from '@/core/watch/protocol';
import { loadAcknowledgements } from './acknowledgements';
import { createChannel } from './channel';
import type { WatchContext, WatchDeps } from './context';
import { createJournalReceiver } from './journal-receiver';
import { createLogImporter } from './log-importer';
import { trackPendingReadings, type PendingReadings } from './pending-readings';
import type { WatchLink } from './platform';
import { startSetupPublisher } from './setup-publisher';
import { startStatusPublisher } from './status-publisher';
import { startValuesPublisher } from './values-publisher';

export interface WatchService {
  available: boolean;
  /** Resolves when the watch has delivered the ride's readings, or two minutes after its end. */
  readingsSettled(rideId: string): Promise<void>;
  /** A watch message can finish a ride, so call this after every `withEachFinishedRide`. */
  startSync(): void;
}

export async function createWatchService(deps: WatchDeps): Promise<WatchService> {
  const link = deps.watchLink;
  const pairedAtom = atom(false);
  const pendingReadings = trackPendingReadings(deps, pairedAtom);
  const connection = link && (await connectWatch(deps, link, pairedAtom, pendingReadings));
  return {
    available: link !== null,
    readingsSettled: pendingReadings.waitUntilComplete,
    startSync: () => connection?.startSync(),
  };
}

async function connectWatch(
  deps: WatchDeps,
  link: WatchLink,
  pairedAtom: PrimitiveAtom<boolean>,
  pendingReadings: PendingReadings,
) {
  const { store, clock } = deps;
  const reachableAtom = atom(false);
  const bufferedMessages: string[] = [];
  let handleMessage: ((json: string) => void) | undefined;

  // The library flushes its queued events when the first listener is added, so this one goes first.
  link.onMessage((json) => {
    store.set(reachableAtom, true);
    if (handleMessage) handleMessage(json);
    else bufferedMessages.push(json);
  });
  await link.trackPaired((paired) => store.set(pairedAtom, paired));
  await link.trackReachable((reachable) => store.set(reachableAtom, reachable));

  const context: WatchContext = {
    ...deps,
    link,
    channel: createChannel(link, clock),
    acknowledgements: await loadAcknowledgements(deps),
    pendingReadings,
    pairedAtom,
    reachableAtom,
  };

  return {
    startSync() {
      const importLogs = createLogImporter(context);
      link.onLogReceived(importLogs);
      importLogs();
      handleMessage = startMessaging(context);
      bufferedMessages.splice(0).forEach(handleMessage);
    },
  };
}

/** Starts the publishers, and returns the handler for the watch's messages. */
function startMessaging(context: WatchContext): (json: string) => void {
  const setup = startSetupPublisher(context);
  const status = startStatusPublisher(context);
  const values = startValuesPublisher(context);
  const receiveBatch = createJournalReceiver(context, status.send);
  const enqueue = createSerialQueue();

  async function handleSync({ received, edits, journal }: Sync) {
    values.handleSync(received.values);
    if (journal) {
      await receiveBatch(journal);
    } else {
      context.pendingReadings.markEarlierRidesComplete();
      status.send();
    }
    await setup.handleSync(received.setup, edits);
  }

  return (json) => {
    const sync = decodeJson(syncSchema, json);
    if (!sync) return;
    // A failed sync is not acknowledged, so the watch retries it.
    enqueue(() => handleSync(sync)).catch(context.notices.failure('Watch request failed'));
  };
}
