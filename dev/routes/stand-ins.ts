import { createFilePicker } from '@/platform/routes/file-picker';
import { createRouteNotifier } from '@/platform/routes/route-notifier';
import { createKnob } from '../memory';
import type { World } from '../world';

export function createRoutesStandIns(_: World) {
  /** The picker's next answer, in place of its dialog. */
  const nextFile = createKnob<File | null>(null);
  /** The workbench puts the browser's file dialog here. */
  const dialog = createKnob<() => Promise<File | null>>(async () => null);
  /** The picker's copies in the app's cache, by address. */
  const cache = new Map<string, File>();

  const pickRouteFile = createFilePicker({
    async getDocumentAsync() {
      const file = nextFile.get() ?? (await dialog.get()());
      nextFile.set(null);
      if (!file) return { canceled: true, assets: null };
      const uri = `file:///cache/DocumentPicker/${crypto.randomUUID()}`;
      cache.set(uri, file);
      return {
        canceled: false,
        assets: [{ uri, name: file.name, lastModified: file.lastModified }],
      };
    },
    File: class {
      constructor(private readonly uri: string) {}
      get exists() {
        return cache.has(this.uri);
      }
      get size() {
        return cache.get(this.uri)?.size ?? 0;
      }
      async bytes() {
        const file = cache.get(this.uri);
        if (!file) throw new Error('File does not exist');
        return new Uint8Array(await file.arrayBuffer());
      }
      delete() {
        if (!cache.delete(this.uri)) throw new Error('File does not exist');
      }
    },
  });

  const notificationTitles = createKnob<string[]>([]);
  const showRouteNotification = createRouteNotifier(
    {
      async scheduleNotificationAsync({ identifier = crypto.randomUUID(), content }) {
        notificationTitles.set([...notificationTitles.get(), content.title ?? '']);
        return identifier;
      },
      setNotificationChannelAsync: async () => null,
    },
    'ios',
  );

  const platform = { pickRouteFile, showRouteNotification };
  return { platform, nextFile, dialog, cache, notificationTitles };
}
