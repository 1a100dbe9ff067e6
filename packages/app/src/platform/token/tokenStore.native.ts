import type { TokenStore } from '.';

import EncryptedStorage from 'react-native-encrypted-storage';

import { storage } from '../storage';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain outlives an uninstall and this mark does not, so a fresh install never resumes an old session.
const SAVED_MARK_KEY = 'sessionToken:saved';

export const tokenStore: TokenStore = {
  read: async () => (storage.get(SAVED_MARK_KEY) ? ((await EncryptedStorage.getItem(TOKEN_KEY)) ?? null) : null),
  async save(token) {
    await EncryptedStorage.setItem(TOKEN_KEY, token);
    storage.set(SAVED_MARK_KEY, 'true');
  },
  async clear() {
    storage.remove(SAVED_MARK_KEY);
    // On iOS, removing a key that is absent is an error.
    if (await EncryptedStorage.getItem(TOKEN_KEY)) await EncryptedStorage.removeItem(TOKEN_KEY);
  },
};
