import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DEFAULT_ACCENT, type Settings } from '@/core/settings';
import { createTheme, ThemeContext } from '@/ui/theme';

interface Props extends Partial<Pick<Settings, 'theme' | 'accent'>> {
  children: ReactNode;
}

export function Themed({ theme: choice = 'system', accent = DEFAULT_ACCENT, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo(() => createTheme(scheme, accent), [scheme, accent]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
        {children}
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
