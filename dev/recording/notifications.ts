import type { Cancel } from '@/core/clock';
import type { NotificationsLibrary } from '@/platform/recording/notifications';
import type { World } from '../world';

interface Notification {
  identifier: string;
  title: string;
  body: string;
  dueMs: number;
}

/** expo-notifications. What is scheduled comes due whether or not the app lives. */
export function createNotificationsStandIn({ clock, remember }: World) {
  const scheduled = remember<Notification[]>('notifications.scheduled', []);
  /** All that were ever shown, dismissed ones too. */
  const shown = remember<Notification[]>('notifications.shown', []);
  let cancelTimer: Cancel | undefined;

  function setScheduled(all: Notification[]) {
    const due = all.filter(({ dueMs }) => dueMs <= clock.nowMs());
    const waiting = all.filter((notification) => !due.includes(notification));
    if (due.length > 0) shown.set([...shown.get(), ...due]);
    scheduled.set(waiting);
    cancelTimer?.();
    if (waiting.length === 0) return;
    const nextMs = Math.min(...waiting.map(({ dueMs }) => dueMs));
    cancelTimer = clock.after(nextMs - clock.nowMs(), () => setScheduled(waiting));
  }
  setScheduled(scheduled.get());

  const allBut = (identifier: string) =>
    scheduled.get().filter((other) => other.identifier !== identifier);

  const library: NotificationsLibrary = {
    async scheduleNotificationAsync({ identifier = crypto.randomUUID(), content, trigger }) {
      const dueMs = clock.nowMs() + (trigger && 'seconds' in trigger ? trigger.seconds! * 1000 : 0);
      const notification = {
        identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        dueMs,
      };
      setScheduled([...allBut(identifier), notification]);
      return identifier;
    },
    cancelScheduledNotificationAsync: async (identifier) => setScheduled(allBut(identifier)),
    dismissNotificationAsync: async () => undefined,
    setNotificationChannelAsync: async () => null,
  };

  return { library, scheduled, shown };
}
