import { joinBytes, utf8 } from '@/core/bytes';
import type { ExportPlatform } from '@/features/export/platform';
import { createShareSheet, type SharingLibraries } from '@/platform/export/share-sheet';
import { createKnob } from '../memory';
import type { World } from '../world';

export interface ReceivedFile {
  name: string;
  mimeType: string | undefined;
  bytes: Uint8Array<ArrayBuffer>;
}

const FOLDER_URI = 'file:///cache/outgoing/';

export function createExportStandIns(world: World) {
  /** The names in the cache folder, or null while there is no folder. */
  const cachedFiles = world.remember<string[] | null>('cachedFiles', null);
  /** What the rider last sent through the share sheet. */
  const lastShared = createKnob<ReceivedFile | null>(null);
  const readsAfterClosing = createKnob(false);
  const cacheFull = createKnob(false);
  const contents = new Map<string, Uint8Array[]>();

  const libraries: SharingLibraries = {
    folder: {
      get exists() {
        return cachedFiles.get() !== null;
      },
      create() {
        if (this.exists) throw new Error('The folder already exists.');
        cachedFiles.set([]);
      },
      delete() {
        if (!this.exists) throw new Error('The folder does not exist.');
        cachedFiles.set(null);
        contents.clear();
      },
    },
    fileInFolder: (name) => ({
      uri: FOLDER_URI + encodeURIComponent(name),
      create() {
        const names = cachedFiles.get();
        if (!names || name.includes('/')) throw new Error('The folder does not exist.');
        cachedFiles.set([...names, name]);
        contents.set(name, []);
      },
      write(content, options) {
        if (cacheFull.get()) throw new Error('No space left on device');
        if (!options?.append) contents.set(name, []);
        contents.get(name)!.push(typeof content === 'string' ? utf8(content) : content);
      },
    }),
    async shareAsync(uri, options) {
      const name = decodeURIComponent(uri.slice(FOLDER_URI.length));
      const pieces = contents.get(name);
      if (!pieces) throw new Error("You don't have access to the provided file");
      lastShared.set({ name, mimeType: options?.mimeType, bytes: joinBytes(pieces) });
    },
    get readsAfterClosing() {
      return readsAfterClosing.get();
    },
  };

  const platform: ExportPlatform = { shareSheet: createShareSheet(libraries) };
  return { platform, lastShared, cachedFiles, readsAfterClosing, cacheFull };
}
