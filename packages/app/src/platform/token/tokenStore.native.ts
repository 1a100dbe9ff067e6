import type { TokenStore } from './types';

import EncryptedStorage from 'react-native-encrypted-storage';

import { whenInForeground } from '../foreground';
import { storage } from '../storage';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain outlives an uninstall and this mark does not, so a fresh install never resumes an old session.
const SAVED_MARK_KEY = 'sessionToken:saved';

async function readKeychain(): Promise<string | null> {
  return (await EncryptedStorage.getItem(TOKEN_KEY)) ?? null;
}

export const tokenStore: TokenStore = {
  async read() {
    if (!storage.get(SAVED_MARK_KEY)) return null;
    // iOS may start the app for background work while the phone, and so its keychain, is locked. That is no sign-out.
    return readKeychain().catch(() => whenInForeground().then(readKeychain));
  },
  async save(token) {
    await EncryptedStorage.setItem(TOKEN_KEY, token);
    storage.set(SAVED_MARK_KEY, 'true');
  },
  async clear() {
    storage.remove(SAVED_MARK_KEY);
    // On iOS, removing a key that is absent is an error.
    if (await readKeychain()) await EncryptedStorage.removeItem(TOKEN_KEY);
  },
};
