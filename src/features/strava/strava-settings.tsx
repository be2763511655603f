import { useAtomValue } from 'jotai';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { Row, Section, SwitchRow } from '@/ui/list';
import { ConfirmSheet } from '@/ui/sheet';
import { Spinner } from '@/ui/spinner';
import { useAction } from '../notices/use-action';
import { ProBadge } from '../pro/pro-badge';
import { useSettings, useUpdateSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

export function StravaSettings() {
  const connected = useAtomValue(useServices().strava.connectedAtom);
  return <Section title="Strava">{connected ? <AccountRows /> : <ConnectRow />}</Section>;
}

function ConnectRow() {
  const { run, busy } = useAction('Could not connect to Strava', useServices().strava.connect);
  return (
    <Row
      icon={Link}
      title="Connect with Strava"
      detail="Upload rides as you finish them."
      disabled={busy}
      onPress={run}
    >
      {busy ? <Spinner /> : <ProBadge feature="strava" />}
    </Row>
  );
}

function AccountRows() {
  const { strava, pro, notices } = useServices();
  const unlocked = useAtomValue(pro.unlockedAtom('strava'));
  const { autoUpload } = useSettings();
  const update = useUpdateSettings();
  const [confirming, setConfirming] = useState(false);
  const upgrade = useAction('Could not open Pro', () => pro.gate('strava'));
  const disconnect = useAction('Could not disconnect Strava', async () => {
    setConfirming(false);
    const revoked = await strava.disconnect();
    const detail = revoked ? undefined : 'Strava will be told as soon as it can be reached.';
    notices.show({ tone: 'info', title: 'Strava disconnected', detail });
  });

  const automatic = { icon: CloudUpload, title: 'Upload finished rides' };
  return (
    <>
      <Row icon={Link} title="Account" value="Connected" />
      {unlocked ? (
        <SwitchRow {...automatic} on={autoUpload} onChange={(on) => update({ autoUpload: on })} />
      ) : (
        <Row {...automatic} onPress={upgrade.run}>
          <ProBadge feature="strava" />
        </Row>
      )}
      <Row
        icon={Unlink}
        title="Disconnect Strava"
        tint="danger"
        disabled={disconnect.busy}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title="Disconnect Strava?"
          detail="Rides waiting to upload will not be sent. Rides already on Strava stay there, but this app forgets its links to them."
          action={{ label: 'Disconnect', onPress: disconnect.run }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
