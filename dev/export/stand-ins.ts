import type { ExportPlatform } from '@/features/export/platform';
import type { World } from '../world';

export function createExportStandIns(_: World) {
  const platform: ExportPlatform = {};
  return { platform };
}
