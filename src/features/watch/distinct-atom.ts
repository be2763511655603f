import type { Atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

/** Derives an atom that notifies only when the JSON form of `source` changes. */
export function createDistinctAtom<T>(source: Atom<T>): Atom<T> {
  return selectAtom(
    source,
    (value) => value,
    (a, b) => JSON.stringify(a) === JSON.stringify(b),
  );
}
