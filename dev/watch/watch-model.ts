import { MAX_SLOTS, type DataSlot } from '@/core/fields/data-page';
import {
  COMMAND_LIFE_MS,
  type Action,
  type PhoneMessage,
  type Status,
  type Sync,
} from '@/core/watch/protocol';
import { createKnob } from '../memory';
import type { World } from '../world';
import { createJournalShelf, type NewRecord, type Owner } from './journal-shelf';
import { createOwnRide } from './own-ride';
import { PhoneContact } from './phone-contact';
import { createPreferences, type NewEdit } from './preferences';
import { allows, describeRide } from './watch-display';

export interface Radio {
  send(json: string): void;
  transfer(name: string, read: () => string): void;
}

export type Sensors = 'off' | 'heartRate' | 'heartRateAndGps';

const BATCH_SIZE = 300;
const TRANSFER_REPEAT_MS = 60_000;

/** Stands in for targets/watch/Core/WatchModel.swift, and passes the same seeded runs. */
export class WatchModel {
  readonly shelf;
  readonly preferences;
  readonly contact;
  readonly ownRide;
  /** Counts changes, for the screens. */
  readonly revision = createKnob(0);
  phoneRide: Status['ride'];
  phoneValues: Extract<PhoneMessage, { type: 'values' }> | undefined;
  wasInterrupted = false;
  private expectsRideUntilMs = 0;
  private nextTransferMs = 0;

  constructor(
    private readonly world: World,
    private readonly radio: Radio,
  ) {
    this.shelf = createJournalShelf(world);
    this.preferences = createPreferences(world);
    this.contact = new PhoneContact(world.clock);
    this.ownRide = createOwnRide(this.shelf, this.preferences.setup);
  }

  get sensors(): Sensors {
    const owner = this.shelf.current()?.owner;
    if (owner) return owner === 'phone' ? 'heartRate' : 'heartRateAndGps';
    return this.world.clock.nowMs() < this.expectsRideUntilMs ? 'heartRate' : 'off';
  }

  get owesPhone(): boolean {
    return this.shelf.all().length + this.preferences.edits().length > 0;
  }

  recoverFromKill(): void {
    const journal = this.shelf.current();
    if (!journal || journal.owner === 'phone') return;
    this.shelf.giveCurrentTo('watch');
    this.wasInterrupted = !this.ownRide.of(journal).isPaused;
    const lastTime = this.shelf.unacked(journal).at(-1)?.t;
    if (this.wasInterrupted) this.append({ type: 'cmd', action: 'pause' }, lastTime);
  }

  start(withPhone: boolean): void {
    if (this.shelf.current()) return;
    const owner = withPhone && this.contact.isReachable ? 'undecided' : 'watch';
    this.openJournal(crypto.randomUUID(), owner);
    this.record({ type: 'cmd', action: 'start' });
  }

  press(action: Action): void {
    const ride = describeRide(this);
    if (!ride || !allows(ride, action)) return;
    if (ride.owner !== 'phone' && action === 'finish') {
      this.shelf.giveCurrentTo('watch');
      this.nextTransferMs = 0;
    }
    if (ride.owner !== 'phone' && action === 'discard') {
      if (ride.owner === 'watch') this.shelf.acknowledge(this.shelf.current()!);
      this.shelf.giveCurrentTo('phone');
    }
    this.wasInterrupted = false;
    this.record({ type: 'cmd', action });
  }

  edit(edit: NewEdit): void {
    this.preferences.add(edit);
    this.contact.hasNews = true;
    this.settle();
  }

  /** With no slot it removes the field. Just past the last field it adds one. */
  replaceField(pageId: string, index: number, ...replacement: DataSlot[]): void {
    const old = this.preferences.setup().pages.find(({ id }) => id === pageId)?.slots;
    if (!old) return;
    const slots = [...old.slice(0, index), ...replacement, ...old.slice(index + 1)];
    if (slots.length < 1 || slots.length > MAX_SLOTS.watch) return;
    this.edit({ type: 'page', pageId, slots });
  }

  record(record: NewRecord): void {
    if (record.type !== 'fix' || !describeRide(this)?.isPaused) this.append(record);
    this.settle();
  }

  tick(): void {
    const journal = this.shelf.current();
    if (journal?.owner === 'undecided') {
      const waitedMs = Date.parse(this.shelf.timeOf(journal)) - Date.parse(journal.startedAt);
      if (waitedMs > COMMAND_LIFE_MS) this.shelf.giveCurrentTo('watch');
    }
    this.settle();
  }

