import type { Reading } from '@/core/fields/reading';

export interface RideCard {
  paused: boolean;
  fields: Pick<Reading, 'label' | 'text' | 'unit'>[];
}

interface ShowCardOptions {
  /** When iOS marks the card as stale. This happens even if the app has been killed. */
  staleAt: Date | undefined;
  /** iOS permits updating a Live Activity at any time, but starting one only in the foreground. */
  canStart: boolean;
}

/** The ride's card on the lock screen. It persists after the app's process exits. */
export interface LiveActivity {
  /** Does nothing if no activity exists and `canStart` is false. */
  showCard(card: RideCard, options: ShowCardOptions): Promise<void>;
  removeCard(): Promise<void>;
}

export interface LockScreenPlatform {
  /** Null on Android. */
  liveActivity: LiveActivity | null;
}
