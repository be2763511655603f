import type { PermissionSource } from '../permissions/permission';

export interface RecordingPlatform {
  permissionSources: Record<'location' | 'motion' | 'notifications', PermissionSource>;
}
