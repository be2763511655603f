import type { Basics } from '../basics';
import type { RecordingPlatform } from '../recording/platform';
import { trackPermission, type Permission } from './permission';

export type Permissions = Record<keyof RecordingPlatform['permissionSources'], Permission>;

export async function trackPermissions(deps: Basics & RecordingPlatform): Promise<Permissions> {
  const sources = deps.permissionSources;
  const [location, motion, notifications] = await Promise.all([
    trackPermission(deps, sources.location),
    trackPermission(deps, sources.motion),
    trackPermission(deps, sources.notifications),
  ]);
  return { location, motion, notifications };
}
