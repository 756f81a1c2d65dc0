import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '@/data/account/session';

const KEY = 'session';

// Readable by the background task while the phone is locked, and never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
