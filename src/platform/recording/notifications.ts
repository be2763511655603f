import type * as Notifications from 'expo-notifications';
import { createSerialQueue } from '@/core/serial-queue';
import type { RideNotifier } from '@/features/recording/platform';
import type { PhoneOs } from './gps';

export type NotificationsLibrary = Pick<
  typeof Notifications,
  | 'scheduleNotificationAsync'
  | 'cancelScheduledNotificationAsync'
  | 'dismissNotificationAsync'
  | 'setNotificationChannelAsync'
>;

const CHANNEL_ID = 'recording-alerts';
const HIGH: Notifications.AndroidImportance.HIGH = 6;
const TIME_INTERVAL = 'timeInterval' as Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;

// Android runs no background timers without fixes, so its delay must exceed a tunnel's duration.
const STOPPED_DELAY_S: Record<PhoneOs, number> = { ios: 90, android: 300 };

const STOPPED = {
  identifier: 'recording-stopped',
  content: {
    title: 'Recording stopped',
    body: 'Your ride so far is safe. Open Bike Computer to carry on.',
    sound: true,
  },
};
const STORAGE_FAILURE = {
  identifier: 'storage-failure',
  content: {
    title: 'The ride is not being saved',
    body: 'It is kept in memory for now. Free up storage and leave Bike Computer running.',
    sound: true,
  },
};

/** Android shows no notification, and no permission prompt, without a channel. */
export async function createNotificationChannel(library: NotificationsLibrary, os: PhoneOs) {
  if (os !== 'android') return;
  await library.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Recording alerts',
    importance: HIGH,
  });
}

export function createRideNotifier(library: NotificationsLibrary, os: PhoneOs): RideNotifier {
  // Serialized, so that a cancellation cannot run before the request that precedes it.
  const enqueue = createSerialQueue();
  const immediateTrigger = os === 'ios' ? null : { channelId: CHANNEL_ID };

  /** Replaces any pending request with the same `identifier`. */
  const scheduleRequest = (request: Notifications.NotificationRequestInput) =>
    enqueue(async () => {
      await createNotificationChannel(library, os);
      await library.scheduleNotificationAsync(request);
    });
  const cancelRequest = (identifier: string) =>
    enqueue(async () => {
      await library.cancelScheduledNotificationAsync(identifier);
      await library.dismissNotificationAsync(identifier);
    });

  return {
    scheduleStopped: () =>
      scheduleRequest({
        ...STOPPED,
        trigger: { type: TIME_INTERVAL, seconds: STOPPED_DELAY_S[os], channelId: CHANNEL_ID },
      }),
    async showStopped() {
      // On Android an immediate request does not replace a scheduled one.
      await Promise.all([
        cancelRequest(STOPPED.identifier),
        scheduleRequest({ ...STOPPED, trigger: immediateTrigger }),
      ]);
    },
    cancelStopped: () => cancelRequest(STOPPED.identifier),
    showStorageFailure: () => scheduleRequest({ ...STORAGE_FAILURE, trigger: immediateTrigger }),
    cancelStorageFailure: () => cancelRequest(STORAGE_FAILURE.identifier),
  };
}
