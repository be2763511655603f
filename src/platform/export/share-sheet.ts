import type { Directory, File, FileHandle } from 'expo-file-system';
import type { shareAsync } from 'expo-sharing';
import type { OutgoingFile, ShareSheet } from '@/features/export/platform';

type WritableFile = Pick<File, 'uri' | 'create'> & {
  open(): Pick<FileHandle, 'writeBytes' | 'close'>;
};

export interface SharingLibraries {
  /** In the cache, and used for nothing else. */
  directory: Pick<Directory, 'exists' | 'create' | 'delete'>;
  /** The file called `name` in `directory`. */
  getFile(name: string): WritableFile;
  shareAsync: typeof shareAsync;
}

export function createShareSheet({ directory, getFile, shareAsync }: SharingLibraries): ShareSheet {
  async function deleteFiles() {
    if (directory.exists) directory.delete();
  }

  return {
    deleteFiles,
    async offer({ name, mimeType, pieces }) {
      await deleteFiles();
      try {
        directory.create();
        const file = getFile(name);
        await writeFile(file, pieces);
        // The file must outlive this call. On Android the receiving app reads it later, and on iOS
        // the call also resolves when the rider cancels one destination to choose another.
        await shareAsync(file.uri, { mimeType, dialogTitle: name });
      } catch (error) {
        await deleteFiles();
        throw error;
      }
    },
  };
}

// On a full disk, iOS's `File.write` with `append` raises an Objective-C exception that nothing
// catches. A handle throws a JavaScript error.
async function writeFile(file: WritableFile, chunks: OutgoingFile['pieces']) {
  file.create();
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
}
