import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatTime, localStart } from '@/core/calendar';
import type { FinishedRide } from '@/core/ride/ride';
import { Button, IconButton } from '@/ui/button';
import { Block, Row, Section } from '@/ui/list';
import { NameSheet } from '@/ui/prompt-sheet';
import { goBack, Screen } from '@/ui/screen';
import { ConfirmSheet } from '@/ui/sheet';
import { Stat } from '@/ui/stat';
import { space, touch } from '@/ui/theme';
import { ExportRows } from '../export/export-rows';
import { HealthRow } from '../health/health-row';
import { FittedMap } from '../map/fitted-map';
import { useAction } from '../notices/use-action';
import { useSettings } from '../settings/use-settings';
import { ShareSheet } from '../share/share-sheet';
import { UploadRow } from '../strava/upload-row';
import { useServices } from '../use-services';
import { FigureGrid } from './figure-grid';
import { hasShape, rideFigures } from './figures';
import { RideCharts } from './ride-charts';
import { RideLoader } from './ride-loader';
import { SegmentTable } from './segment-table';

export function SummaryScreen() {
  return <RideLoader>{(finished) => <Summary finished={finished} />}</RideLoader>;
}

function Summary({ finished }: { finished: FinishedRide }) {
  const { rides } = useServices();
  const { ride } = finished;
  const [sheet, setSheet] = useState<'rename' | 'share' | 'delete' | null>(null);
  const closeSheet = () => setSheet(null);
  const remove = useAction('Could not delete the ride', async () => {
    closeSheet();
    await rides.remove(ride.id);
    goBack();
  });

  return (
    <Screen
      pushed
      title={ride.name}
      actions={<IconButton label="Rename" icon={Pencil} onPress={() => setSheet('rename')} />}
    >
      <Overview finished={finished} onShare={() => setSheet('share')} />
      <Section>
        <HealthRow ride={ride} />
        <UploadRow ride={ride} />
        <ExportRows ride={ride} />
      </Section>
      <RideCharts result={finished} />
      <SegmentTable finished={finished} />
      <Section>
        <Row
          icon={Trash}
          tint="danger"
          title="Delete ride"
          disabled={remove.busy}
          onPress={() => setSheet('delete')}
        />
      </Section>

      {sheet === 'rename' && (
        <NameSheet
          title="Rename ride"
          value={ride.name}
          onSave={(name) => rides.update(ride.id, { name })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'share' && <ShareSheet finished={finished} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          title="Delete this ride?"
          detail="It is removed from this phone for good. Any copies in Health and on Strava stay there."
          action={{ label: 'Delete', onPress: remove.run }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function Overview({ finished, onShare }: { finished: FinishedRide; onShare(): void }) {
  const { uses24HourClock } = useServices().locale;
  const [headline, ...figures] = rideFigures(finished, useSettings().units);
  const start = localStart(finished.ride);
  return (
    <Section title={`${formatDate(start)} · ${formatTime(start, uses24HourClock)}`}>
      {hasShape(finished.lines) && <FittedMap kind="trace" lines={finished.lines} />}
      <Block>
        <View style={styles.headline}>
          {headline && <Stat {...headline} size={52} />}
          <Button label="Share" icon={Share} onPress={onShare} style={styles.share} />
        </View>
        <FigureGrid figures={figures} />
      </Block>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  share: { minHeight: touch.min },
});
