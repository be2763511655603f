import { useStore, type Atom } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

/** Follows an atom while in view. Out of view it has no subscription, so it causes no render. */
export function useAtomInView<Value>(atom: Atom<Value>, inView: boolean): Value {
  const store = useStore();
  const subscribe = useCallback(
    (onChange: () => void) => (inView ? store.sub(atom, onChange) : () => undefined),
    [store, atom, inView],
  );
  return useSyncExternalStore(subscribe, () => store.get(atom));
}
