export type SensorsPlatform = object;
