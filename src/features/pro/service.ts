import { atom } from 'jotai/vanilla';
import type { Basics } from '../basics';
import type { ProPlatform } from './platform';

export type ProFeature = 'strava' | 'routes' | 'autoSegments' | 'export';

const lockedAtom = atom(false);

export async function createProService(_: Basics & ProPlatform) {
  return {
    unlockedAtom: (_feature: ProFeature) => lockedAtom,
    /** The `pro_feature` gate: true at once for Pro, else the outcome of the paywall. */
    gate: async (_feature: ProFeature) => false,
  };
}
