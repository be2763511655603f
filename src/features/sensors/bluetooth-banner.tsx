import { useAtomValue } from 'jotai';
import { Banner } from '@/ui/banner';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';

export function BluetoothBanner() {
  const { sensors, openSystemSettings } = useServices();
  const state = useAtomValue(sensors.bluetoothStateAtom);
  const openSettings = useAction('Could not open the system settings', openSystemSettings);
  switch (state) {
    case 'off':
      return (
        <Banner
          tone="warning"
          title="Bluetooth is off"
          detail="Turn it on in the system settings to find and connect sensors."
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          title="Bluetooth is not allowed"
          detail="Bike Computer needs it to find and connect nearby sensors."
          action={{ label: 'Open system settings', onPress: openSettings.run }}
        />
      );
    case 'unsupported':
      return (
        <Banner
          tone="warning"
          title="This phone cannot use sensors"
          detail="It has no Bluetooth Low Energy. Rides still record with GPS."
        />
      );
    default:
      return null;
  }
}
