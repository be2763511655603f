import { atom } from 'jotai/vanilla';
import type { PlannedRoute } from '@/core/route/route';
import type { Basics } from '../basics';
import type { RoutesPlatform } from './platform';

export async function createRoutesService(_: Basics & RoutesPlatform) {
  return { activeRouteAtom: atom<PlannedRoute | null>(null) };
}
