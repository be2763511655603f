import { createDevice, type RunningApp } from '@dev/headless/device';
import type { SeededRandom } from './seeded-random';
import type { WatchDriver, WatchEvents, WatchResponse } from './watch-driver';

const LOSS_PROBABILITY = 0.2;
const DUPLICATE_PROBABILITY = 0.15;
const DELAY_PROBABILITY = 0.2;
const CONTEXT_DELAY_PROBABILITY = 0.95;
const MAX_DELAY_S = 40;

interface Packet {
  dueMs: number;
  /** A file waits while the devices are out of range. A message is dropped. */
  kind: 'message' | 'file';
  deliver(): unknown;
}

/** Connects the headless phone app to a watch, losing, duplicating, delaying and reordering packets. */
export class UnreliableLink {
  readonly device = createDevice({
    // The device's built-in stand-in watch stays out of range, so only `driver` uses the session.
    memory: { 'watch.paired': true, 'watch.inRange': false, 'health.asked': true },
  });
  /** Null while the phone app is killed. */
  app: RunningApp | null = null;
  watchState!: WatchResponse;
  injectsFaults = true;
  isInRange = true;
  private readonly packets: Packet[] = [];

  constructor(
    private readonly driver: WatchDriver,
    private readonly random: SeededRandom,
  ) {}

  async sendWatchEvent<Name extends keyof WatchEvents>(name: Name, parameters: WatchEvents[Name]) {
    this.watchState = await this.driver(this.device.clock.nowMs(), name, parameters);
    for (const json of this.watchState.sentMessages) {
      this.enqueuePacket('message', () => this.session?.deliverMessage(json));
    }
    for (const file of this.watchState.transferredFiles) {
      this.enqueuePacket('file', () => this.session?.deliverFile(file.name, file.text));
    }
  }

  async launchPhone() {
    this.app = await this.device.launch(({ watch: { session } }) => {
      session.reachable.set(this.isInRange);
      session.toWatch.on('message', (json) =>
        this.enqueuePacket('message', () => this.sendWatchEvent('receiveMessage', { json })),
      );
      session.toWatch.on('open', () =>
        this.enqueuePacket('message', () => this.sendWatchEvent('expectRide', {})),
      );
    });
  }

  killPhone() {
    this.device.kill();
    this.app = null;
  }

  async setInRange(isInRange: boolean) {
    this.isInRange = isInRange;
    this.session?.reachable.set(isInRange);
    await this.sendWatchEvent('setReachable', { reachable: isInRange });
  }

  async advanceOneSecond() {
    await this.device.clock.advance(1000);
    await this.sendWatchEvent('tick', {});
    await this.deliverDuePackets();
  }

  async deliverDuePackets() {
    await this.deliverContext();
    for (let packet = this.takeDuePacket(); packet; packet = this.takeDuePacket()) {
      if (this.isInRange) await packet.deliver();
      await this.device.clock.advance(0);
    }
  }

  private get session() {
    return this.app?.phone.watch.session;
  }

  private async deliverContext() {
    const json = this.session?.context.get();
    if (!json || !this.isInRange || this.shouldInjectFault(CONTEXT_DELAY_PROBABILITY)) return;
    this.session?.context.set(null);
    await this.sendWatchEvent('receiveMessage', { json });
  }

  private takeDuePacket(): Packet | undefined {
    const nowMs = this.device.clock.nowMs();
    const index = this.packets.findIndex(
      ({ dueMs, kind }) => dueMs <= nowMs && (this.isInRange || kind === 'message'),
    );
    return index < 0 ? undefined : this.packets.splice(index, 1)[0];
  }

  private enqueuePacket(kind: Packet['kind'], deliver: Packet['deliver']) {
    if (this.shouldInjectFault(LOSS_PROBABILITY)) return;
    do {
      const delayS = this.shouldInjectFault(DELAY_PROBABILITY)
        ? this.random.nextInt(MAX_DELAY_S)
        : 0;
      this.packets.push({ dueMs: this.device.clock.nowMs() + delayS * 1000, kind, deliver });
    } while (this.shouldInjectFault(DUPLICATE_PROBABILITY));
  }

  private shouldInjectFault(probability: number): boolean {
    return this.injectsFaults && this.random.nextBoolean(probability);
  }
}
