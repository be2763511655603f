export interface PagesPlatform {
  /** Null where the phone does not know. */
  readBatteryPercent(): Promise<number | null>;
}
