import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { font, radius, space, touch, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...input }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[styles.input, { backgroundColor: colors.fill, color: colors.text }]}
        {...input}
      />
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: touch.button,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    fontFamily: font.text,
    fontSize: 18,
  },
});
