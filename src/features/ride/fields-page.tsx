import { memo } from 'react';
import type { DataPage } from '@/core/fields/data-page';
import type { Size } from '@/ui/use-size';
import { LiveField } from '../pages/live-field';
import { layOutLegibleCells } from '../pages/page-layout';
import { useServices } from '../use-services';

export interface SlotPlace {
  page: DataPage;
  index: number;
}

interface Props {
  page: DataPage;
  size: Size;
  inView: boolean;
  onChangeSlot(place: SlotPlace): void;
}

const ACTIONS = [{ name: 'change', label: 'Change field' }];

export const FieldsPage = memo(function FieldsPage({ page, size, inView, onChangeSlot }: Props) {
  const { vibrate } = useServices();
  function change(index: number) {
    vibrate('tap');
    onChangeSlot({ page, index });
  }
  return layOutLegibleCells(page.slots, size).map((cell, index) => (
    <LiveField
      key={index}
      slot={page.slots[index]!}
      cell={cell}
      inView={inView}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => change(index)}
      onLongPress={() => change(index)}
    />
  ));
});
