import type { LockScreenPlatform, RideCard } from '@/features/lock-screen/platform';
import {
  createRideActivity,
  type Activity,
  type ActivityFactory,
} from '@/platform/lock-screen/live-activity';
import type { World } from '../world';

type Content = RideCard & { staleAtMs: number | undefined };

export function createLockScreenStandIns(world: World) {
  const card = world.remember<Content | null>('lockScreen.card', null);
  const allowed = world.remember('lockScreen.allowed', true);
  const setContent = (props: RideCard, staleDate?: Date) =>
    card.set({ ...props, staleAtMs: staleDate?.getTime() });

  const activity: Activity = {
    update: async (props, staleDate) => setContent(props, staleDate),
    end: async () => card.set(null),
  };
  const factory: ActivityFactory = {
    start(props, _url, staleDate) {
      if (!allowed.get()) throw new Error('Live Activities are not supported on this device');
      if (!world.appActive.get()) throw new Error('Failed to start live activity');
      setContent(props, staleDate);
      return activity;
    },
    getInstances: () => (card.get() ? [activity] : []),
  };
  allowed.subscribe(() => card.set(null));

  const platform: LockScreenPlatform = { liveActivity: createRideActivity(factory, '/') };
  return { platform, card, allowed };
}
