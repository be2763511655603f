import type { Directory, File } from 'expo-file-system';
import type { shareAsync } from 'expo-sharing';
import type { ShareSheet } from '@/features/export/platform';

export interface SharingLibraries {
  /** In the cache, and used for nothing else. */
  folder: Pick<Directory, 'exists' | 'create' | 'delete'>;
  fileInFolder(name: string): Pick<File, 'uri' | 'create' | 'write'>;
  shareAsync: typeof shareAsync;
  /** Android's sheet closes before the chosen app has read the file, so there it must stay. */
  readsAfterClosing: boolean;
}

export function createShareSheet(libraries: SharingLibraries): ShareSheet {
  const { folder } = libraries;

  async function deleteFiles() {
    if (folder.exists) folder.delete();
  }

  return {
    deleteFiles,
    async offer({ name, mimeType, pieces }) {
      await deleteFiles();
      let stillNeeded = false;
      try {
        folder.create();
        const file = libraries.fileInFolder(name);
        file.create();
        for await (const piece of pieces) file.write(piece, { append: true });
        await libraries.shareAsync(file.uri, { mimeType, dialogTitle: name });
        stillNeeded = libraries.readsAfterClosing;
      } finally {
        if (!stillNeeded) await deleteFiles();
      }
    },
  };
}
