import type { LiveActivity as NativeActivity, LiveActivityFactory } from 'expo-widgets';
import type { LiveActivity, RideCard } from '@/features/lock-screen/platform';

export type Activity = Pick<NativeActivity<RideCard>, 'update' | 'end'>;

export interface ActivityFactory {
  start(...options: Parameters<LiveActivityFactory<RideCard>['start']>): Activity;
  getInstances(): Activity[];
}

/** Queries the instances on each call: the rider can dismiss one, and one can predate this process. */
export function createRideActivity(factory: ActivityFactory, rideUrl: string): LiveActivity {
  return {
    async showCard(card, { staleAt, canStart }) {
      const [activity] = factory.getInstances();
      if (activity) await activity.update(card, staleAt);
      else if (canStart) factory.start(card, rideUrl, staleAt);
    },
    async removeCard() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
