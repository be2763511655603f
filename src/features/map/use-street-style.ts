import { useQuery } from '@tanstack/react-query';
import { withTimeout } from '@/core/with-timeout';
import { useTheme } from '@/ui/theme';
import { useServices } from '../use-services';
import { useViewPlatform } from '../view-platform';
import { downloadStyle, readKeptStyle } from './street-map';

const RETRY_MS = 30_000;
/** With a weak signal a request can stay pending indefinitely, which would block every retry. */
const TIMEOUT_MS = 20_000;

/** Given only an address, MapLibre would draw nothing, not even the trace, until the style came. */
export function useStreetStyle(inView: boolean) {
  const { database, clock } = useServices();
  const { streetMap } = useViewPlatform();
  const url = streetMap.styleUrls[useTheme().scheme];

  const kept = useQuery({
    queryKey: ['kept map style', url],
    queryFn: () => readKeptStyle(database, url),
    gcTime: Infinity,
  });
  const downloaded = useQuery({
    queryKey: ['map style', url],
    queryFn: () =>
      withTimeout(clock, TIMEOUT_MS, (signal) => downloadStyle(database, streetMap, url, signal)),
    gcTime: Infinity,
    enabled: inView,
    refetchInterval: ({ state }) => (state.data || kept.data ? false : RETRY_MS),
  });

  return {
    ready: !kept.isPending,
    // A newer style waits for the next launch, so the map does not redraw under the rider.
    style: kept.data ?? downloaded.data,
    failed: downloaded.errorUpdateCount > 0,
  };
}
