import type { Basics } from '../basics';
import { unbuilt } from '../unbuilt';
import type { ExportPlatform, SharedFile } from './platform';

export async function createExportService(_: Basics & ExportPlatform) {
  return { shareFile: async (_file: SharedFile): Promise<void> => unbuilt() };
}
