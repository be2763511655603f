import type { Atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';

/** Changes only when a message made from it would, so the radio sends nothing twice. */
export function changesOnly<T>(source: Atom<T>): Atom<T> {
  return selectAtom(
    source,
    (value) => value,
    (a, b) => JSON.stringify(a) === JSON.stringify(b),
  );
}
