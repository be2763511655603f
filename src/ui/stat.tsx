import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { withUnit, type Measure } from '@/core/units';
import { Text } from './text';
import { space } from './theme';

interface Props extends Measure {
  label: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A labelled number, read aloud as "Distance: 42.2 km". */
export function Stat({ label, text, unit, size = 28, style }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${withUnit({ text, unit })}`}
      style={style}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="figure" style={{ fontSize: size }}>
          {text}
        </Text>
        {unit !== '' && (
          <Text variant="caption" color="muted">
            {unit}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
