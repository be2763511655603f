import { Screen } from '@/ui/screen';

export function SensorsScreen() {
  return <Screen title="Sensors">{null}</Screen>;
}
