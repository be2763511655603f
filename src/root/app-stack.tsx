import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from 'expo-router';
import { NoticeCard } from '@/features/notices/notice-card';
import { Paywall } from '@/features/pro/paywall';
import { useSettings } from '@/features/settings/use-settings';
import { Failed } from '@/ui/states';
import { useTheme } from '@/ui/theme';

export function AppStack() {
  const { onboardingDone } = useSettings();
  const { colors, scheme } = useTheme();
  return (
    // The navigation theme colors the native container, which is visible during a transition.
    <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <Paywall />
      <NoticeCard />
    </ThemeProvider>
  );
}

/** A screen that throws must not take the recorder down with it. */
export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  return <Failed title="This screen failed. Your rides are safe." error={error} onRetry={retry} />;
}
