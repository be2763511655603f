import type { ExportPlatform } from '@/features/export/platform';

export function nativeExportPlatform(): ExportPlatform {
  return {} as ExportPlatform;
}
