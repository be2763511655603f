import { useAtomValue } from 'jotai';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import type { Permission, PermissionStatus } from './permission';

/** `change` shows the system's prompt the first time. After that only its settings can help. */
export function usePermission(permission: Permission): {
  status: PermissionStatus;
  change(): void;
} {
  const { openSystemSettings } = useServices();
  const status = useAtomValue(permission.statusAtom);
  const { run } = useAction(
    'Could not change the permission',
    status === 'undetermined' ? permission.request : openSystemSettings,
  );
  return { status, change: run };
}
