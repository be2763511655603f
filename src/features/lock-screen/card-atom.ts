import { atom, type Atom } from 'jotai/vanilla';
import type { PagesService } from '../pages/service';
import type { Recorder } from '../recording/recorder';
import type { RideCard } from './platform';

export interface CardSources {
  recorder: Pick<Recorder, 'stateAtom' | 'isPausedAtom' | 'liveAtom'>;
  pages: Pick<PagesService, 'phoneAtom' | 'readingAtom'>;
}

const FIELD_COUNT = 3;

/** The current card. Null while a recovered ride's log is being replayed. */
export function createCardAtom({ recorder, pages }: CardSources): Atom<RideCard | null> {
  const hasTotalsAtom = atom((get) => get(recorder.liveAtom) !== null);

  return atom((get) => {
    if (!get(hasTotalsAtom)) return null;
    const slots = get(pages.phoneAtom).find(({ kind }) => kind === 'fields')?.slots ?? [];
    const fields = slots.slice(0, FIELD_COUNT).map((slot) => {
      const { label, text, unit } = get(pages.readingAtom(slot));
      return { label, text, unit };
    });
    return { paused: get(recorder.isPausedAtom), fields };
  });
}
