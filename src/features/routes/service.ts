import { atom, type Atom } from 'jotai/vanilla';
import { importRoute } from '@/core/route/import-route';
import type { ListedRoute, PlannedRoute } from '@/core/route/route';
import * as stored from '@/storage/routes';
import type { Basics } from '../basics';
import type { ProService } from '../pro/service';
import type { RoutesPlatform } from './platform';

export interface ImportProgress {
  fileName: string;
  percent: number;
}

export interface RoutesService {
  /** The route of the running ride, or of the next. Null without Pro. */
  activeRouteAtom: Atom<PlannedRoute | null>;
  importAtom: Atom<ImportProgress | null>;
  list(): Promise<ListedRoute[]>;
  get(routeId: string): Promise<PlannedRoute | null>;
  /** Null if the rider turns back at the paywall or the picker. */
  pickAndImport(): Promise<PlannedRoute | null>;
  setActive(routeId: string | null): Promise<void>;
  remove(routeId: string): Promise<void>;
  /** Names the running ride's route, which stays active to the finish even if Pro lapses. */
  holdForRide(routeId: string | null): void;
}

type Needs = Pick<Basics, 'store' | 'database' | 'clock' | 'newId' | 'notices'> &
  RoutesPlatform & { pro: Pick<ProService, 'gate' | 'unlockedAtom'> };

export async function createRoutesService(needs: Needs): Promise<RoutesService> {
  const { store, database, clock, pro, notices } = needs;
  // An unreadable route must not keep the recorder from starting.
  const chosen = await database
    .read(stored.readChosenRoute)
    .catch(notices.failure('Could not open the active route'));
  const chosenAtom = atom(chosen ?? null);
  const heldIdAtom = atom<string | null>(null);
  const importAtom = atom<ImportProgress | null>(null);

  function showProgress(fileName: string, share: number) {
    const percent = Math.floor(share * 100);
    if (store.get(importAtom)?.percent !== percent) store.set(importAtom, { fileName, percent });
  }

  return {
    activeRouteAtom: atom((get) => {
      const route = get(chosenAtom);
      return get(pro.unlockedAtom('routes')) || route?.id === get(heldIdAtom) ? route : null;
    }),
    importAtom,
    list: () => database.read(stored.listRoutes),
    get: (routeId) => database.read((db) => stored.readRoute(db, routeId)),

    async pickAndImport() {
      const file = (await pro.gate('routes')) && (await needs.pickRouteFile());
      if (!file) return null;
      try {
        showProgress(file.name, 0);
        const read = await importRoute(file, clock.breathe, (share) =>
          showProgress(file.name, share),
        );
        const importedAt = new Date(clock.nowMs()).toISOString();
        const route = { ...read, id: needs.newId(), importedAt };
        await clock.breathe();
        await database.write((db) => stored.insertRoute(db, route));
        return route;
      } finally {
        store.set(importAtom, null);
        file.release();
      }
    },

    async setActive(routeId) {
      if (routeId !== null && !(await pro.gate('routes'))) return;
      const route = await database.write(async (db) => {
        await stored.writeChosenRoute(db, routeId);
        return stored.readChosenRoute(db);
      });
      store.set(chosenAtom, route);
    },

    async remove(routeId) {
      await database.write((db) => stored.deleteRoute(db, routeId));
      if (store.get(chosenAtom)?.id === routeId) store.set(chosenAtom, null);
    },

    holdForRide: (routeId) => store.set(heldIdAtom, routeId),
  };
}
