import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/ui/banner';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useServices } from '../use-services';
import { FigureStrip } from './figure-strip';

const DISPLAY_DURATION_MS = 6000;

export function NoticeCard() {
  const { notices } = useServices();
  const notice = useAtomValue(notices.currentAtom);
  const pathname = usePathname();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(notices.dismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice || notice.hiddenOnPathname === pathname) return null;
  const { tone, title, detail, figures } = notice;
  return (
    <View role="region" aria-label="Notice" style={[styles.card, { top: insets.top }]}>
      <Touchable accessibilityHint="Dismisses this notice" onPress={notices.dismiss}>
        {figures ? (
          <FigureStrip tone={tone} title={title} figures={figures} />
        ) : (
          <Banner tone={tone} title={title} detail={detail} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: space.xs, right: space.xs },
});
