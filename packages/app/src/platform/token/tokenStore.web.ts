import type { TokenStore } from './types';

import { storage } from '../storage';

const TOKEN_KEY = 'sessionToken';

export const tokenStore: TokenStore = {
  read: async () => storage.get(TOKEN_KEY),
  save: async (token) => storage.set(TOKEN_KEY, token),
  clear: async () => storage.remove(TOKEN_KEY),
};
