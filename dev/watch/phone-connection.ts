import type { Clock } from '@/core/clock';
import { CLOCK_CHANGE_THRESHOLD_MS, type PhoneMessage } from '@/core/watch/protocol';

const RETRY_INTERVAL_MS = 5000;
const RESPONSE_TIMEOUT_MS = 12_000;
const UNREACHABLE_TIMEOUT_MS = 3000;

/** Mirrors targets/watch/Core/PhoneConnection.swift. */
export class PhoneConnection {
  isReachable = false;
  isSyncRequested = false;
  readonly seqs = { setup: 0, status: 0, values: 0 };
  private isAwaitingStatus = true;
  private lastStatusMs = 0;
  private lastReceivedMs: number;
  private sentAtMs: number;

  constructor(private readonly clock: Clock) {
    this.lastReceivedMs = this.sentAtMs = clock.nowMs();
  }

  isDisconnected(): boolean {
    const timeoutMs = this.isReachable ? RESPONSE_TIMEOUT_MS : UNREACHABLE_TIMEOUT_MS;
    return this.clock.nowMs() - this.lastReceivedMs >= timeoutMs;
  }

  getStatusAgeMs(): number {
    return this.clock.nowMs() - this.lastStatusMs;
  }

  acceptMessage({ type, seq }: PhoneMessage): boolean {
    const seqLag = this.seqs[type] - seq;
    if (seqLag >= 0 && seqLag < CLOCK_CHANGE_THRESHOLD_MS) return false;
    this.seqs[type] = seq;
    if (type !== 'setup') this.lastReceivedMs = this.clock.nowMs();
    if (type === 'status') {
      this.lastStatusMs = this.clock.nowMs();
      this.isAwaitingStatus = false;
    }
    return true;
  }

  beginSyncIfDue(hasPendingData: boolean): boolean {
    const nowMs = this.clock.nowMs();
    const isRepeatDue =
      (hasPendingData || this.isAwaitingStatus) && nowMs - this.sentAtMs >= RETRY_INTERVAL_MS;
    if (!this.isReachable || !(this.isSyncRequested || isRepeatDue)) return false;
    this.isSyncRequested = false;
    this.isAwaitingStatus = true;
    this.sentAtMs = nowMs;
    return true;
  }
}
