import { Screen } from '@/ui/screen';

export function RideScreen() {
  return <Screen title="Ride">{null}</Screen>;
}
