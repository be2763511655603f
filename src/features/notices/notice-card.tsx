import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/ui/banner';
import { Stat } from '@/ui/stat';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useServices } from '../use-services';

const READING_TIME_MS = 6000;

export function NoticeCard() {
  const { notices } = useServices();
  const notice = useAtomValue(notices.currentAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.title);
    const timer = setTimeout(notices.dismiss, READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  if (!notice) return null;
  return (
    <View role="region" aria-label="Notice" style={[styles.card, { top: insets.top + space.sm }]}>
      <Touchable accessibilityHint="Dismisses this notice" onPress={notices.dismiss}>
        <Banner tone={notice.tone} title={notice.title} detail={notice.detail}>
          {notice.figures && (
            <View style={styles.figures}>
              {notice.figures.map((figure) => (
                <Stat key={figure.label} {...figure} />
              ))}
            </View>
          )}
        </Banner>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: space.sm, right: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
