import type { AppRoutes } from '@tarazu/server/routes';
import type { Holding } from './disk';
import type { SyncWithServer } from './queue';

import { hc } from 'hono/client';

import { fetchWithin, json, NetworkError } from '#api';
import { $session } from '#state';

export function booksServer(address: string, { userId, bookId }: Holding): SyncWithServer {
  const api = hc<AppRoutes>(address, {
    async fetch(...call: Parameters<typeof fetch>) {
      // A request carries the token of whoever is signed in now, and a queue must never be sent as another user's.
      if ($session.get()?.user.id !== userId) throw new NetworkError('Signed out');
      return fetchWithin()(...call);
    },
  });
  return (request) => json(api.ledger.sync.$post({ query: { bookId }, json: request }));
}
