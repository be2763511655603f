import type { SegmentTotals, SegmentTrigger, Totals } from '../ride/totals';
import type { AutoSegment } from '../settings';
import { Tally } from './tally';

/** Ground covered between `fromMs` and now. After a tunnel that reaches back a long way. */
export interface Leg {
  fromMs: number;
  distanceM: number;
  movingMs: number;
}

interface Segment {
  trigger: SegmentTrigger;
  startMs: number;
  startTimerMs: number;
  tally: Tally;
}

/** Keeps the ride's clocks and tallies, and cuts it into segments that add up to it. */
export class Ledger {
  nowMs = 0;
  timerMs = 0;
  autoSegment: AutoSegment = { mode: 'off', value: 0 };
  readonly ride = new Tally();
  open: Segment = { trigger: 'start', startMs: 0, startTimerMs: 0, tally: new Tally() };
  private readonly segments = [this.open];

  get openIndex(): number {
    return this.segments.length - 1;
  }

  /** The ride time at which the open segment runs out of time, if the timer keeps running. */
  timeSplitDueMs(): number {
    if (this.autoSegment.mode !== 'time') return Infinity;
    const leftMs = this.open.startTimerMs + this.autoSegment.value * 1000 - this.timerMs;
    return this.nowMs + Math.max(0, leftMs);
  }

  /** `atMs` may lie in the past, as long as no pause lies between. */
  split(trigger: SegmentTrigger, atMs = this.nowMs): void {
    const startTimerMs = this.timerMs - (this.nowMs - atMs);
    this.open = { trigger, startMs: atMs, startTimerMs, tally: new Tally() };
    this.segments.push(this.open);
  }

  /** Shares a leg among the segments that it crosses, as if ridden at an even pace. */
  addLeg(leg: Leg, energyKcal: number): void {
    const durationMs = this.nowMs - leg.fromMs;
    credit(this.ride, leg, energyKcal, 1);

    let left = 1;
    for (let index = this.openIndex; this.segments[index]!.startMs > leg.fromMs; index--) {
      const earlier = this.segments[index - 1]!;
      const overlapMs = this.segments[index]!.startMs - Math.max(earlier.startMs, leg.fromMs);
      credit(earlier.tally, leg, energyKcal, overlapMs / durationMs);
      left = (this.nowMs - this.open.startMs) / durationMs;
    }

    while (this.autoSegment.mode === 'distance' && leg.distanceM > 0) {
      const share = Math.max(0, this.autoSegment.value - this.open.tally.distanceM) / leg.distanceM;
      if (share > left) break;
      credit(this.open.tally, leg, energyKcal, share);
      left -= share;
      this.split('distance', Math.round(this.nowMs - left * durationMs));
    }
    credit(this.open.tally, leg, energyKcal, left);
  }

  /** A ride that ends on the very moment of an automatic split has no segment after it. */
  dropEmptyEnd(): void {
    const { trigger, startTimerMs, tally } = this.open;
    const isAutomatic = trigger === 'time' || trigger === 'distance';
    if (!isAutomatic || startTimerMs < this.timerMs || tally.distanceM > 0) return;
    this.segments.pop();
    this.open = this.segments[this.openIndex]!;
  }

  rideTotals(): Totals {
    return this.ride.totals(this.nowMs, this.timerMs);
  }

  segmentTotals(index: number): SegmentTotals {
    const { trigger, startMs, startTimerMs, tally } = this.segments[index]!;
    const next = this.segments[index + 1];
    const endMs = next?.startMs ?? this.nowMs;
    const totals = tally.totals(
      endMs - startMs,
      (next?.startTimerMs ?? this.timerMs) - startTimerMs,
    );
    return Object.assign(totals, { index, trigger, startMs, endMs });
  }
}

function credit(tally: Tally, leg: Leg, energyKcal: number, share: number): void {
  tally.distanceM += leg.distanceM * share;
  tally.movingMs += leg.movingMs * share;
  tally.energyKcal += energyKcal * share;
}
