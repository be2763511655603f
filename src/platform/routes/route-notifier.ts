import type * as Notifications from 'expo-notifications';
import type { RoutesPlatform } from '@/features/routes/platform';
import type { PhoneOs } from '../recording/gps';

type NotificationsLibrary = Pick<
  typeof Notifications,
  'scheduleNotificationAsync' | 'setNotificationChannelAsync'
>;

/** One identifier for all alerts, so that "Back on route" replaces "Off route". */
const NOTIFICATION_ID = 'route-alert';
const CHANNEL_ID = 'route-alerts';
const HIGH_IMPORTANCE: Notifications.AndroidImportance.HIGH = 6;

export function createRouteNotifier(
  library: NotificationsLibrary,
  os: PhoneOs,
): RoutesPlatform['showRouteNotification'] {
  return async ({ title, body }) => {
    if (os === 'android') {
      await library.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Route alerts',
        importance: HIGH_IMPORTANCE,
      });
    }
    await library.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: os === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  };
}
