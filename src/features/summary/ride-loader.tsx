import { useLocalSearchParams } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useDeferredValue, type ReactNode } from 'react';
import type { FinishedRide } from '@/core/ride/ride';
import { goBack, Screen } from '@/ui/screen';
import { Empty, Failed, Working } from '@/ui/states';
import { useFinishedRide } from './use-rides';

/** Reads the ride that the route names, and stands in for its screen until it is there. */
export function RideLoader({ children }: { children(finished: FinishedRide): ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useFinishedRide(id);
  // A query result renders in one task. A deferred value renders in slices.
  const finished = useDeferredValue(data);
  if (finished) return children(finished);
  return (
    <Screen pushed title="Summary">
      {error ? (
        <Failed title="Could not open the ride" error={error} onRetry={refetch} />
      ) : finished === null ? (
        <Empty
          icon={Bike}
          title="This ride is not on this phone"
          detail="It may have been deleted."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <Working label="Opening the ride" />
      )}
    </Screen>
  );
}
