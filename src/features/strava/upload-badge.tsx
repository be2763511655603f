import type { Ride } from '@/core/ride/ride';

export function UploadBadge(_: { ride: Ride }) {
  return null;
}
