import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider, useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { ServicesContext } from '@/features/use-services';
import { ViewPlatformContext, type ViewPlatform } from '@/features/view-platform';
import type { Services } from './services';
import { Themed } from './themed';

// Queries read the phone's own database, so they wait for no network and go stale only on a write.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    mutations: { networkMode: 'always' },
  },
});

interface Props {
  services: Services;
  views: ViewPlatform;
  children: ReactNode;
}

export function Providers({ services, views, children }: Props) {
  const { theme, accent } = useAtomValue(services.settings.atom, { store: services.store });
  useEffect(() => views.setColorScheme(theme === 'system' ? 'unspecified' : theme), [views, theme]);
  return (
    <ServicesContext value={services}>
      <ViewPlatformContext value={views}>
        <StoreProvider store={services.store}>
          <QueryClientProvider client={queryClient}>
            <Themed theme={theme} accent={accent}>
              {children}
            </Themed>
          </QueryClientProvider>
        </StoreProvider>
      </ViewPlatformContext>
    </ServicesContext>
  );
}
