import type * as ExpoNetwork from 'expo-network';
import type { Network } from '@/features/strava/platform';

export type NetworkLibrary = Pick<
  typeof ExpoNetwork,
  'getNetworkStateAsync' | 'addNetworkStateListener'
>;

export function createNetwork(library: NetworkLibrary, send: Network['fetch']): Network {
  return {
    fetch: (url, init) => send(url, init),
    isOnline: async () => isOnline(await library.getNetworkStateAsync()),
    watchOnline(listener) {
      const subscription = library.addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}

/** An unknown state is worth a try. */
function isOnline({ isConnected, isInternetReachable }: ExpoNetwork.NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}
