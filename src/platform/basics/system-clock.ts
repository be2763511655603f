import { requireNativeModule } from 'expo';
import type { Clock } from '@/core/clock';
import { createBreathe } from './time-slicing';

// React Native's `performance.now()` stops while the CPU is suspended.
const continuousClock = requireNativeModule<{ getElapsedMs(): number }>('ContinuousClock');

const baseClock: Omit<Clock, 'breathe'> = {
  nowMs: () => Date.now(),
  steadyMs: () => continuousClock.getElapsedMs(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

export const systemClock: Clock = { ...baseClock, breathe: createBreathe(baseClock) };
