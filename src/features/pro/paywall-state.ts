import { atom, type Atom, type Store } from 'jotai/vanilla';
import type { ProFeature } from './pro-features';

export interface PaywallRequest {
  /** The feature that the rider tapped, if any. */
  feature?: ProFeature;
}

export function createPaywallState(store: Store) {
  const requestAtom = atom<PaywallRequest | null>(null);
  let onScreen = false;
  let answer: ((latest: boolean) => void) | undefined;

  function answerOnceGone() {
    if (!onScreen && store.get(requestAtom) === null) answer?.(true);
  }

  return {
    requestAtom: requestAtom as Atom<PaywallRequest | null>,
    /** Resolves once the paywall has left the screen, or with false if a later request took over. */
    open(request: PaywallRequest): Promise<boolean> {
      answer?.(false);
      return new Promise((resolve) => {
        answer = resolve;
        store.set(requestAtom, request);
      });
    },
    close() {
      store.set(requestAtom, null);
      answerOnceGone();
    },
    /** iOS drops a share sheet or file picker that opens while the paywall is still sliding away. */
    setOnScreen(value: boolean) {
      onScreen = value;
      answerOnceGone();
    },
  };
}
