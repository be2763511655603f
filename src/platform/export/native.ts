import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ExportPlatform } from '@/features/export/platform';
import { createShareSheet } from './share-sheet';

export function nativeExportPlatform(): ExportPlatform {
  const folder = new Directory(Paths.cache, 'outgoing');
  return {
    shareSheet: createShareSheet({
      folder,
      fileInFolder: (name) => new File(folder, name),
      shareAsync,
      readsAfterClosing: Platform.OS === 'android',
    }),
  };
}
