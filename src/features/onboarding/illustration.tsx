import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '@/ui/icon';
import { radius, useTheme } from '@/ui/theme';

/** Each runs across a 360 pt square and through its centre, where the icon sits. */
export const LINES = {
  road: 'M-10 310H110a32 32 0 0 0 0-64H80a33 33 0 0 1 0-66H280a33 33 0 0 0 0-66H250a32 32 0 0 1 0-64H370',
  pulse: 'M-10 180H30l14-24 16 50 22-126 24 170 14-70H240l14-24 16 50 22-126 24 170 14-70H370',
  hills: 'M-10 300 40 250l34 26 46-66 22 14L226 126l28 30 56-92 60 70',
};

const GRID = [45, 90, 135, 180, 225, 270, 315].map((at) => `M${at} 0V360M0 ${at}H360`).join('');

export function Illustration({ icon, line }: { icon: LucideIcon; line: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surface }]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={GRID} stroke={colors.fill} />
        <Path d={line} fill="none" stroke={colors.accent} strokeWidth={8} strokeLinejoin="round" />
      </Svg>
      <View style={[styles.disc, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
        <Icon icon={icon} color="onAccent" size={40} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 110,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  disc: { padding: 18, borderWidth: 6, borderRadius: radius.round },
});
