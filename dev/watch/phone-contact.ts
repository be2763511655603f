import type { Clock } from '@/core/clock';
import { CLOCK_CHANGE_MS, type PhoneMessage } from '@/core/watch/protocol';

const REPEAT_MS = 5000;
const SILENT_AFTER_MS = 12_000;
const UNREACHABLE_AFTER_MS = 3000;

/** As targets/watch/Core/PhoneContact.swift. */
export class PhoneContact {
  isReachable = false;
  hasNews = false;
  readonly seqs = { setup: 0, status: 0, values: 0 };
  private awaitsStatus = true;
  private heardAtMs: number;
  private sentAtMs: number;

  constructor(private readonly clock: Clock) {
    this.heardAtMs = this.sentAtMs = clock.nowMs();
  }

  isLost(): boolean {
    const patienceMs = this.isReachable ? SILENT_AFTER_MS : UNREACHABLE_AFTER_MS;
    return this.clock.nowMs() - this.heardAtMs >= patienceMs;
  }

  accept({ type, seq }: PhoneMessage): boolean {
    const behind = this.seqs[type] - seq;
    if (behind >= 0 && behind < CLOCK_CHANGE_MS) return false;
    this.seqs[type] = seq;
    if (type !== 'setup') this.heardAtMs = this.clock.nowMs();
    if (type === 'status') this.awaitsStatus = false;
    return true;
  }

  takeTurn(hasBusiness: boolean): boolean {
    const nowMs = this.clock.nowMs();
    const isRepeatDue = (hasBusiness || this.awaitsStatus) && nowMs - this.sentAtMs >= REPEAT_MS;
    if (!this.isReachable || !(this.hasNews || isRepeatDue)) return false;
    this.hasNews = false;
    this.awaitsStatus = true;
    this.sentAtMs = nowMs;
    return true;
  }
}
