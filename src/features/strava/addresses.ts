export const STRAVA_SITE_URL = 'https://www.strava.com';

/** Follows the app's scheme. Strava takes `localhost` whatever callback domain is registered. */
export const REDIRECT_ADDRESS = '://localhost/strava';

export function activityUrl(activityId: string): string {
  return `${STRAVA_SITE_URL}/activities/${activityId}`;
}
