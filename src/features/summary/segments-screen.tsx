import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FinishedRide } from '@/core/ride/ride';
import { Screen } from '@/ui/screen';
import { useSettings } from '../settings/use-settings';
import { RideLoader } from './ride-loader';
import { segmentColumns } from './segment-columns';
import { SegmentHeadings, SegmentRow } from './segment-table';

export function SegmentsScreen() {
  return <RideLoader>{(finished) => <Segments finished={finished} />}</RideLoader>;
}

function Segments({ finished: { totals, segments } }: { finished: FinishedRide }) {
  const columns = segmentColumns(totals, useSettings().units);
  const insets = useSafeAreaInsets();
  return (
    <Screen pushed title="Segments" scrolls={false}>
      <SegmentHeadings columns={columns} />
      <FlatList
        tabIndex={0}
        data={segments}
        initialNumToRender={24}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item }) => <SegmentRow segment={item} columns={columns} />}
      />
    </Screen>
  );
}
