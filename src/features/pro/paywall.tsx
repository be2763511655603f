import { useAtomValue } from 'jotai';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { useServices } from '../use-services';
import { Checkout } from './checkout';
import { FeatureList } from './feature-list';
import { ProfileIllustration } from './profile-illustration';

export function Paywall() {
  const { paywall } = useServices().pro;
  const request = useAtomValue(paywall.requestAtom);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  return (
    <Modal
      visible={request !== null}
      animationType="slide"
      statusBarTranslucent
      aria-label="Bike Computer Pro"
      onRequestClose={paywall.close}
      // Android reports no dismissal, and need not wait for one.
      onShow={() => paywall.setOnScreen(Platform.OS !== 'android')}
      onDismiss={() => paywall.setOnScreen(false)}
    >
      <View style={[styles.fill, { backgroundColor: colors.instrument, paddingTop: insets.top }]}>
        <View style={styles.header}>
          <Text role="heading" aria-level={1} variant="title" style={styles.fill}>
            Bike Computer{' '}
            <Text variant="title" color="accent">
              Pro
            </Text>
          </Text>
          <IconButton label="Close" icon={X} color="muted" onPress={paywall.close} />
        </View>
        <ScrollView
          ref={scroller}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.sm }]}
        >
          <ProfileIllustration />
          <FeatureList tapped={request?.feature} />
          <Checkout onMessageShown={() => scroller.current?.scrollToEnd()} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.lg,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
