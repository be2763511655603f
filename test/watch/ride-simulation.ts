import { HOME, offsetBy } from '@dev/recording/course';
import { startRide } from '@test/support/rides';
import type { Units } from '@/core/units';
import type { SeededRandom } from './seeded-random';
import type { UnreliableLink } from './unreliable-link';

export const SPEED_MPS = 8;
export const HEART_RATE_INTERVAL_S = 5;

/** Drives both devices through a ride with random commands, edits, disconnections and kills. */
export class RideSimulation {
  /** `bpm` is unique and increasing, so each reading can be identified in the stored track. */
  readonly readings: { rideId: string; timeMs: number; bpm: number }[] = [];
  readonly editsOnPhone: boolean;
  readonly isPhoneStationary: boolean;
  /** The time for which the watch has shown a running ride with its GPS on. */
  watchGpsTimeS = 0;
  lastUnitsOnWatch: Units = 'metric';
  lapCount = 0;
  wasWatchOwned = false;
  private firstRideId: string | undefined;
  private elapsedS = 0;

  constructor(
    private readonly link: UnreliableLink,
    private readonly random: SeededRandom,
  ) {
    this.editsOnPhone = random.nextBoolean(0.5);
    this.isPhoneStationary = random.nextBoolean(0.25);
  }

  async runRide() {
    const { link, random } = this;
    await link.launchPhone();
    await link.app!.permissions.location.request();
    await link.setInRange(random.nextBoolean(0.85));
    const { rider } = link.app!.phone.recording;
    rider.road.set('straight');
    rider.pace.set(this.isPhoneStationary ? 0 : SPEED_MPS);
    if (!this.isPhoneStationary && random.nextBoolean(0.5)) await startRide(link.app!);
    else await link.sendWatchEvent('startRide', { withPhone: random.nextBoolean(0.85) });
    if (random.nextBoolean(0.3)) {
      // If the response to `start` was lost, both devices now record the same ride.
      await link.deliverDuePackets();
      await link.setInRange(false);
    }

    await this.advanceTime(100 + random.nextInt(80), async () => {
      await this.injectWatchFault();
      await this.injectPhoneFault();
      if (random.nextBoolean(0.15)) await this.issueCommand();
      if (random.nextBoolean(0.05)) await this.editSetup();
    });
    if (!link.app) await link.launchPhone();

    await this.finishRide();
    await this.advanceTime(random.nextInt(10), async () => {
      await this.injectWatchFault();
      await this.injectPhoneFault();
    });
    if (!link.app) await link.launchPhone();
  }

  async advanceTime(durationS: number, onEachSecond?: () => Promise<void>) {
    for (let second = 0; second < durationS; second++) {
      await this.link.advanceOneSecond();
      await this.recordMeasurements();
      await this.link.deliverDuePackets();
      await onEachSecond?.();
      this.elapsedS++;
    }
  }

  async injectWatchFault() {
    const { link, random } = this;
    if (random.nextBoolean(link.isInRange ? 0.015 : 0.04)) await link.setInRange(!link.isInRange);
    if (random.nextBoolean(0.01)) {
      await link.sendWatchEvent('relaunch', {});
      await link.setInRange(link.isInRange);
    }
  }

  private async injectPhoneFault() {
    if (this.random.nextBoolean(0.01)) this.link.killPhone();
    if (!this.link.app && this.random.nextBoolean(0.3)) await this.link.launchPhone();
  }

  private async recordMeasurements() {
    const { link, readings, elapsedS } = this;
    const { ride, sensorMode } = link.watchState;
    this.firstRideId ??= ride?.id;
    if (sensorMode === 'heartRateAndGps') {
      const fix = { ...offsetBy(HOME, 0, elapsedS * SPEED_MPS), hAccM: 5, speedMps: SPEED_MPS };
      await link.sendWatchEvent('recordFix', { fix });
      if (ride?.id === this.firstRideId && !ride?.isPaused) this.watchGpsTimeS++;
    }
    if (ride && elapsedS % HEART_RATE_INTERVAL_S === 0) {
      const bpm = 90 + readings.length;
      readings.push({ rideId: ride.id, timeMs: link.device.clock.nowMs(), bpm });
      await link.sendWatchEvent('recordHeartRate', { bpm });
    }
  }

  private async issueCommand() {
    const { link, random } = this;
    const action = random.nextBoolean(0.7) ? 'resume' : random.pickOne(['pause', 'lap', 'lap']);
    if (action === 'lap') this.lapCount++;
    if (random.nextBoolean(0.7)) await link.sendWatchEvent('perform', { action });
    else await link.app?.recorder[action]();
  }

  private async editSetup() {
    const { link, random } = this;
    const units = random.pickOne(['metric', 'imperial']);
    const pageId = random.pickOne(['watch-main', 'watch-effort']);
    const index = random.nextInt(7);
    const fieldType = random.pickOne(['maxSpeed', 'descent', 'time']);
    const slot = { fieldType, scope: 'segment' } as const;
    const watchEdits = [
      () => {
        this.lastUnitsOnWatch = units;
        return link.sendWatchEvent('setUnits', { units });
      },
      () => link.sendWatchEvent('setSlot', { pageId, index, slot }),
      () => link.sendWatchEvent('removeSlot', { pageId, index }),
    ];
    const phoneEdits = [
      async () => link.app?.settings.update({ units }),
      async () => link.app?.pages.setSlot(pageId, index, slot),
    ];
    const runEdit = random.pickOne(this.editsOnPhone ? [...watchEdits, ...phoneEdits] : watchEdits);
    await runEdit();
  }

  private async finishRide() {
    const { link, random } = this;
    const { ride } = link.watchState;
    this.wasWatchOwned = ride !== undefined && ride.owner !== 'phone';
    const finishesOnWatch = this.wasWatchOwned || (ride !== undefined && random.nextBoolean(0.5));
    if (finishesOnWatch) await link.sendWatchEvent('perform', { action: 'finish' });
    if (!finishesOnWatch || random.nextBoolean(0.5)) await link.app!.recorder.finish();
  }
}
