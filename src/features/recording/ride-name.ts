import type { RideIdentity } from './recorder';

export function defaultRideName({ startedAt, utcOffsetMin }: RideIdentity): string {
  const localHour = new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).getUTCHours();
  if (localHour < 4 || localHour >= 21) return 'Night ride';
  if (localHour < 12) return 'Morning ride';
  return localHour < 17 ? 'Afternoon ride' : 'Evening ride';
}
