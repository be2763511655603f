export type LockScreenPlatform = object;
