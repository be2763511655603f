import { Screen } from '@/ui/screen';

export function SummaryScreen() {
  return <Screen title="Summary">{null}</Screen>;
}
