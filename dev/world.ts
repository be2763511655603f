import type { Clock } from '@/core/clock';
import { createKnob, rememberedKnob, type Knob, type Memory } from './memory';

/** What all stand-ins share. Like them it is made anew at each launch, from the same memory. */
export interface World {
  /** The true time. The app's wall clock is this, moved by `clockShiftMs`. */
  clock: Clock;
  clockShiftMs: Knob<number>;
  remember<T>(key: string, initial: T): Knob<T>;
  /** False while the phone is locked. */
  appActive: Knob<boolean>;
  online: Knob<boolean>;
  /** The real `fetch`, failing as a phone's does while offline. */
  fetch: typeof fetch;
}

export function createWorld(clock: Clock, memory: Memory, send: typeof fetch = fetch): World {
  const remember: World['remember'] = (key, initial) => rememberedKnob(memory, key, initial);
  const online = remember('online', true);
  return {
    clock,
    clockShiftMs: remember('clockShiftMs', 0),
    remember,
    appActive: createKnob(true),
    online,
    fetch: (...request) =>
      online.get() ? send(...request) : Promise.reject(new TypeError('Network request failed')),
  };
}
