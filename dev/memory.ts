import type { Cancel } from '@/core/clock';

/** A piece of a stand-in's state that the workbench shows and a test sets. */
export interface Knob<T> {
  get(): T;
  set(value: T): void;
  subscribe(listener: (value: T) => void): Cancel;
}

export function createKnob<T>(initial: T): Knob<T> {
  let current = initial;
  const listeners = new Set<(value: T) => void>();
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      current = value;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Memory = Pick<Storage, 'getItem' | 'setItem'>;

/** A knob that outlives the app's process, as permissions and the keychain do. It holds JSON. */
export function rememberedKnob<T>(memory: Memory, key: string, initial: T): Knob<T> {
  const json = memory.getItem(key);
  const knob = createKnob<T>(json === null ? initial : JSON.parse(json));
  knob.subscribe((value) => memory.setItem(key, JSON.stringify(value)));
  return knob;
}
