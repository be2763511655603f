import { atom, type Atom } from 'jotai/vanilla';
import type { Basics } from '../basics';

/** `limited` is approximate location, or Health with some of its types turned off. */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface PermissionSource {
  check(): Promise<PermissionStatus>;
  /** Shows the system's prompt, if the system still will. */
  request(): Promise<PermissionStatus>;
}

export interface Permission {
  statusAtom: Atom<PermissionStatus>;
  request(): Promise<void>;
}

export async function trackPermission(
  { store, appActiveAtom }: Pick<Basics, 'store' | 'appActiveAtom'>,
  source: PermissionSource,
): Promise<Permission> {
  const statusAtom = atom<PermissionStatus>('undetermined');
  const report = (status: PermissionStatus) => store.set(statusAtom, status);
  // A check that fails leaves the last status, and must not stop the app from opening.
  const refresh = () => source.check().then(report, () => undefined);

  await refresh();
  // The rider may be coming back from the system's settings.
  store.sub(appActiveAtom, () => {
    if (store.get(appActiveAtom)) void refresh();
  });
  return { statusAtom, request: () => source.request().then(report) };
}
