import { useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import type { Ride } from '@/core/ride/ride';
import { Button } from '@/ui/button';
import { Row } from '@/ui/list';
import { Spinner } from '@/ui/spinner';
import { touch } from '@/ui/theme';
import { useAction } from '../notices/use-action';
import { ProBadge } from '../pro/pro-badge';
import { useServices } from '../use-services';
import { activityUrl } from './addresses';
import { MAX_TRIES } from './upload-rules';
import type { Hold } from './uploader';

const HOLDS: Record<Hold, string> = {
  offline: 'Waiting for a connection.',
  disconnected: 'Connect Strava in Settings.',
  rateLimit: 'Strava is busy. The upload will go on by itself.',
};

export function UploadRow({ ride }: { ride: Ride }) {
  const { strava, openUrl } = useServices();
  const hold = useAtomValue(strava.holdAtom);
  const queued = useAtomValue(strava.uploadsAtom).find(({ rideId }) => rideId === ride.id);
  const upload = useAction('Could not upload the ride', () => strava.upload(ride.id));
  const view = useAction('Could not open Strava', (id: string) => openUrl(activityUrl(id)));

  const { remoteActivityId } = ride;
  const reason = queued?.reason ?? undefined;
  const retrying =
    queued && reason && `${reason} Try ${queued.failedTries + 1} of ${MAX_TRIES} follows.`;
  const delay = hold ? HOLDS[hold] : retrying;

  switch (ride.uploadStatus) {
    case 'none':
      return (
        <Row
          icon={CloudUpload}
          title="Upload to Strava"
          disabled={upload.busy}
          onPress={upload.run}
        >
          <ProBadge feature="strava" />
        </Row>
      );
    case 'queued':
      return <Row icon={Clock} title="Queued for Strava" detail={delay} />;
    case 'uploading':
      return (
        <Row icon={CloudUpload} title="Uploading to Strava">
          <Spinner />
        </Row>
      );
    case 'processing':
      return (
        <Row icon={CloudUpload} title="Processing on Strava" detail={delay}>
          {!delay && <Spinner />}
        </Row>
      );
    case 'done':
      return (
        <Row icon={CloudCheck} title={remoteActivityId ? 'Uploaded' : 'Uploaded to Strava'}>
          {remoteActivityId && (
            <Button
              kind="plain"
              label="View on Strava"
              style={styles.action}
              onPress={() => view.run(remoteActivityId)}
            />
          )}
        </Row>
      );
    case 'failed':
      return (
        <Row icon={CircleAlert} title="Upload failed" detail={reason}>
          <Button
            kind="plain"
            label="Retry"
            style={styles.action}
            disabled={upload.busy}
            onPress={upload.run}
          />
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  action: { minHeight: touch.min, minWidth: touch.min, paddingHorizontal: 0 },
});
