import { Banner } from '@/ui/banner';
import { useServices } from '../use-services';
import { usePermission } from './use-permission';

const OFF = { title: 'Location is off', detail: 'Bike Computer needs it to record a ride.' };
const APPROXIMATE = {
  title: 'Precise Location is off',
  detail: 'An approximate position is too rough to record a ride.',
};

/** Shows while location is missing or too rough to record. */
export function LocationBanner() {
  const { status, change } = usePermission(useServices().permissions.location);
  if (status === 'granted') return null;
  // The system's settings list no Location switch for an app that has never asked.
  const label = status === 'undetermined' ? 'Allow location' : 'Open system settings';
  return (
    <Banner
      tone="warning"
      {...(status === 'limited' ? APPROXIMATE : OFF)}
      action={{ label, onPress: change }}
    />
  );
}
