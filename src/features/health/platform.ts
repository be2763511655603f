export type HealthPlatform = object;
