import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { Ride } from '@/core/ride/ride';
import { Banner } from '@/ui/banner';
import { Block, Row } from '@/ui/list';
import { useAction } from '../notices/use-action';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';
import { WHERE_TO_ALLOW } from './where-to-allow';

export function HealthRow({ ride }: { ride: Ride }) {
  const { health, workouts } = useServices();
  const { saveToHealth } = useSettings();
  const allowed = useAtomValue(workouts.allowedAtom);
  const denied = useAtomValue(health.permission.statusAtom) === 'denied';
  const save = useAtomValue(workouts.savesAtom).find(({ rideId }) => rideId === ride.id);
  const { run, busy } = useAction('Could not save to Health', () => workouts.save(ride.id));
  const retry = { label: 'Retry', onPress: run, busy };

  if (!health.available) return null;
  if (ride.healthSaved) return <Row icon={Heart} title="Saved to Health" />;
  if (!allowed && (saveToHealth || save)) {
    return (
      <Block>
        <Banner
          tone="warning"
          title="Not saved to Health — enable in Settings"
          detail={denied ? WHERE_TO_ALLOW : undefined}
          action={retry}
        />
      </Block>
    );
  }
  if (!save)
    return <Row icon={Heart} title="Save to Health" tint="accent" disabled={busy} onPress={run} />;
  if (save.error === null) return <Row icon={Heart} title="Saving to Health…" />;
  return (
    <Block>
      <Banner tone="danger" title="Not saved to Health" detail={save.error} action={retry} />
    </Block>
  );
}
