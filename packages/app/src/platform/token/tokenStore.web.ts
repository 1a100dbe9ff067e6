import type { TokenStore } from './types';

import { storage } from '../storage';

export function secretAt(key: string): TokenStore {
  return {
    read: async () => storage.get(key),
    save: async (token) => storage.set(key, token),
    clear: async () => storage.remove(key),
  };
}
