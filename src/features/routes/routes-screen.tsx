import { Screen } from '@/ui/screen';

export function RoutesScreen() {
  return <Screen title="Routes">{null}</Screen>;
}
