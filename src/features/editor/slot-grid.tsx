import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DataPage, DataSlot } from '@/core/fields/data-page';
import { slotLabel } from '@/core/fields/reading';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Size } from '@/ui/use-size';
import { FieldCell } from '../pages/field-cell';
import { layOutPage } from '../pages/page-layout';
import { useServices } from '../use-services';
import { ArrangeButtons } from './arrange-buttons';
import { Sortable } from './sortable';
import { useSampleReading } from './use-sample-reading';

interface Props {
  page: DataPage;
  size: Size;
  arranging: boolean;
  onChoose(index: number): void;
}

export function SlotGrid({ page: { id, slots }, size, arranging, onChoose }: Props) {
  const { pages, notices } = useServices();
  const ground = { backgroundColor: useTheme().colors.instrument };
  const sampleOf = useSampleReading();
  const move = (from: number, to: number) =>
    pages.moveSlot(id, from, to).catch(notices.failure('Could not move the field'));
  const remove = (index: number) =>
    pages.removeSlot(id, index).catch(notices.failure('Could not delete the field'));

  /** A page may show a field twice. */
  function getKey({ fieldType, scope }: DataSlot, index: number) {
    const duplicates = slots
      .slice(0, index)
      .filter((slot) => slot.fieldType === fieldType && slot.scope === scope);
    return `${fieldType} ${scope} ${duplicates.length}`;
  }

  return (
    <Sortable
      items={slots}
      getKey={getKey}
      getFrames={(order) => layOutPage(order, size)}
      onMove={move}
    >
      {({ item: slot, index, frame: cell, drag }) => (
        <View style={ground}>
          <GestureDetector gesture={drag}>
            <Touchable
              aria-label={`Slot ${index + 1}: ${slotLabel(slot)}`}
              onPress={() => onChoose(index)}
            >
              <FieldCell reading={sampleOf(slot)} cell={cell} />
            </Touchable>
          </GestureDetector>
          {arranging && (
            <View style={[styles.buttons, ground, { top: cell.valueBox.top }]}>
              <ArrangeButtons
                name={slotLabel(slot)}
                index={index}
                count={slots.length}
                onMove={move}
                onDelete={() => remove(index)}
              />
            </View>
          )}
        </View>
      )}
    </Sortable>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: 1,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
