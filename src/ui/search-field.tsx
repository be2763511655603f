import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { font, radius, space, touch, useTheme } from './theme';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props) {
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.input, { backgroundColor: colors.fill, color: colors.text }]}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="muted" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          color="muted"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: touch.min,
    paddingHorizontal: touch.min,
    borderRadius: radius.md,
    fontFamily: font.text,
    fontSize: 17,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
