import * as keychain from 'expo-secure-store';
import * as z from 'zod';
import { logError } from '../log';
import type { SecureStore } from '../ports/secure-store';

// The background task reads the token while the screen is locked.
const options = { keychainAccessible: keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android's DecryptException and KeyStoreException. Unlike a locked iOS keychain, they persist. */
const keystoreError = z.object({ code: z.enum(['ERR_DECRYPT', 'ERR_KEY_STORE']) });

export const secureStore: SecureStore = {
  async read(name) {
    try {
      return await keychain.getItemAsync(name, options);
    } catch (error) {
      if (!keystoreError.safeParse(error).success) throw error;
      logError(`decrypt ${name}`, error);
      return null;
    }
  },
  write: (name, value) => keychain.setItemAsync(name, value, options),
  erase: (name) => keychain.deleteItemAsync(name, options),
};
