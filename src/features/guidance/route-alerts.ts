import type { Basics } from '../basics';
import type { Notice } from '../notices/notices';
import type { RoutesPlatform } from '../routes/platform';

export type RouteAlertDependencies = Pick<
  Basics,
  'store' | 'appActiveAtom' | 'notices' | 'vibrate'
> &
  Pick<RoutesPlatform, 'showRouteNotification'>;

interface RouteAlert extends Notice {
  tone: 'warning' | 'success';
}

const RIDE_SCREEN_PATHNAME = '/';

export const OFF_ROUTE_ALERT: RouteAlert = {
  tone: 'warning',
  title: 'Off route',
  detail: 'Turn back, or find the route on the map.',
  hiddenOnPathname: RIDE_SCREEN_PATHNAME,
};

export const BACK_ON_ROUTE_ALERT: RouteAlert = { tone: 'success', title: 'Back on route' };

/** A background app can neither draw nor play haptics, so it posts a system notification. */
export function showRouteAlert(dependencies: RouteAlertDependencies, alert: RouteAlert): void {
  const { store, appActiveAtom, notices, vibrate, showRouteNotification } = dependencies;
  if (store.get(appActiveAtom)) {
    vibrate(alert.tone);
    notices.show(alert);
  } else {
    // Rejects when the notification permission is denied, which Settings already shows.
    showRouteNotification({ title: alert.title, body: alert.detail }).catch(() => undefined);
  }
}
