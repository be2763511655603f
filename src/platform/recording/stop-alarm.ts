import type * as Notifications from 'expo-notifications';
import { createSerialQueue } from '@/core/serial-queue';
import type { StopAlarm } from '@/features/recording/platform';
import type { PhoneOs } from './gps';

export type AlarmLibrary = Pick<
  typeof Notifications,
  | 'scheduleNotificationAsync'
  | 'cancelScheduledNotificationAsync'
  | 'dismissNotificationAsync'
  | 'setNotificationChannelAsync'
>;

const IDENTIFIER = 'recording-stopped';
const CHANNEL_ID = 'recording-alerts';
const HIGH: Notifications.AndroidImportance.HIGH = 6;
const TIME_INTERVAL = 'timeInterval' as Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;

// Android runs no timers in the background without fixes, so there the lead must outlast a tunnel.
const LEAD_S: Record<PhoneOs, number> = { ios: 90, android: 300 };

const CONTENT: Notifications.NotificationContentInput = {
  title: 'Recording stopped',
  body: 'Your ride so far is safe. Open Bike Computer to carry on.',
  sound: true,
};

/** Android shows no notification, and no prompt for them, without a channel. */
export async function createAlarmChannel(library: AlarmLibrary, os: PhoneOs): Promise<void> {
  if (os !== 'android') return;
  await library.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Recording alerts',
    importance: HIGH,
  });
}

export function createStopAlarm(library: AlarmLibrary, os: PhoneOs): StopAlarm {
  // A cancel must not overtake the request before it.
  const enqueue = createSerialQueue();
  const schedule = (trigger: Notifications.NotificationTriggerInput) =>
    enqueue(async () => {
      await createAlarmChannel(library, os);
      // A request replaces the one with the same identifier.
      await library.scheduleNotificationAsync({
        identifier: IDENTIFIER,
        content: CONTENT,
        trigger,
      });
    });
  const unschedule = () => enqueue(() => library.cancelScheduledNotificationAsync(IDENTIFIER));

  return {
    putOff: () => schedule({ type: TIME_INTERVAL, seconds: LEAD_S[os], channelId: CHANNEL_ID }),
    async ringNow() {
      await Promise.all([unschedule(), schedule(os === 'ios' ? null : { channelId: CHANNEL_ID })]);
    },
    async cancel() {
      await Promise.all([
        unschedule(),
        enqueue(() => library.dismissNotificationAsync(IDENTIFIER)),
      ]);
    },
  };
}
