import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { ACCENT_HEX, type Settings } from '@/core/settings';
import { Icon } from '@/ui/icon';
import { createTheme, radius, touch, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  value: Settings['accent'];
  onChange(accent: Settings['accent']): void;
}

export function AccentPicker({ value, onChange }: Props) {
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label="Accent color" style={styles.swatches}>
      {Object.entries(ACCENT_HEX).map(([name, accent]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={styles.target}
        >
          <View
            style={[styles.swatch, { backgroundColor: createTheme(scheme, accent).colors.accent }]}
          >
            {accent === value && <Icon icon={Check} color="onAccent" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: '25%', height: touch.button, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
