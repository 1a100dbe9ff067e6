import type { TokenStore } from './types';

import EncryptedStorage from 'react-native-encrypted-storage';

import { whenInForeground } from '../foreground';
import { storage } from '../storage';

export function secretAt(key: string): TokenStore {
  // The iOS keychain outlives an uninstall and this mark does not, so a fresh install never resumes an old session.
  const savedMark = `${key}:saved`;
  const readKeychain = async (): Promise<string | null> => (await EncryptedStorage.getItem(key)) ?? null;

  return {
    async read() {
      if (!storage.get(savedMark)) return null;
      // iOS may start the app for background work while the phone, and so its keychain, is locked. That is no sign-out.
      return readKeychain().catch(() => whenInForeground().then(readKeychain));
    },
    async save(token) {
      await EncryptedStorage.setItem(key, token);
      storage.set(savedMark, 'true');
    },
    async clear() {
      storage.remove(savedMark);
      // On iOS, removing a key that is absent is an error.
      if (await readKeychain()) await EncryptedStorage.removeItem(key);
    },
  };
}
