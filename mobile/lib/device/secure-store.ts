import * as keychain from 'expo-secure-store';
import type { SecureStore } from '../ports/secure-store';

// The background task reads the token while the screen is locked.
const options = { keychainAccessible: keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  read: (name) => keychain.getItemAsync(name, options),
  write: (name, value) => keychain.setItemAsync(name, value, options),
  erase: (name) => keychain.deleteItemAsync(name, options),
};
