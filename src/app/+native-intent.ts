import { REDIRECT_ADDRESS } from '@/features/strava/addresses';

/** On Android the return from Strava's sign-in also arrives as a link, which is not a screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(REDIRECT_ADDRESS) ? null : path;
}