  setReachable(reachable: boolean): void {
    this.contact.isReachable = reachable;
    this.contact.hasNews = true;
    if (reachable) this.nextTransferMs = 0;
    this.settle();
  }

  expectRide(): void {
    if (!this.shelf.current()) this.expectsRideUntilMs = this.world.clock.nowMs() + COMMAND_LIFE_MS;
    this.contact.hasNews = true;
    this.settle();
  }

  receive(json: string): void {
    const message: PhoneMessage = JSON.parse(json);
    if (!this.contact.accept(message)) return;
    if (message.type === 'status') this.follow(message);
    if (message.type === 'values') {
      this.phoneValues = message;
      if (message.rideId !== this.phoneRide?.id) this.contact.hasNews = true;
    }
    if (message.type === 'setup') {
      this.preferences.adopt(message);
      for (const journal of this.shelf.outbox()) {
        if (message.storedRideIds.includes(journal.rideId)) this.shelf.acknowledge(journal);
      }
    }
    this.settle();
  }

  private follow({ ride, ack }: Status): void {
    const { shelf } = this;
    this.phoneRide = ride;
    const sent = shelf.nextToSend();
    const isAcked = sent && ack?.journalId === sent.id && ack.seq > sent.ackedSeq;
    if (isAcked && sent.owner === 'phone') {
      if (sent.lastSeq - sent.ackedSeq > BATCH_SIZE || !sent.isOpen) this.contact.hasNews = true;
      shelf.acknowledge(sent, ack.seq);
    }

    const unjoined = shelf.all().some(({ rideId }) => rideId === ride?.id) ? undefined : ride;
    const { owner, rideId } = shelf.current() ?? {};
    const isOnPhone = ride?.id === rideId;
    if (owner === 'undecided' && (isOnPhone || unjoined)) {
      shelf.giveCurrentTo('phone');
      if (!isOnPhone) this.append({ type: 'cmd', action: 'discard' });
    } else if (isAcked && sent.owner === 'undecided') {
      shelf.giveCurrentTo('watch');
    } else if (owner === 'phone' && !isOnPhone) {
      this.append({ type: 'cmd', action: 'leave' });
    }
    if (unjoined && !shelf.current()) this.openJournal(unjoined.id, 'phone');
  }

  private openJournal(rideId: string, owner: Owner): void {
    // A watch takes its time from the phone.
    const clockOffsetMs = this.world.clockShiftMs.get();
    const now = new Date(this.world.clock.nowMs() + clockOffsetMs);
    const head = {
      rideId,
      startedAt: now.toISOString(),
      utcOffsetMin: 0 - now.getTimezoneOffset(),
    };
    const id = crypto.randomUUID();
    this.shelf.open({ ...head, id, owner, clockOffsetMs, isOpen: true, lastSeq: 0, ackedSeq: 0 });
    this.expectsRideUntilMs = 0;
    this.contact.hasNews = true;
  }

  private append(record: NewRecord, t?: string): void {
    const journal = this.shelf.current();
    if (!journal) return;
    const own = this.ownRide.of(journal);
    own.apply(this.shelf.append(journal, record, t));
    if (journal.owner !== 'watch' && record.type !== 'fix') this.contact.hasNews = true;
  }

  private settle(): void {
    const { shelf, contact, radio } = this;
    const nowMs = this.world.clock.nowMs();
    if (nowMs >= this.nextTransferMs) {
      this.nextTransferMs = nowMs + TRANSFER_REPEAT_MS;
      for (const journal of shelf.outbox()) {
        radio.transfer(`${journal.rideId}.jsonl`, () =>
          [journal, ...shelf.unacked(journal)].map((line) => `${JSON.stringify(line)}\n`).join(''),
        );
      }
    }

    const next = shelf.nextToSend();
    const edits = this.preferences.edits();
    if (contact.takeTurn(next !== undefined || edits.length > 0)) {
      const journal = next && {
        id: next.id,
        rideId: next.rideId,
        sentAt: shelf.timeOf(next),
        records: shelf.unacked(next).slice(0, BATCH_SIZE),
      };
      const seen = { setup: contact.seqs.setup, values: contact.seqs.values };
      radio.send(JSON.stringify({ type: 'sync', seen, edits, journal } satisfies Sync));
    }
    this.revision.set(this.revision.get() + 1);
  }
}
