import { MAX_SLOTS, type DataSlot } from '@/core/fields/data-page';
import {
  COMMAND_TTL_MS,
  type Action,
  type PhoneMessage,
  type Status,
  type Sync,
} from '@/core/watch/protocol';
import { createKnob } from '../memory';
import type { World } from '../world';
import {
  getBackup,
  getMinPhoneDistanceM,
  reconcileBackup,
  startBackupIfDisconnected,
} from './backup';
import { createJournalStore, isSentInSync, type NewRecord, type Owner } from './journal-store';
import { createLiveRideCache } from './live-ride';
import { PhoneConnection } from './phone-connection';
import { createPreferences, type NewEdit } from './preferences';
import { isActionAllowed, describeRide } from './watch-display';

export interface Transport {
  sendMessage(json: string): void;
  transferFile(name: string, readText: () => string): void;
}

export type SensorMode = 'off' | 'heartRate' | 'heartRateAndGps';

const BATCH_SIZE = 300;
const TRANSFER_RETRY_INTERVAL_MS = 60_000;

/** Stands in for targets/watch/Core/WatchModel.swift, and passes the same seeded runs. */
export class WatchModel {
  readonly journals;
  readonly preferences;
  readonly connection;
  readonly liveRides;
  /** Incremented on each state change, to re-render the screens. */
  readonly revision = createKnob(0);
  phoneRide: Status['ride'];
  phoneValues: Extract<PhoneMessage, { type: 'values' }> | undefined;
  private expectsRideUntilMs = 0;
  private nextTransferMs = 0;

  constructor(
    private readonly world: World,
    private readonly transport: Transport,
  ) {
    this.journals = createJournalStore(world);
    this.preferences = createPreferences(world);
    this.connection = new PhoneConnection(world.clock);
    this.liveRides = createLiveRideCache(this.journals, this.preferences.getSetup);
  }

  get sensorMode(): SensorMode {
    const owner = this.journals.getCurrent()?.owner;
    if (owner) return owner === 'phone' && !getBackup(this) ? 'heartRate' : 'heartRateAndGps';
    return this.world.clock.nowMs() < this.expectsRideUntilMs ? 'heartRate' : 'off';
  }

  get hasPendingData(): boolean {
    return this.journals.listAll().length + this.preferences.getEdits().length > 0;
  }

  recoverFromKill(): void {
    const journal = this.journals.getCurrent();
    if (!journal || (journal.owner === 'phone' && !getBackup(this))) return;
    if (journal.owner === 'pending') this.journals.setOwner('watch');
    if (this.liveRides.get(journal).isPaused) return;
    const lastTime = this.journals.listRecords(journal).at(-1)?.t;
    this.appendRecord({ type: 'interruption', paused: true }, lastTime);
  }

  startRide(withPhone: boolean): void {
    if (this.journals.getCurrent()) return;
    const owner = withPhone && this.connection.isReachable ? 'pending' : 'watch';
    this.openJournal(crypto.randomUUID(), owner);
    this.addRecord({ type: 'cmd', action: 'start' });
  }

  performAction(action: Action): void {
    const ride = describeRide(this);
    if (!ride || !isActionAllowed(ride, action)) return;
    if (ride.owner !== 'phone' && action === 'discard') {
      if (ride.owner === 'watch') this.journals.acknowledge(this.journals.getCurrent()!);
      this.journals.setOwner('phone');
    }
    const backup = getBackup(this);
    const needsBackup = backup && (backup.hasRoute || ride.isDisconnected);
    if (action === 'finish' && (ride.owner !== 'phone' || needsBackup)) this.finishForTransfer();
    else this.appendRecord({ type: 'cmd', action });
    this.applyEffects();
  }

  addEdit(edit: NewEdit): void {
    this.preferences.addEdit(edit);
    this.connection.isSyncRequested = true;
    this.applyEffects();
  }

  /** Removes the slot at `index` if `replacement` is empty; appends if `index` is the slot count. */
  replaceSlot(pageId: string, index: number, replacement: DataSlot[]): void {
    const old = this.preferences.getSetup().pages.find(({ id }) => id === pageId)?.slots;
    if (!old) return;
    const slots = [...old.slice(0, index), ...replacement, ...old.slice(index + 1)];
    if (slots.length < 1 || slots.length > MAX_SLOTS.watch) return;
    this.addEdit({ type: 'page', pageId, slots });
  }

  addRecord(record: NewRecord): void {
    const journal = this.journals.getCurrent();
    const isPaused = journal && this.liveRides.get(journal).isPaused;
    if (record.type !== 'fix' || !isPaused) this.appendRecord(record);
    this.applyEffects();
  }

  handleTick(): void {
    const journal = this.journals.getCurrent();
    if (journal?.owner === 'pending') {
      const elapsedMs = Date.parse(this.journals.getTime(journal)) - Date.parse(journal.startedAt);
      if (elapsedMs > COMMAND_TTL_MS) this.journals.setOwner('watch');
    }
    this.applyEffects();
  }

  setReachable(reachable: boolean): void {
    this.connection.isReachable = reachable;
    this.connection.isSyncRequested = true;
    if (reachable) this.nextTransferMs = 0;
    this.applyEffects();
  }

