import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { DataPage, DataSlot } from '@/core/fields/data-page';
import { withUnit } from '@/core/units';
import type { Size } from '@/ui/use-size';
import { FieldCell } from '../pages/field-cell';
import { layOutPage, type Cell } from '../pages/page-layout';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';

export interface SlotPlace {
  pageId: string;
  index: number;
}

interface Props {
  page: DataPage;
  size: Size;
  inView: boolean;
  onChangeSlot(place: SlotPlace): void;
}

export const FieldsPage = memo(function FieldsPage({ page, size, inView, onChangeSlot }: Props) {
  return layOutPage(page.slots, size).map((cell, index) => (
    <LiveField
      key={index}
      slot={page.slots[index]!}
      cell={cell}
      inView={inView}
      onChange={() => onChangeSlot({ pageId: page.id, index })}
    />
  ));
});

interface LiveFieldProps {
  slot: DataSlot;
  cell: Cell;
  inView: boolean;
  onChange(): void;
}

const ACTIONS = [{ name: 'change', label: 'Change field' }];

function LiveField({ slot, cell, inView, onChange }: LiveFieldProps) {
  const { pages, vibrate } = useServices();
  const reading = useAtomInView(pages.readingAtom(slot), inView);
  return (
    <Pressable
      role="group"
      aria-label={`${reading.label}: ${withUnit(reading)}`}
      tabIndex={-1}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={onChange}
      onLongPress={() => {
        vibrate('tap');
        onChange();
      }}
      style={[styles.field, { left: cell.x, top: cell.y }]}
    >
      <FieldCell reading={reading} cell={cell} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ field: { position: 'absolute' } });
