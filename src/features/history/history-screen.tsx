import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useScrollToTop } from 'expo-router';
import Bike from 'lucide-react-native/icons/bike';
import { useDeferredValue, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { formatMonth, localStart } from '@/core/calendar';
import { Screen } from '@/ui/screen';
import { Empty, Failed, Working } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { ListedRide } from '../rides/ride-library';
import { useRideQueryOptions } from '../summary/use-rides';
import { useServices } from '../use-services';
import { PeriodTable } from './period-table';
import { RideRow } from './ride-row';

const PAGE_SIZE = 40;

const monthOf = (ride?: ListedRide) => ride && formatMonth(localStart(ride));

export function HistoryScreen() {
  return (
    <Screen title="History" scrolls={false}>
      <RideList />
    </Screen>
  );
}

function RideList() {
  const { rides } = useServices();
  const listRef = useRef<FlatList<ListedRide>>(null);
  useScrollToTop(listRef);
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    ...useRideQueryOptions('ride list'),
    queryKey: ['ride list'],
    queryFn: ({ pageParam }) => rides.list({ limit: PAGE_SIZE, after: pageParam }),
    initialPageParam: undefined as ListedRide | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
  });
  // A query result renders in one task. A deferred value renders in slices.
  const pages = useDeferredValue(data?.pages);
  const listed = useMemo(() => pages?.flat(), [pages]);
  const failure = error && (
    <Failed title="Could not read your rides" error={error} onRetry={refetch} />
  );

  if (!listed) return failure ?? <Working label="Reading your rides" />;
  if (listed.length === 0) {
    return (
      failure ?? (
        <Empty
          icon={Bike}
          title="No rides yet — start your first ride."
          action={{ label: 'Go to Ride', onPress: () => router.navigate('/') }}
        />
      )
    );
  }
  return (
    <FlatList
      ref={listRef}
      data={listed}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={styles.list}
      ListHeaderComponent={PeriodTable}
      ListFooterComponent={failure}
      onEndReached={() => hasNextPage && fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item, index }) => {
        const month = monthOf(item);
        const first = month !== monthOf(listed[index - 1]);
        return (
          <>
            {first && (
              <Text
                role="heading"
                aria-level={2}
                variant="label"
                color="muted"
                style={styles.month}
              >
                {month}
              </Text>
            )}
            <RideRow ride={item} first={first} last={month !== monthOf(listed[index + 1])} />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  month: { paddingHorizontal: space.lg, paddingTop: space.xl, paddingBottom: space.sm },
});
