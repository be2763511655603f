import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import type { DataSlot } from '@/core/fields/data-page';
import { withUnit } from '@/core/units';
import { useAtomInView } from '../use-atom-in-view';
import { useServices } from '../use-services';
import { FieldCell } from './field-cell';
import type { Cell } from './page-layout';

interface Props extends PressableProps {
  slot: DataSlot;
  cell: Cell;
  inView: boolean;
}

/** Follows its own slot, so that it alone renders when its text changes. */
export function LiveField({ slot, cell, inView, ...handlers }: Props) {
  const reading = useAtomInView(useServices().pages.readingAtom(slot), inView);
  return (
    <Pressable
      role="group"
      aria-label={`${reading.label}: ${withUnit(reading)}`}
      tabIndex={-1}
      style={[styles.field, { left: cell.x, top: cell.y }]}
      {...handlers}
    >
      <FieldCell reading={reading} cell={cell} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ field: { position: 'absolute' } });
