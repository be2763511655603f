/** A copy of the journal file of a finished ride. The watch keeps the original. */
export interface ReceivedLog {
  readChunks(): Iterable<string>;
  remove(): void;
}

export interface WatchLink {
  /** Reports whether a watch with the app is paired: before it resolves, then at each change. */
  trackPaired(listener: (paired: boolean) => void): Promise<void>;
  trackReachable(listener: (reachable: boolean) => void): Promise<void>;
  onMessage(listener: (json: string) => void): void;
  onLogReceived(listener: () => void): void;
  /** Delivered immediately or dropped. */
  send(json: string): void;
  /** Delivered when the watch app next runs. A later call replaces the value. */
  updateContext(json: string): void;
  listReceivedLogs(): ReceivedLog[];
  openWatchApp(): void;
}

export interface WatchPlatform {
  /** Null on Android. */
  watchLink: WatchLink | null;
}
