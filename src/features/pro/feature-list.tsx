import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { PAID_FEATURES, PRO_FEATURES, type ProFeature } from './pro-features';

const ICONS: Record<ProFeature, LucideIcon> = {
  routes: Route,
  strava: CloudUpload,
  autoSegments: Timer,
  export: FileDown,
};

/** The paid features, led by the one that the rider tapped. */
export function FeatureList({ tapped }: { tapped: ProFeature | undefined }) {
  const { colors } = useTheme();
  // The order holds while the paywall slides away.
  const [features] = useState(() =>
    [...PAID_FEATURES].sort((a, b) => Number(b === tapped) - Number(a === tapped)),
  );
  return (
    <View role="list">
      {features.map((feature) => (
        <View key={feature} role="listitem" style={[styles.item, { borderColor: colors.rule }]}>
          <Icon icon={ICONS[feature]} color="accent" size={28} />
          <View style={styles.words}>
            <Text variant="strong">{PRO_FEATURES[feature].title}</Text>
            <Text variant="caption" color="muted">
              {PRO_FEATURES[feature].detail}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
