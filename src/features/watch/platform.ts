/** The file of a ride that the watch recorded alone. It is a copy: the watch keeps its own. */
export interface ReceivedLog {
  pieces(): Iterable<string>;
  remove(): void;
}

export interface WatchLink {
  /** Reports whether a watch with the app is paired: before it resolves, then at each change. */
  trackPaired(listener: (paired: boolean) => void): Promise<void>;
  trackReachable(listener: (reachable: boolean) => void): Promise<void>;
  onMessage(listener: (json: string) => void): void;
  onLogReceived(listener: () => void): void;
  /** Arrives at once or not at all. */
  send(json: string): void;
  /** Arrives when the watch app next runs, unless a later one replaces it. */
  post(json: string): void;
  receivedLogs(): ReceivedLog[];
  openWatchApp(): void;
}

export interface WatchPlatform {
  /** Null on Android. */
  watchLink: WatchLink | null;
}
