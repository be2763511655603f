import { atom } from 'jotai/vanilla';
import type { PermissionStatus } from '../permissions/permission';
import type { ActivityRings } from '@/core/activity-rings';
import type { Basics } from '../basics';
import type { HealthPlatform } from './platform';

export async function createHealthService(_: Basics & HealthPlatform) {
  return {
    available: true,
    permission: {
      statusAtom: atom<PermissionStatus>('undetermined'),
      request: async (): Promise<void> => undefined,
    },
    ringsAtom: atom<ActivityRings | null>(null),
  };
}
