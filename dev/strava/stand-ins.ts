import type { WebBrowserResultType } from 'expo-web-browser';
import type { StravaPlatform } from '@/features/strava/platform';
import { createBrowserSignIn, type WebBrowserLibrary } from '@/platform/strava/browser-sign-in';
import { readStravaConfig } from '@/platform/strava/config';
import { createNetwork, type NetworkLibrary } from '@/platform/strava/network';
import { createVault, type SecureStoreLibrary } from '@/platform/strava/vault';
import { createKnob, type Knob } from '../memory';
import type { World } from '../world';
import { CLIENT, type Consent } from './controls';

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

type Keychain = Record<string, { value: string; accessible?: number } | undefined>;

export function createStravaStandIns(world: World) {
  const siteUrl = world.remember('stravaUrl', process.env.EXPO_PUBLIC_DEV_STRAVA_URL).get();
  const relayUrl = world.remember('stravaRelayUrl', siteUrl && `${siteUrl}/relay`).get();
  const consent = createKnob<Consent>('authorize');
  const keychain = world.remember<Keychain>('keychain', {});
  const keychainBroken = createKnob(false);

  const platform: StravaPlatform = {
    stravaConfig: () =>
      readStravaConfig({ scheme: 'bikecomputer', clientId: CLIENT.id, siteUrl, relayUrl }),
    stravaVault: createVault(secureStore(world, keychain, keychainBroken)),
    network: createNetwork(networkLibrary(world), world.fetch),
    signInWithBrowser: createBrowserSignIn(webBrowser(world, consent)),
  };
  return { platform, siteUrl, consent, keychain, keychainBroken };
}

function secureStore(
  world: World,
  keychain: Knob<Keychain>,
  broken: Knob<boolean>,
): SecureStoreLibrary {
  function reach(accessible: number | undefined) {
    const locked = !world.appActive.get() && accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (locked || broken.get()) throw new Error('User interaction is not allowed.');
  }
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getItemAsync(key) {
      const item = keychain.get()[key];
      if (item) reach(item.accessible);
      return item?.value ?? null;
    },
    async setItemAsync(key, value, options) {
      const accessible = options?.keychainAccessible;
      reach(accessible);
      keychain.set({ ...keychain.get(), [key]: { value, accessible } });
    },
    deleteItemAsync: async (key) => keychain.set({ ...keychain.get(), [key]: undefined }),
  };
}

function networkLibrary({ online }: World): NetworkLibrary {
  const state = () => ({ isConnected: online.get(), isInternetReachable: online.get() });
  return {
    getNetworkStateAsync: async () => state(),
    addNetworkStateListener: (listener) => ({ remove: online.subscribe(() => listener(state())) }),
  };
}

function webBrowser(world: World, consent: Knob<Consent>): WebBrowserLibrary {
  return {
    async openAuthSessionAsync(url) {
      // A page that does not load, or shows an error, offers no choice but to close it.
      const choices: Partial<Record<Consent, string>> = await world.fetch(url).then(
        (page) => page.json(),
        () => ({}),
      );
      const redirect = choices[consent.get()];
      if (redirect) return { type: 'success', url: redirect };
      return { type: 'cancel' as WebBrowserResultType.CANCEL };
    },
  };
}
