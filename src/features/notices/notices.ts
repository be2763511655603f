import { atom, type Atom, type Store } from 'jotai/vanilla';
import { messageOf } from '@/core/errors';
import type { Measure } from '@/core/units';

export interface Notice {
  tone: 'info' | 'success' | 'warning' | 'danger';
  title: string;
  detail?: string;
  figures?: (Measure & { label: string })[];
  /** The screen that shows the same state itself, so needs no card. */
  hiddenOnPathname?: string;
}

/** A brief card over whatever screen is showing. */
export interface Notices {
  currentAtom: Atom<Notice | null>;
  show(notice: Notice): void;
  /** For `.catch`: shows the error's cause under `title`. */
  failure(title: string): (error: unknown) => void;
  dismiss(): void;
}

export function createNotices(store: Store, appActiveAtom: Atom<boolean>): Notices {
  const pendingAtom = atom<Notice | null>(null);

  // Only a failure is still relevant when the app returns from the background.
  const isRelevant = (notice: Notice) => store.get(appActiveAtom) || notice.tone === 'danger';

  function show(notice: Notice) {
    if (isRelevant(notice)) store.set(pendingAtom, notice);
  }

  store.sub(appActiveAtom, () => {
    const notice = store.get(pendingAtom);
    if (notice && !isRelevant(notice)) store.set(pendingAtom, null);
  });

  return {
    currentAtom: atom((get) => (get(appActiveAtom) ? get(pendingAtom) : null)),
    show,
    failure: (title) => (error) => show({ tone: 'danger', title, detail: messageOf(error) }),
    dismiss: () => store.set(pendingAtom, null),
  };
}
