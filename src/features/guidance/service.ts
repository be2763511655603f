import { atom } from 'jotai/vanilla';
import type { Guidance } from '@/core/route/route';
import type { Basics } from '../basics';

export async function createGuidanceService(_: Basics) {
  return { guidanceAtom: atom<Guidance | null>(null), hasClimbsAtom: atom(false) };
}
