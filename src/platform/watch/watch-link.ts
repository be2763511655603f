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
  /** From the folder that the library copies them into. Its own queue is lost in a kill. */
  receivedFiles(): InboxFile[];
  startCyclingOnWatch(): Promise<boolean>;
}

const PIECE_BYTES = 32_768;
// The protocol repeats what is lost, and a watch that is off or at home is no fault.
const ignore = () => undefined;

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
    send: (json) => connectivity.sendMessage({ json }, ignore, ignore),
    post: (json) => connectivity.updateApplicationContext({ json }),
    receivedLogs: () => libraries.receivedFiles().map(receivedLog),
    openWatchApp: () => void libraries.startCyclingOnWatch().catch(ignore),
  };
}

function receivedLog(file: InboxFile): ReceivedLog {
  return {
    *pieces() {
      const handle = file.open();
      const decoder = new TextDecoder();
      try {
        let bytes: Uint8Array;
        while ((bytes = handle.readBytes(PIECE_BYTES)).length > 0) yield decoder.decode(bytes);
      } finally {
        handle.close();
      }
    },
    remove: () => file.delete(),
  };
}
