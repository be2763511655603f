import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './button';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view above the scrolling content, and makes the sheet full height. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** Open while it is rendered. */
export function Sheet({ title, onClose, toolbar, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            toolbar !== undefined && styles.fill,
            { backgroundColor: colors.surface },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" aria-level={1} variant="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} color="muted" onPress={onClose} />
          </View>
          {toolbar && <View style={styles.content}>{toolbar}</View>}
          <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Pick<Props, 'title' | 'onClose'> {
  detail: string;
  action: ButtonProps;
}

export function ConfirmSheet({ title, detail, action, onClose }: ConfirmProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{detail}</Text>
      <Button kind="destructive" {...action} />
      <Button kind="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
