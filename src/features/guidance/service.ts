import { atom } from 'jotai/vanilla';
import mitt from 'mitt';
import type { Climb, Guidance } from '@/core/route/route';
import type { Basics } from '../basics';

export type GuidanceService = Awaited<ReturnType<typeof createGuidanceService>>;

export async function createGuidanceService(_: Basics) {
  return {
    guidanceAtom: atom<Guidance | null>(null),
    hasClimbsAtom: atom(false),
    events: mitt<{ offRoute: void; backOnRoute: void; climbStarted: Climb }>(),
  };
}
