import type * as SecureStore from 'expo-secure-store';
import type { Vault } from '@/features/strava/platform';

const KEY = 'strava';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export function createVault(library: SecureStoreLibrary): Vault {
  // By default an item cannot be read while the phone is locked, as it is in a jersey pocket.
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => library.getItemAsync(KEY, options),
    write: (secret) =>
      secret === null
        ? library.deleteItemAsync(KEY, options)
        : library.setItemAsync(KEY, secret, options),
  };
}
