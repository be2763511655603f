import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, touch, useTheme, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({ tone, title, detail, action, children }: Props) {
  const { colors } = useTheme();
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors.surface, borderColor: colors[tone] }]}
    >
      <View style={styles.message}>
        <Icon icon={ICONS[tone]} color={tone} />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.md, borderRadius: radius.md, borderWidth: 1 },
  message: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  action: { minHeight: touch.min },
});
