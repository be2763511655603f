import type { SegmentTotals, SegmentTrigger, Totals } from '../ride/totals';
import type { AutoSegment } from '../settings';
import { Accumulator, type Movement } from './accumulator';

interface Segment {
  trigger: SegmentTrigger;
  startMs: number;
  startTimerMs: number;
  accumulator: Accumulator;
}

/** Holds the ride's clocks and totals, and splits the ride into segments that sum to it. */
export class Segmenter {
  elapsedMs = 0;
  timerMs = 0;
  autoSegment: AutoSegment = { mode: 'off', value: 0 };
  currentIndex = 0;
  readonly ride = new Accumulator();
  private readonly segments: Segment[] = [
    { trigger: 'start', startMs: 0, startTimerMs: 0, accumulator: new Accumulator() },
  ];

  /** The ride time of the next time split, if the timer keeps running. */
  getNextTimeSplitMs(): number {
    if (this.autoSegment.mode !== 'time') return Infinity;
    const segmentTimerMs = this.timerMs - this.segments[this.currentIndex]!.startTimerMs;
    return this.elapsedMs + Math.max(0, this.autoSegment.value * 1000 - segmentTimerMs);
  }

  /** `startMs` can be in the past, provided that no pause follows it. */
  startSegment(trigger: SegmentTrigger, startMs = this.elapsedMs): void {
    const startTimerMs = this.timerMs - (this.elapsedMs - startMs);
    this.segments.push({ trigger, startMs, startTimerMs, accumulator: new Accumulator() });
    this.currentIndex++;
  }

  /** Distributes `movement` over the segments that it overlaps, assuming a constant speed. */
  addMovement(movement: Movement, energyKcal: number): void {
    const { segments, autoSegment } = this;
    const { startMs, endMs, distanceM } = movement;
    this.ride.addMovement(movement, energyKcal, 1);

    let remainingFraction = 1;
    let index = this.findIndexAt(startMs);
    while (index < this.currentIndex && segments[index + 1]!.startMs < endMs) {
      const laterFraction = (endMs - segments[index + 1]!.startMs) / (endMs - startMs);
      const { accumulator } = segments[index]!;
      accumulator.addMovement(movement, energyKcal, remainingFraction - laterFraction);
      remainingFraction = laterFraction;
      index++;
    }

    while (autoSegment.mode === 'distance' && index === this.currentIndex && distanceM > 0) {
      const { accumulator } = segments[index]!;
      const fraction = Math.max(0, autoSegment.value - accumulator.distanceM) / distanceM;
      if (fraction > remainingFraction) break;
      const splitMs = Math.round(endMs - (remainingFraction - fraction) * (endMs - startMs));
      this.startSegment('distance', splitMs);
      // A remainder shorter than a millisecond stays in the finished segment.
      if (splitMs === endMs) break;
      accumulator.addMovement(movement, energyKcal, fraction);
      remainingFraction -= fraction;
      index++;
    }
    segments[index]!.accumulator.addMovement(movement, energyKcal, remainingFraction);
  }

  getAccumulatorAt(tMs: number): Accumulator {
    return this.segments[this.findIndexAt(tMs)]!.accumulator;
  }

  /** A ride that finishes exactly on an automatic split has no segment after that split. */
  removeEmptyLastSegment(): void {
    const { trigger, startTimerMs, accumulator } = this.segments[this.currentIndex]!;
    const isAutomatic = trigger === 'time' || trigger === 'distance';
    if (!isAutomatic || startTimerMs < this.timerMs || accumulator.distanceM > 0) return;
    this.segments.pop();
    this.currentIndex--;
  }

  getRideTotals(): Totals {
    return this.ride.getTotals(this.elapsedMs, this.timerMs);
  }

  getSegmentTotals(index: number): SegmentTotals {
    const { trigger, startMs, startTimerMs, accumulator } = this.segments[index]!;
    const next = this.segments[index + 1];
    const endMs = next?.startMs ?? this.elapsedMs;
    const endTimerMs = next?.startTimerMs ?? this.timerMs;
    const totals = accumulator.getTotals(endMs - startMs, endTimerMs - startTimerMs);
    return Object.assign(totals, { index, trigger, startMs, endMs });
  }

  /** The instant of a split belongs to the earlier segment. */
  private findIndexAt(tMs: number): number {
    let index = this.currentIndex;
    while (index > 0 && this.segments[index]!.startMs >= tMs) index--;
    return index;
  }
}
