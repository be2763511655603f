import type { LogEntry, RideSettings, Sample } from '../ride/log';
import type { Pause, RideResult, TrackPoint } from '../ride/ride';
import type { LiveRide, SegmentTotals } from '../ride/totals';
import { defaultSettings } from '../settings';
import type { Accumulator, Movement } from './accumulator';
import { Altimeter } from './altimeter';
import { energyOfWorkKcal, pedallingForceN } from './energy';
import { MotionTracker, type Motion } from './motion-tracker';
import { Segmenter } from './segmenter';
import { SensorTracker } from './sensor-tracker';
import { TrackBuilder } from './track-builder';

export interface RideListener {
  /** Called in time order, up to 20 s after the point's sample. Pause and finish flush all points. */
  onPoint?(point: TrackPoint, timerTimeS: number): void;
  onSplit?(finished: SegmentTotals): void;
}

export interface RideEngine {
  /** Takes the log's entries in time order. A sample older than the last entry is ignored. */
  apply(entry: LogEntry): void;
  snapshot(): LiveRide;
  result(): Omit<RideResult, 'profile' | 'lines'>;
}

/** A fold over a ride's log. It reads no clock, so a replay gives the same values as the live ride. */
export function createRideEngine(listener: RideListener = {}): RideEngine {
  return new Engine(listener);
}

class Engine implements RideEngine {
  private state: 'recording' | 'paused' | 'finished' = 'recording';
  private settings: RideSettings = defaultSettings('metric');
  private lastPointMs = -Infinity;
  private readonly pauses: Pause[] = [];
  private readonly segmenter = new Segmenter();
  private readonly sensors = new SensorTracker();
  private readonly altimeter = new Altimeter();
  private readonly track: TrackBuilder;
  private motionTracker: MotionTracker;

  constructor(private readonly listener: RideListener) {
    this.track = new TrackBuilder((point, timerTimeS) => listener.onPoint?.(point, timerTimeS));
    this.motionTracker = this.createMotionTracker();
  }

  apply = (entry: LogEntry): void => {
    if (this.state === 'finished') return;
    const { segmenter } = this;
    const firstIndex = segmenter.currentIndex;
    this.advanceTime(entry.tMs);

    if (entry.kind === 'sample') this.addSample(entry);
    else if (entry.kind === 'settings') this.setSettings(entry.settings);
    else if (entry.kind === 'lap') segmenter.startSegment('manual');
    else if (entry.kind === 'pause') this.pauseRide();
    else if (entry.kind === 'resume') this.resumeRide();
    else this.finishRide();

    for (let index = firstIndex; index < segmenter.currentIndex; index++) {
      this.listener.onSplit?.(segmenter.getSegmentTotals(index));
    }
  };

  snapshot = (): LiveRide => {
    const { segmenter, sensors } = this;
    const { currentIndex } = segmenter;
    return {
      now: Object.assign(this.motionTracker.getCurrentValues(segmenter.elapsedMs), {
        hr: sensors.hr,
        cadenceRpm: sensors.cadenceRpm,
        powerW: sensors.powerW,
        power3sW: sensors.getMeanPowerW(3),
        power10sW: sensors.getMeanPowerW(10),
        power30sW: sensors.getMeanPowerW(30),
      }),
      ride: segmenter.getRideTotals(),
      segment: segmenter.getSegmentTotals(currentIndex),
      previousSegment: currentIndex > 0 ? segmenter.getSegmentTotals(currentIndex - 1) : null,
    };
  };

  result = () => {
    const { segmenter, sensors } = this;
    const length = segmenter.currentIndex + 1;
    return {
      totals: segmenter.getRideTotals(),
      segments: Array.from({ length }, (_, index) => segmenter.getSegmentTotals(index)),
      pauses: this.pauses.map((pause) => ({ ...pause })),
      settings: this.settings,
      hrZoneTimesS: sensors.hrZoneTimesMs.map((timeMs) => timeMs / 1000),
      powerZoneTimesS: sensors.powerZoneTimesMs.map((timeMs) => timeMs / 1000),
    };
  };

