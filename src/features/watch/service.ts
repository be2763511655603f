import { atom, type Atom } from 'jotai/vanilla';
import { createSerialQueue } from '@/core/serial-queue';
import { decode, syncSchema, type Sync } from '@/core/watch/protocol';
import { createChannel } from './channel';
import type { WatchContext, WatchNeeds } from './context';
import { trackDebts } from './debts';
import { createJournalReceiver } from './journal-receiver';
import { createLogInbox } from './log-inbox';
import { openReceipts } from './receipts';
import { shareSetup } from './share-setup';
import { shareStatus } from './share-status';
import { shareValues } from './share-values';

export interface WatchService {
  available: boolean;
  pairedAtom: Atom<boolean>;
  /** Resolves when the watch owes this ride no readings, or two minutes after the ride's end. */
  readingsSettled(rideId: string): Promise<void>;
  /** Lets the watch act. It can finish a ride, so all that follows a finish must have started. */
  admit(): void;
}

export async function createWatchService(needs: WatchNeeds): Promise<WatchService> {
  const { store, clock, watchLink: link } = needs;
  const pairedAtom = atom(false);
  const reachableAtom = atom(false);
  const debts = trackDebts(needs, pairedAtom);
  let admit!: () => void;
  const admitted = new Promise<void>((resolve) => (admit = resolve));

  if (link) {
    // The library hands what came before the launch to whichever listener is added first.
    const early: string[] = [];
    let hear = (json: string) => void early.push(json);
    link.onMessage((json) => {
      store.set(reachableAtom, true);
      hear(json);
    });
    await link.trackPaired((paired) => store.set(pairedAtom, paired));
    await link.trackReachable((reachable) => store.set(reachableAtom, reachable));
    const receipts = await openReceipts(needs);
    const channel = createChannel(link, clock);

    void admitted.then(() => {
      hear = serveWatch({ ...needs, link, channel, receipts, debts, pairedAtom, reachableAtom });
      early.splice(0).forEach(hear);
    });
  }

  return { available: link !== null, pairedAtom, readingsSettled: debts.settled, admit };
}

/** Starts telling the watch what it shows, and gives the function that takes its messages. */
function serveWatch(context: WatchContext): (json: string) => undefined {
  const setup = shareSetup(context);
  const status = shareStatus(context);
  const values = shareValues(context);
  const receive = createJournalReceiver(context, status.send);
  const enqueue = createSerialQueue();

  const storeReceivedLogs = createLogInbox(context);
  context.link.onLogReceived(storeReceivedLogs);
  storeReceivedLogs();

  async function answer({ seen, edits, journal }: Sync) {
    values.catchUp(seen.values);
    if (journal) {
      await receive(journal);
    } else {
      context.debts.settlePast();
      status.send();
    }
    await setup.catchUp(seen.setup, edits);
  }

  return (json) => {
    const sync = decode(syncSchema, json);
    // What fails is not acknowledged, so the watch sends it again.
    if (sync) enqueue(() => answer(sync)).catch(context.notices.failure('Watch request failed'));
  };
}
