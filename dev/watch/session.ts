import mitt from 'mitt';
import { utf8 } from '@/core/bytes';
import type { InboxFile, WatchLibraries } from '@/platform/watch/watch-link';
import { createKnob } from '../memory';
import type { World } from '../world';

/** The phone's end of WatchConnectivity. A stand-in watch or a test drives the other end. */
export function createSession(world: World) {
  const paired = world.remember('watch.paired', false);
  const reachable = createKnob(false);
  /** The application context, until it is delivered. */
  const context = world.remember<string | null>('watch.context', null);
  const toWatch = mitt<{ message: string; open: void }>();
  const events = mitt<Record<string, unknown>>();
  const inbox = new Map<string, Uint8Array<ArrayBuffer>>();

  paired.subscribe((value) => events.emit('installed', value));
  reachable.subscribe((value) => events.emit('reachability', value));

  const inboxFile = ([name, bytes]: [string, Uint8Array<ArrayBuffer>]): InboxFile => ({
    delete: () => void inbox.delete(name),
    open() {
      let offset = 0;
      return {
        readBytes: (length) => bytes.slice(offset, (offset += length)),
        close: () => undefined,
      };
    },
  });

  const libraries: WatchLibraries = {
    connectivity: {
      getIsWatchAppInstalled: async () => paired.get(),
      getReachability: async () => reachable.get(),
      sendMessage({ json }, _onReply, onError) {
        if (reachable.get()) toWatch.emit('message', json as string);
        else onError?.(new Error('WatchConnectivity session on paired device is not reachable.'));
      },
      updateApplicationContext({ json }) {
        if (paired.get()) context.set(json as string);
      },
      watchEvents: {
        on(event: string, listener: (payload: never, reply: null) => void) {
          const handler = (payload: unknown) => listener(payload as never, null);
          events.on(event, handler);
          return () => events.off(event, handler);
        },
      },
    },
    listReceivedFiles: () => [...inbox].map(inboxFile),
    async startCyclingOnWatch() {
      toWatch.emit('open');
      return true;
    },
  };

  return {
    libraries,
    paired,
    reachable,
    context,
    toWatch,
    deliverMessage: (json: string) => events.emit('message', { json }),
    deliverFile(name: string, text: string) {
      // The library fails to copy a file whose name already exists in its inbox directory.
      if (inbox.has(name)) return;
      inbox.set(name, Uint8Array.from(utf8(text)));
      events.emit('file-received', [{ url: `file:///documents/FilesReceived/${name}` }]);
    },
  };
}
