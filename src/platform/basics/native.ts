import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking } from 'react-native';
import type { BasicPlatform } from '@/features/basics';
import { readLocale } from './locale';
import { DATABASE_FILE, sqliteConnection } from './sqlite';
import { systemClock } from './system-clock';

const VIBRATIONS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function nativeBasicPlatform(): BasicPlatform {
  return {
    clock: systemClock,
    locale: readLocale(Localization),
    connectDatabase: async () => sqliteConnection(await openDatabaseAsync(DATABASE_FILE)),
    newId: randomUUID,
    reportError: (error) => console.error(error),
    // A phone that cannot vibrate loses nothing else.
    vibrate: (kind) => void VIBRATIONS[kind]().catch(() => undefined),
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    watchAppActive(listener) {
      // An `inactive` app is still visible, under a system prompt or Control Centre.
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
