export type VoicePlatform = object;
