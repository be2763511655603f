import type { LogEntry, RideSettings, Sample } from '../ride/log';
import type { Pause, RideResult, TrackPoint } from '../ride/ride';
import type { CurrentValues, LiveRide, SegmentTotals } from '../ride/totals';
import { defaultSettings } from '../settings';
import { Altimeter } from './altimeter';
import { Effort } from './effort';
import { energyOfWorkKcal, pedallingForceN } from './energy';
import { Ledger, type Leg } from './ledger';
import { Odometer } from './odometer';
import { Terrain } from './terrain';

export interface RideListener {
  onPoint?(point: TrackPoint, timerTimeS: number): void;
  onSplit?(finished: SegmentTotals): void;
}

export interface RideEngine {
  /** Takes the log's entries in time order. */
  apply(entry: LogEntry): void;
  snapshot(): LiveRide;
  result(): Omit<RideResult, 'profile' | 'lines'>;
}

/** A fold over a ride's log. It reads no clock, so a replay gives what the rider saw. */
export function createRideEngine(listener: RideListener = {}): RideEngine {
  return new Engine(listener);
}

class Engine implements RideEngine {
  private state: 'recording' | 'paused' | 'finished' = 'recording';
  private settings: RideSettings = defaultSettings('metric');
  private readonly pauses: Pause[] = [];
  private readonly ledger = new Ledger();
  private readonly effort = new Effort();
  private readonly odometer = new Odometer();
  private readonly altimeter = new Altimeter();
  private terrain = new Terrain();

  constructor(private readonly listener: RideListener) {}

  apply = (entry: LogEntry): void => {
    if (this.state === 'finished') return;
    const { ledger } = this;
    const wasOpen = ledger.openIndex;
    this.passTime(entry.tMs);
    if (entry.kind === 'sample') this.read(entry);
    else if (entry.kind === 'lap') ledger.split('manual');
    else if (entry.kind === 'pause') this.pause();
    else if (entry.kind === 'resume') this.resume();
    else if (entry.kind === 'settings') {
      this.settings = entry.settings;
      ledger.autoSegment = entry.settings.autoSegment;
    } else {
      this.state = 'finished';
      ledger.dropEmptyEnd();
    }
    for (let index = wasOpen; index < ledger.openIndex; index++) {
      this.listener.onSplit?.(ledger.segmentTotals(index));
    }
  };

  snapshot = (): LiveRide => {
    const { ledger } = this;
    return {
      now: this.currentValues(),
      ride: ledger.rideTotals(),
      segment: ledger.segmentTotals(ledger.openIndex),
      previousSegment: ledger.openIndex > 0 ? ledger.segmentTotals(ledger.openIndex - 1) : null,
    };
  };

  result = () => {
    const { ledger, effort } = this;
    return {
      totals: ledger.rideTotals(),
      segments: Array.from({ length: ledger.openIndex + 1 }, (_, i) => ledger.segmentTotals(i)),
      pauses: this.pauses.map((pause) => ({ ...pause })),
      settings: this.settings,
      hrZoneTimesS: effort.hrZoneTimesMs.map((ms) => ms / 1000),
      powerZoneTimesS: effort.powerZoneTimesMs.map((ms) => ms / 1000),
    };
  };

  private pause(): void {
    if (this.state === 'paused') return;
    this.state = 'paused';
    this.pauses.push({ startMs: this.ledger.nowMs, endMs: this.ledger.nowMs });
  }

  private resume(): void {
    if (this.state === 'recording') return;
    this.state = 'recording';
    this.odometer.restart(this.ledger.nowMs);
    this.altimeter.restart();
    this.terrain = new Terrain();
  }

  /** Moves on in steps that end where a reading expires or a segment runs out of time. */
  private passTime(toMs: number): void {
    const { ledger, effort } = this;
    if (this.state === 'paused' && toMs > ledger.nowMs) {
      this.pauses[this.pauses.length - 1]!.endMs = ledger.nowMs = toMs;
      effort.expire(toMs);
    }
    while (ledger.nowMs < toMs) {
      const splitMs = ledger.timeSplitDueMs();
      const untilMs = Math.min(toMs, splitMs, effort.nextExpiryMs());
      effort.hold(untilMs - ledger.nowMs, this.settings, ledger.ride, ledger.open.tally);
      ledger.timerMs += untilMs - ledger.nowMs;
      ledger.nowMs = untilMs;
      effort.expire(untilMs);
      if (untilMs === splitMs) ledger.split('time');
    }
  }

  private read(sample: Sample): void {
    const { ledger, effort, odometer, altimeter } = this;
    if (sample.tMs < ledger.nowMs) return;
    effort.read(sample);
    const leg = odometer.read(sample);
    altimeter.read(sample);
    if (this.state === 'paused') return;

    if (leg) ledger.addLeg(leg, this.unmeteredEnergyKcal(leg));
    const { ride } = ledger;
    const segment = ledger.open.tally;
    const { speedMps } = odometer;
    const { altM } = altimeter;
    ride.addSensors(effort, 0);
    segment.addSensors(effort, 0);
    if (speedMps !== null) {
      ride.addSpeed(speedMps);
      segment.addSpeed(speedMps);
    }
    if (altM !== null) {
      const climbedM = this.terrain.read(sample.tMs, ride.distanceM, altM);
      ride.addAltitude(altM, climbedM);
      segment.addAltitude(altM, climbedM);
    }

    const fix = odometer.positionMs === sample.tMs ? odometer.position : null;
    this.listener.onPoint?.(
      {
        tMs: sample.tMs,
        lat: fix && fix.lat,
        lon: fix && fix.lon,
        hAccM: fix && fix.hAccM,
        altM,
        speedMps,
        distanceM: ride.distanceM,
        stretch: this.pauses.length,
        hr: effort.hr,
        cadenceRpm: effort.cadenceRpm,
        powerW: effort.powerW,
      },
      ledger.timerMs / 1000,
    );
  }

  private unmeteredEnergyKcal({ distanceM, movingMs }: Leg): number {
    if (this.effort.powerW !== null || movingMs === 0) return 0;
    const speedMps = (distanceM * 1000) / movingMs;
    const forceN = pedallingForceN(speedMps, this.terrain.gradePercent(), this.settings.weightKg);
    return energyOfWorkKcal(forceN * distanceM);
  }

  private currentValues(): CurrentValues {
    const { effort, terrain } = this;
    const { position, speedMps } = this.odometer;
    const { altM } = this.altimeter;
    return {
      position: position && { lat: position.lat, lon: position.lon },
      speedMps,
      altM,
      gradePercent: altM === null ? null : terrain.gradePercent(),
      climbRateMps: altM === null ? null : terrain.climbRateMps(),
      hr: effort.hr,
      cadenceRpm: effort.cadenceRpm,
      powerW: effort.powerW,
      power3sW: effort.recentPowerW(3),
      power10sW: effort.recentPowerW(10),
      power30sW: effort.recentPowerW(30),
    };
  }
}
