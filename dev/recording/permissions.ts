import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '@/features/permissions/permission';
import type { World } from '../world';

export type PermissionStandIn = ReturnType<typeof createPermissionStandIn>;

/** One of the system's permissions. Its prompt shows once, and gets `answer`. */
export function createPermissionStandIn(world: World, name: string) {
  const status = world.remember<PermissionStatus>(`permission.${name}`, 'undetermined');
  const answer = world.remember<PermissionStatus>(`permission.${name}.answer`, 'granted');

  async function getPermissionsAsync(): Promise<PermissionResponse> {
    const reported = status.get() === 'limited' ? 'granted' : status.get();
    return {
      status: reported as PermissionResponse['status'],
      granted: reported === 'granted',
      canAskAgain: reported !== 'denied',
      expires: 'never',
    };
  }

  function requestPermissionsAsync() {
    if (status.get() === 'undetermined') status.set(answer.get());
    return getPermissionsAsync();
  }

  return { status, answer, calls: { getPermissionsAsync, requestPermissionsAsync } };
}
