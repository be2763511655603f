import type { Ride } from '@/core/ride/ride';

export function ExportRows(_: { ride: Ride }) {
  return null;
}
