import type { AppRoutes } from '@tarazu/server/routes';
import type { Holding } from './disk';
import type { BooksServer } from './queue';

import { hc } from 'hono/client';

import { ApiError, fetchWithin, json, NetworkError } from '#api';
import { $session } from '#state';

export function booksServer(address: string, { userId, bookId }: Holding): BooksServer {
  const api = hc<AppRoutes>(address, { fetch: fetchWithin() });

  async function asHolder(...call: Parameters<typeof fetch>): Promise<Response> {
    // A request carries the token of whoever is signed in now, and a queue must never be sent as another user's.
    if ($session.get()?.user.id !== userId) throw new NetworkError('Signed out');
    return fetchWithin()(...call);
  }

  return {
    sync: (request) =>
      json(api.ledger.sync.$post({ query: { bookId }, json: request }, { fetch: asHolder })).catch((error: unknown) => {
        if (error instanceof ApiError && error.code === 'book_unknown') return undefined;
        throw error;
      }),
    standingOfCopy: async (cursor) =>
      (await json(api['book-copies'].check.$post({ json: { userId, bookId, cursor } }))).standing,
  };
}
