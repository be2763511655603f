import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportPlatform } from '@/features/export/platform';
import { createShareSheet } from './share-sheet';

export function nativeExportPlatform(): ExportPlatform {
  const directory = new Directory(Paths.cache, 'outgoing');
  return {
    shareSheet: createShareSheet({
      directory,
      getFile: (name) => new File(directory, name),
      shareAsync,
    }),
  };
}
