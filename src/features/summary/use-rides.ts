import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useInView } from '../use-in-view';
import { useServices } from '../use-services';

/**
 * Options for a query under `key` that reads rides (only `rideId`, if given). A change marks it
 * stale, and it is read again when its screen is next in view.
 */
export function useRideQueryOptions(key: string, rideId?: string) {
  const { events } = useServices().rides;
  const client = useQueryClient();
  useEffect(() => {
    function markStale(_event: string, changedId: string) {
      if (rideId !== undefined && changedId !== rideId) return;
      // A read that is under way may have missed the change.
      const queries = { queryKey: [key] };
      void client.cancelQueries(queries).then(() => client.invalidateQueries(queries));
    }
    events.on('*', markStale);
    return () => events.off('*', markStale);
  }, [events, client, key, rideId]);
  // Nothing would mark the query stale once its screen is gone, so it goes too.
  return { enabled: useInView(), gcTime: 0 };
}

export function useFinishedRide(rideId: string) {
  const { rides } = useServices();
  return useQuery({
    ...useRideQueryOptions('finished ride', rideId),
    queryKey: ['finished ride', rideId],
    queryFn: () => rides.get(rideId),
  });
}
