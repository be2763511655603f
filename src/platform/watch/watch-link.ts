import type { File, FileHandle } from 'expo-file-system';
import type * as Connectivity from 'react-native-watch-connectivity';
import type { ReceivedLog, WatchLink } from '@/features/watch/platform';

export interface InboxFile extends Pick<File, 'delete'> {
  open(): Pick<FileHandle, 'readBytes' | 'close'>;
}

export interface WatchLibraries {
  connectivity: Pick<
    typeof Connectivity,
    'getIsWatchAppInstalled' | 'getReachability' | 'sendMessage' | 'updateApplicationContext'
  > & { watchEvents: Pick<typeof Connectivity.watchEvents, 'on'> };
  /** Lists the library's inbox directory. Its in-memory queue does not survive a kill. */
  listReceivedFiles(): InboxFile[];
  startCyclingOnWatch(): Promise<boolean>;
}

const CHUNK_BYTES = 32_768;
// The protocol retries lost messages, and an unreachable watch is not an error.
const noop = () => undefined;

/** Payloads are property lists, which have no null, so each wraps one string of JSON. */
export function createWatchLink(libraries: WatchLibraries): WatchLink {
  const { connectivity } = libraries;
  const { watchEvents } = connectivity;
  return {
    async trackPaired(listener) {
      watchEvents.on('installed', listener);
      listener(await connectivity.getIsWatchAppInstalled());
    },
    async trackReachable(listener) {
      watchEvents.on('reachability', listener);
      listener(await connectivity.getReachability());
    },
    onMessage(listener) {
      watchEvents.on('message', ({ json }) => {
        if (typeof json === 'string') listener(json);
      });
    },
    onLogReceived(listener) {
      watchEvents.on('file-received', listener);
    },
    send: (json) => connectivity.sendMessage({ json }, noop, noop),
    updateContext: (json) => connectivity.updateApplicationContext({ json }),
    listReceivedLogs: () => libraries.listReceivedFiles().map(toReceivedLog),
    openWatchApp: () => void libraries.startCyclingOnWatch().catch(noop),
  };
}

function toReceivedLog(file: InboxFile): ReceivedLog {
  return {
    *readChunks() {
      const handle = file.open();
      const decoder = new TextDecoder();
      try {
        let bytes: Uint8Array;
        while ((bytes = handle.readBytes(CHUNK_BYTES)).length > 0) yield decoder.decode(bytes);
      } finally {
        handle.close();
      }
    },
    remove: () => file.delete(),
  };
}
