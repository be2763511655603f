import { useStore } from 'jotai';
import type { Atom } from 'jotai/vanilla';
import { useCallback, useSyncExternalStore } from 'react';

/** An atom's value, whose changes cause a render only while `watching`. */
export function useAtomWhile<Value>(watching: boolean, source: Atom<Value>): Value {
  const store = useStore();
  const subscribe = useCallback(
    (onChange: () => void) => (watching ? store.sub(source, onChange) : () => undefined),
    [store, source, watching],
  );
  return useSyncExternalStore(subscribe, () => store.get(source));
}
