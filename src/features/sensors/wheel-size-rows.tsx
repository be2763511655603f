import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CIRCUMFERENCE_RULE, WHEEL_SIZES } from '@/core/sensors/wheel-sizes';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/list';
import { NumberRow } from '@/ui/number-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAction } from '../notices/use-action';
import { useServices } from '../use-services';
import type { PairedSensor } from './paired-sensors';

export function WheelSizeRows({ sensor: { id, wheelCircumferenceMm } }: { sensor: PairedSensor }) {
  const { sensors } = useServices();
  const { colors } = useTheme();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const saveCircumference = (circumferenceMm: number) =>
    sensors.setWheelCircumference(id, circumferenceMm);
  const save = useAction('Could not save the wheel size', saveCircumference);
  const selectedSize = WHEEL_SIZES.find((size) => size.circumferenceMm === wheelCircumferenceMm);

  function selectSize(circumferenceMm: number) {
    setSheetOpen(false);
    save.run(circumferenceMm);
  }

  return (
    <>
      <Row
        title="Wheel size"
        value={selectedSize?.name ?? 'Custom'}
        onPress={() => setSheetOpen(true)}
      />
      <NumberRow
        title="Circumference"
        detail="For the best accuracy, sit on the bike and measure how far it rolls in one turn of the wheel."
        value={wheelCircumferenceMm}
        rule={CIRCUMFERENCE_RULE}
        onSave={saveCircumference}
      />
      {isSheetOpen && (
        <Sheet title="Wheel size" onClose={() => setSheetOpen(false)}>
          <View role="radiogroup" aria-label="Wheel size">
            {WHEEL_SIZES.map((size) => (
              <Touchable
                key={size.name}
                role="radio"
                aria-checked={size === selectedSize}
                onPress={() => selectSize(size.circumferenceMm)}
                style={[styles.option, { borderColor: colors.rule }]}
              >
                <Text color={size === selectedSize ? 'accent' : 'text'} style={styles.optionName}>
                  {size.name}
                </Text>
                {size === selectedSize && <Icon icon={Check} color="accent" />}
                <Text color="muted" style={styles.circumference}>
                  {size.circumferenceMm} mm
                </Text>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: touch.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  optionName: { flex: 1 },
  circumference: { fontVariant: ['tabular-nums'] },
});
