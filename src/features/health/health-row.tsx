import type { Ride } from '@/core/ride/ride';

export function HealthRow(_: { ride: Ride }) {
  return null;
}
