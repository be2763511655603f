import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Suspense, use, useEffect, type ComponentType } from 'react';
import type { ViewPlatform } from '@/features/view-platform';
import { Failed } from '@/ui/states';
import { Providers } from './providers';
import type { Services } from './services';
import { Themed } from './themed';

const FONTS = { Barlow_500Medium, Barlow_600SemiBold, BarlowSemiCondensed_600SemiBold };
const routes = require.context('../app');

export function createRoot(services: Promise<Services>, views: ViewPlatform): ComponentType {
  const starting = Promise.allSettled([services]);

  function App() {
    const [start] = use(starting);
    if (start.status === 'rejected') return <StartFailure error={start.reason} />;
    return (
      <Providers services={start.value} views={views}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  }

  return function Root() {
    const [fontsLoaded, fontError] = useFonts(FONTS);
    return <Suspense>{(fontsLoaded || fontError) && <App />}</Suspense>;
  };
}

function StartFailure({ error }: { error: unknown }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Themed>
      <Failed title="Bike Computer could not start" error={error} />
    </Themed>
  );
}