  private createMotionTracker(): MotionTracker {
    return new MotionTracker(this.segmenter.elapsedMs, this.altimeter, (projected) => {
      if (this.state === 'recording') this.track.addProjectedFix(projected);
    });
  }

  private setSettings(settings: RideSettings): void {
    this.settings = settings;
    this.segmenter.autoSegment = settings.autoSegment;
  }

  private pauseRide(): void {
    if (this.state === 'paused') return;
    this.flushTrack();
    this.state = 'paused';
    this.sensors.resetMeanPower();
    this.pauses.push({ startMs: this.segmenter.elapsedMs, endMs: this.segmenter.elapsedMs });
  }

  private resumeRide(): void {
    if (this.state === 'recording') return;
    this.state = 'recording';
    this.altimeter.resetFilters();
    this.motionTracker = this.createMotionTracker();
  }

  private finishRide(): void {
    this.flushTrack();
    this.state = 'finished';
    this.segmenter.removeEmptyLastSegment();
  }

  private flushTrack(): void {
    this.motionTracker.closeChord();
    this.track.flushPoints();
  }

  /** Advances in steps that end at each sensor expiry and each time split. */
  private advanceTime(targetMs: number): void {
    const { segmenter, sensors } = this;
    if (this.state === 'paused' && targetMs > segmenter.elapsedMs) {
      this.pauses.at(-1)!.endMs = segmenter.elapsedMs = targetMs;
      sensors.expireValues(targetMs);
    }
    while (segmenter.elapsedMs < targetMs) {
      const splitMs = segmenter.getNextTimeSplitMs();
      const endMs = Math.min(targetMs, splitMs, sensors.getNextExpiryMs());
      const durationMs = endMs - segmenter.elapsedMs;
      const segment = segmenter.getAccumulatorAt(endMs);
      sensors.integrateValues(durationMs, this.settings, segmenter.ride, segment);
      segmenter.timerMs += durationMs;
      segmenter.elapsedMs = endMs;
      sensors.expireValues(endMs);
      if (endMs === splitMs) segmenter.startSegment('time');
    }
  }

  private addSample(sample: Sample): void {
    if (sample.tMs < this.segmenter.elapsedMs) return;
    this.sensors.addSample(sample);
    const motion = this.motionTracker.addSample(sample);
    if (this.state === 'paused') return;

    const { segmenter } = this;
    const { movement } = motion;
    if (movement) segmenter.addMovement(movement, this.estimateEnergyKcal(movement));
    this.addInstantValues(segmenter.ride, motion);
    this.addInstantValues(segmenter.getAccumulatorAt(sample.tMs), motion);
    if (sample.tMs > this.lastPointMs) this.addTrackPoint(sample.tMs, motion);
  }

  private addInstantValues(accumulator: Accumulator, motion: Motion): void {
    accumulator.updateSensorMaxima(this.sensors);
    accumulator.addAltitude(motion.altM, motion.altitudeChangeM);
    accumulator.addSpeed(motion.corroboratedSpeedMps);
  }

  private addTrackPoint(tMs: number, { altM, speedMps, hasValidFix }: Motion): void {
    const { segmenter, sensors } = this;
    const point = {
      tMs,
      lat: null,
      lon: null,
      hAccM: null,
      altM,
      speedMps,
      distanceM: segmenter.ride.distanceM,
      stretch: this.pauses.length,
      hr: sensors.hr,
      cadenceRpm: sensors.cadenceRpm,
      powerW: sensors.powerW,
    };
    this.lastPointMs = tMs;
    this.track.addPoint(point, segmenter.timerMs / 1000, hasValidFix);
  }

  /** Returns 0 while a power meter measures the energy. */
  private estimateEnergyKcal({ distanceM, movingMs }: Movement): number {
    if (this.sensors.powerW !== null || movingMs === 0) return 0;
    const speedMps = (distanceM * 1000) / movingMs;
    const gradePercent = this.motionTracker.getGradePercent() ?? 0;
    const forceN = pedallingForceN(speedMps, gradePercent, this.settings.weightKg);
    return energyOfWorkKcal(forceN * distanceM);
  }
}
