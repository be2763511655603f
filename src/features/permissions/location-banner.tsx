import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import { usePermission } from './use-permission';

const OFF = { title: 'Location is off', detail: 'Bike Computer needs it to record a ride.' };
const APPROXIMATE = {
  title: 'Precise Location is off',
  detail: 'An approximate position is too rough to record a ride.',
};

/** Shows while location is missing or too rough to record. */
export function LocationBanner() {
  const { permissions, openSystemSettings } = useServices();
  const { status, change } = usePermission(permissions.location);
  const open = useAction('Could not open the settings', openSystemSettings);
  if (status === 'granted') return null;
  return (
    <Banner
      tone="warning"
      {...(status === 'limited' ? APPROXIMATE : OFF)}
      action={{ label: 'Open system settings', onPress: open.run }}
    >
      {/* iOS lists no Location switch for an app that has never asked. */}
      {status === 'undetermined' && <Button label="Allow location" onPress={change} />}
    </Banner>
  );
}
