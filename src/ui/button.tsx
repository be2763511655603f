import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, touch, useTheme, type ColorName } from './theme';
import { Touchable } from './touchable';

const KINDS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'fill', ink: 'text' },
  destructive: { ground: 'fill', ink: 'danger' },
  plain: { ground: null, ink: 'accent' },
} as const;

interface BaseProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonProps extends BaseProps {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends BaseProps {
  icon: LucideIcon;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color = 'accent',
  onPress,
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.iconButton, style]}
    >
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: touch.min,
    height: touch.min,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
