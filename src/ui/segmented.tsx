import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, touch, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value with its label. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && { backgroundColor: colors.accent }]}
        >
          <Text variant="strong" color={option === value ? 'onAccent' : 'text'} centered>
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  option: {
    flexGrow: 1,
    minHeight: touch.min,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
