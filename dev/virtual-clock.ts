import type { Clock } from '@/core/clock';

export interface VirtualClock extends Clock {
  /** Moves time on, firing each timer at its own moment and letting its work settle. */
  advance(durationMs: number): Promise<void>;
  pendingTimers(): number;
  /** What a kill does to a process's timers. */
  dropTimers(): void;
}

interface Timer {
  dueMs: number;
  run(): void;
}

/** `settle` resolves in a later task of the real event loop. */
export function createVirtualClock(startMs: number, settle: () => Promise<void>): VirtualClock {
  let nowMs = startMs;
  const timers = new Set<Timer>();

  function takeDue(byMs: number): Timer | undefined {
    let first: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs <= byMs && (!first || timer.dueMs < first.dueMs)) first = timer;
    }
    if (first) timers.delete(first);
    return first;
  }

  return {
    nowMs: () => Math.floor(nowMs),
    steadyMs: () => nowMs - startMs,
    breathe: settle,
    after(delayMs, run) {
      const timer = { dueMs: nowMs + Math.max(0, delayMs), run };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(durationMs) {
      const endMs = nowMs + durationMs;
      await settle();
      for (let timer = takeDue(endMs); timer; timer = takeDue(endMs)) {
        nowMs = Math.max(nowMs, timer.dueMs);
        timer.run();
        await settle();
      }
      nowMs = Math.max(nowMs, endMs);
    },
    pendingTimers: () => timers.size,
    dropTimers: () => timers.clear(),
  };
}
