import * as SecureStore from 'expo-secure-store';

/** Storage for secrets. Keys may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

// iOS can launch the app while the phone is locked, when the default class is unreadable.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
