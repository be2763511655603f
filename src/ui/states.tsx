import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  action?: ButtonProps;
}

export function Empty({ icon, title, detail, action }: EmptyProps) {
  return (
    <View style={styles.centre}>
      <Icon icon={icon} color="accent" size={56} />
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="muted" centered>
          {detail}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function Working({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      <Text color="muted" centered>
        {label}
      </Text>
    </View>
  );
}

interface FailedProps {
  title: string;
  error: unknown;
  onRetry?(): void;
}

export function Failed({ title, error, onRetry }: FailedProps) {
  return (
    <Empty
      icon={CircleAlert}
      title={title}
      detail={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  action: { marginTop: space.sm, minWidth: 180 },
});
