export type WatchPlatform = object;
