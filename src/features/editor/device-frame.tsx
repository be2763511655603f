import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PageDevice } from '@/core/fields/data-page';
import { createTheme, radius, space, ThemeContext, useTheme } from '@/ui/theme';
import { useSize, type Size } from '@/ui/use-size';
import { useSettings } from '../settings/use-settings';

interface Props {
  device: PageDevice;
  children(screen: Size): ReactNode;
}

const FRAMES = {
  phone: { tallness: Infinity, borderWidth: 1, padding: 0, borderRadius: radius.md },
  watch: { tallness: 1.22, borderWidth: 4, padding: 6, borderRadius: 44 },
};

/** The outline of a phone's page or of a watch, as large as fits. A watch is always dark. */
export function DeviceFrame({ device, children }: Props) {
  const { accent } = useSettings();
  const phoneScheme = useTheme().scheme;
  const scheme = device === 'watch' ? 'dark' : phoneScheme;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  const [room, onLayout] = useSize();

  const { tallness, ...shape } = FRAMES[device];
  const edges = 2 * (shape.borderWidth + shape.padding);
  const screen = room && {
    width: room.width - edges,
    height: Math.min(room.height, room.width * tallness) - edges,
  };
  const paint = { backgroundColor: theme.colors.instrument, borderColor: theme.colors.rule };

  return (
    <View onLayout={onLayout} style={styles.room}>
      {screen && (
        <ThemeContext value={theme}>
          <View style={[styles.frame, shape, paint]}>
            <View style={[screen, { backgroundColor: theme.colors.fill }]}>{children(screen)}</View>
          </View>
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center', marginHorizontal: space.lg },
  frame: { overflow: 'hidden' },
});
