import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Text } from './text';
import { space, touch, useTheme } from './theme';

interface Props {
  title: string;
  /** A screen pushed over the tabs: it has a back button and a smaller title. */
  pushed?: boolean;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Turn off for a screen that brings its own list. */
  scrolls?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({ title, pushed, actions, scrolls = true, footer, children }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = space.lg + (pushed ? insets.bottom : 0);
  return (
    <View
      role="main"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={[styles.header, pushed && styles.pushedHeader]}>
        {pushed && <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />}
        <Text
          role="heading"
          aria-level={1}
          variant={pushed ? 'heading' : 'title'}
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView
          // Touches in a child's sheet pass through here, and must reach its Save button.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: touch.ride,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  pushedHeader: { paddingLeft: space.xs },
  content: { flexGrow: 1, gap: space.xl, paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
