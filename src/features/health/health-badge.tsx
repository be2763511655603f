import type { Ride } from '@/core/ride/ride';

export function HealthBadge(_: { ride: Ride }) {
  return null;
}
