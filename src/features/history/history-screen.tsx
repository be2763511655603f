import { Screen } from '@/ui/screen';

export function HistoryScreen() {
  return <Screen title="History">{null}</Screen>;
}
