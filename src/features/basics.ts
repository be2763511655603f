import type { Atom, Store } from 'jotai/vanilla';
import type { Cancel, Clock } from '@/core/clock';
import type { Units } from '@/core/units';
import type { Database, SqlConnection } from '@/storage/database';
import type { Notices } from './notices/notices';
import type { SettingsStore } from './settings/settings-store';

export interface Locale {
  units: Units;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** The parts of the phone that any feature may use. */
export interface BasicPlatform {
  clock: Clock;
  locale: Locale;
  connectDatabase(): Promise<SqlConnection>;
  newId(): string;
  /** Logs an error that was caught so that recording can continue. */
  reportError(error: unknown): void;
  vibrate(kind: 'tap' | 'success' | 'warning'): void;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports whether the app is on screen: at once, then at each change. */
  watchAppActive(listener: (active: boolean) => void): Cancel;
}

export interface Basics extends BasicPlatform {
  store: Store;
  database: Database;
  appActiveAtom: Atom<boolean>;
  settings: SettingsStore;
  notices: Notices;
}
