import type { Ride } from '@/core/ride/ride';

export function UploadRow(_: { ride: Ride }) {
  return null;
}
