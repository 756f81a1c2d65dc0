/** The keychain. It outlasts AsyncStorage within a test, as it does a reinstall on iOS. */
export const keychain = { items: new Map<string, string>(), locked: false };

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after-first-unlock-this-device-only';

export async function getItemAsync(key: string) {
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.items.get(key) ?? null;
}

export const setItemAsync = jest.fn(async (key: string, value: string) => void keychain.items.set(key, value));

export function resetKeychain() {
  keychain.items.clear();
  keychain.locked = false;
}
