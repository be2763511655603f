import { Screen } from '@/ui/screen';

export function PageListScreen() {
  return <Screen title="Data screens">{null}</Screen>;
}
