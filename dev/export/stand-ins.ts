import { joinBytes } from '@/core/bytes';
import type { ExportPlatform } from '@/features/export/platform';
import { createShareSheet, type SharingLibraries } from '@/platform/export/share-sheet';
import { createKnob } from '../memory';
import type { World } from '../world';

export interface ReceivedFile {
  name: string;
  mimeType: string | undefined;
  bytes: Uint8Array<ArrayBuffer>;
}

const DIRECTORY_URI = 'file:///cache/outgoing/';

export function createExportStandIns(world: World) {
  /** The names in the cache directory, or null while there is no directory. */
  const cachedFiles = world.remember<string[] | null>('cachedFiles', null);
  /** What the rider last sent through the share sheet. */
  const lastShared = createKnob<ReceivedFile | null>(null);
  const cacheFull = createKnob(false);
  const contents = new Map<string, Uint8Array[]>();

  const libraries: SharingLibraries = {
    directory: {
      get exists() {
        return cachedFiles.get() !== null;
      },
      create() {
        if (this.exists) throw new Error('The directory already exists.');
        cachedFiles.set([]);
      },
      delete() {
        if (!this.exists) throw new Error('The directory does not exist.');
        cachedFiles.set(null);
        contents.clear();
      },
    },
    getFile: (name) => ({
      uri: DIRECTORY_URI + encodeURIComponent(name),
      create() {
        const names = cachedFiles.get();
        if (!names || name.includes('/')) throw new Error('The directory does not exist.');
        cachedFiles.set([...names, name]);
        contents.set(name, []);
      },
      open: () => ({
        writeBytes(bytes) {
          if (cacheFull.get()) throw new Error('No space left on device');
          contents.get(name)!.push(bytes);
        },
        close: () => undefined,
      }),
    }),
    async shareAsync(uri, options) {
      const name = decodeURIComponent(uri.slice(DIRECTORY_URI.length));
      const pieces = contents.get(name);
      if (!pieces) throw new Error("You don't have access to the provided file");
      lastShared.set({ name, mimeType: options?.mimeType, bytes: joinBytes(pieces) });
    },
  };

  const platform: ExportPlatform = { shareSheet: createShareSheet(libraries) };
  return { platform, lastShared, cachedFiles, cacheFull };
}