  expectRide(): void {
    if (!this.journals.getCurrent())
      this.expectsRideUntilMs = this.world.clock.nowMs() + COMMAND_TTL_MS;
    this.connection.isSyncRequested = true;
    this.applyEffects();
  }

  receiveMessage(json: string): void {
    const message: PhoneMessage = JSON.parse(json);
    if (!this.connection.acceptMessage(message)) return;
    if (message.type === 'status') this.applyStatus(message);
    if (message.type === 'values') {
      this.phoneValues = message;
      if (message.rideId !== this.phoneRide?.id) this.connection.isSyncRequested = true;
    }
    if (message.type === 'setup') {
      this.preferences.applySetup(message);
      for (const journal of this.journals.listOutbox()) {
        if (message.storedRideIds.includes(journal.rideId)) this.journals.acknowledge(journal);
      }
    }
    this.applyEffects();
  }

  private applyStatus({ ride, ack }: Status): void {
    const { journals } = this;
    const previousRideId = this.phoneRide?.id;
    this.phoneRide = ride;
    const sent = journals.getNextToSend();
    const isAcked = sent && ack?.journalId === sent.id && ack.seq > sent.ackedSeq;
    if (isAcked && sent.owner === 'phone') {
      if (journals.listUnacked(sent).length > BATCH_SIZE || !sent.isOpen)
        this.connection.isSyncRequested = true;
      journals.acknowledge(sent, ack.seq);
    }

    const newRide = journals.listAll().some(({ rideId }) => rideId === ride?.id) ? undefined : ride;
    const { owner, rideId } = journals.getCurrent() ?? {};
    const isOnPhone = ride?.id === rideId;
    if (owner === 'pending' && (isOnPhone || newRide)) {
      journals.setOwner('phone');
      if (!isOnPhone) this.appendRecord({ type: 'cmd', action: 'discard' });
    } else if (isAcked && sent.owner === 'pending') {
      journals.setOwner('watch');
    } else if (owner === 'watch' && !isOnPhone && previousRideId === rideId) {
      this.finishForTransfer();
    } else if (owner === 'phone' && !isOnPhone) {
      if (getBackup(this)?.allowsTakeover) this.finishForTransfer();
      else this.appendRecord({ type: 'cmd', action: 'leave' });
    }
    if (isOnPhone) reconcileBackup(this);
    if (newRide && !journals.getCurrent()) this.openJournal(newRide.id, 'phone');
  }

  private openJournal(rideId: string, owner: Owner): void {
    // The watch's wall clock is synchronized with the phone's.
    const clockOffsetMs = this.world.clockShiftMs.get();
    const now = new Date(this.world.clock.nowMs() + clockOffsetMs);
    const header = {
      rideId,
      startedAt: now.toISOString(),
      utcOffsetMin: 0 - now.getTimezoneOffset(),
    };
    const id = crypto.randomUUID();
    this.journals.open({
      ...header,
      id,
      owner,
      clockOffsetMs,
      isOpen: true,
      lastSeq: 0,
      ackedSeq: 0,
    });
    this.expectsRideUntilMs = 0;
    this.connection.isSyncRequested = true;
  }

  private finishForTransfer(): void {
    const minPhoneDistanceM = getMinPhoneDistanceM(this);
    const { interruptedAt } = this.liveRides.get(this.journals.getCurrent()!);
    this.journals.setOwner('watch');
    this.appendRecord({ type: 'cmd', action: 'finish', minPhoneDistanceM }, interruptedAt);
    this.nextTransferMs = 0;
  }

  appendRecord(record: NewRecord, t?: string): void {
    const journal = this.journals.getCurrent();
    if (!journal) return;
    const liveRide = this.liveRides.get(journal);
    liveRide.applyRecord(this.journals.append(journal, record, t));
    if (journal.owner !== 'watch' && isSentInSync(record)) this.connection.isSyncRequested = true;
  }

  private applyEffects(): void {
    const { journals, connection, transport } = this;
    const nowMs = this.world.clock.nowMs();
    startBackupIfDisconnected(this);
    if (nowMs >= this.nextTransferMs) {
      this.nextTransferMs = nowMs + TRANSFER_RETRY_INTERVAL_MS;
      for (const journal of journals.listOutbox()) {
        transport.transferFile(`${journal.rideId}.jsonl`, () =>
          [journal, ...journals.listRecords(journal)]
            .map((line) => `${JSON.stringify(line)}\n`)
            .join(''),
        );
      }
    }

    const next = journals.getNextToSend();
    const edits = this.preferences.getEdits();
    if (connection.beginSyncIfDue(next !== undefined || edits.length > 0)) {
      const journal = next && {
        id: next.id,
        rideId: next.rideId,
        sentAt: journals.getTime(next),
        records: journals.listUnacked(next).slice(0, BATCH_SIZE),
      };
      const received = { setup: connection.seqs.setup, values: connection.seqs.values };
      transport.sendMessage(
        JSON.stringify({ type: 'sync', received, edits, journal } satisfies Sync),
      );
    }
    this.revision.set(this.revision.get() + 1);
  }
}
