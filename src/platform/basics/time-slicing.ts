import type { Clock } from '@/core/clock';

const TIME_BUDGET_MS = 12;

/**
 * Implements `Clock.breathe`. In React Native a zero timeout waits for the next frame, so one per
 * slice would limit a job to 60 slices a second. Slices therefore share a task up to a time budget.
 */
export function createBreathe(clock: Pick<Clock, 'steadyMs' | 'after'>): Clock['breathe'] {
  let resumedAtMs = -Infinity;
  return async () => {
    if (clock.steadyMs() - resumedAtMs < TIME_BUDGET_MS) return;
    await new Promise<void>((resolve) => clock.after(0, resolve));
    resumedAtMs = clock.steadyMs();
  };
}
