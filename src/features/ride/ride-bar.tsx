import { router } from 'expo-router';
import LayoutPanelTop from 'lucide-react-native/icons/layout-panel-top';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_ACCENT } from '@/core/settings';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { createTheme, space, ThemeContext, useTheme } from '@/ui/theme';
import { GpsStatus } from './gps-status';
import { PageIndicator } from './page-indicator';
import type { Paging } from './use-paging';

interface Props {
  paging: Paging;
  pageName: string;
  inView: boolean;
  paused: boolean;
}

// A pause is black on amber in both themes, like a warning sign on the road.
const AMBER = createTheme('dark', DEFAULT_ACCENT).colors.warning;
const ON_AMBER = createTheme('light', DEFAULT_ACCENT);

export function RideBar({ paging, pageName, inView, paused }: Props) {
  const theme = useTheme();
  return (
    <ThemeContext value={paused ? ON_AMBER : theme}>
      <View style={[styles.bar, paused && styles.pausedBar]}>
        <View style={styles.status}>
          {paused ? (
            <Text role="status" variant="heading" allowFontScaling={false} style={styles.capitals}>
              Paused
            </Text>
          ) : (
            <GpsStatus inView={inView} />
          )}
        </View>
        <PageIndicator paging={paging} name={pageName} />
        <View style={styles.actions}>
          <IconButton
            label="Edit data screens"
            icon={LayoutPanelTop}
            color="text"
            onPress={() => router.push('/pages')}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

/** Lies over the edges of the pages, so that pausing moves no figure. */
export function PausedFrame() {
  return <View style={[StyleSheet.absoluteFill, styles.frame]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  pausedBar: { backgroundColor: AMBER },
  status: { flex: 1, minWidth: 100, paddingLeft: space.md },
  actions: { flex: 1, alignItems: 'flex-end', paddingLeft: space.sm, paddingRight: space.xs },
  capitals: { textTransform: 'uppercase' },
  frame: { borderWidth: space.xs, borderColor: AMBER, pointerEvents: 'none' },
});
