import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import FileCode from 'lucide-react-native/icons/file-code';
import type { Ride } from '@/core/ride/ride';
import { Row } from '@/ui/list';
import { Spinner } from '@/ui/spinner';
import { useAction } from '../notices/use-action';
import { ProBadge } from '../pro/pro-badge';
import { useServices } from '../use-services';
import type { RideFormat } from './service';

const ROWS = {
  gpx: { icon: FileCode, title: 'Export GPX', detail: 'For map apps.' },
  fit: { icon: FileChartLine, title: 'Export FIT', detail: 'For training apps.' },
};

export function ExportRows({ ride }: { ride: Ride }) {
  return (
    <>
      <ExportRow rideId={ride.id} format="gpx" />
      <ExportRow rideId={ride.id} format="fit" />
    </>
  );
}

function ExportRow({ rideId, format }: { rideId: string; format: RideFormat }) {
  const { exports, pro } = useServices();
  const { run, busy } = useAction('Could not export the ride', async () => {
    if (await pro.gate('export')) await exports.shareRide(rideId, format);
  });
  return (
    <Row {...ROWS[format]} disabled={busy} onPress={run}>
      {busy ? <Spinner /> : <ProBadge feature="export" />}
    </Row>
  );
}
