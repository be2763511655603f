export type ProPlatform = object;
