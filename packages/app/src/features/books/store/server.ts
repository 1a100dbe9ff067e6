import type { Versioned } from '@tarazu/domain/books';
import type { AppRoutes } from '@tarazu/server/routes';
import type { BookChange, BooksServer } from './changes';

import { hc } from 'hono/client';

import { bookChangesSchema } from '@tarazu/domain/books';
import { fetchWithin, isRefused, json, NetworkError } from '#api';
import { $session } from '#state';
import { changeSchema } from './changes';

type BooksApi = ReturnType<typeof hc<AppRoutes>>;

/** "Sign in" and "update the app" find no fault in the change. */
const WAITING_STATUSES = [401, 426];

function request({ ledger, saudas }: BooksApi, queued: BookChange): Promise<{ json(): Promise<unknown> }> {
  const change = changeSchema.encode(queued);
  const { id } = change;
  const editing = <Fields>(
    base: { id: string; version: string },
    fields: Fields,
  ): { param: { id: string }; json: Fields & Versioned } => ({
    param: { id: base.id },
    json: { ...fields, version: base.version, changeId: id },
  });

  switch (change.kind) {
    case 'addEntry':
      return ledger.$post({ json: { ...change.fields, id } });
    case 'editEntry':
      return ledger[':id'].$put(editing(change.base, change.fields));
    case 'voidEntry':
      return ledger[':id'].void.$post(editing(change.base, {}));
    case 'markReceived':
      return ledger.receipts.$post({
        json: { entryIds: change.entryIds, receivedOn: change.receivedOn, changeId: id },
      });
    case 'addParty':
      return ledger.parties.$post({ json: { ...change.fields, namesake: change.namesake, id } });
    case 'editParty':
      return ledger.parties[':id'].$put(editing(change.base, change.fields));
    case 'mergeParty':
      return ledger.parties[':id'].merge.$post(editing(change.base, { intoId: change.intoId }));
    case 'addSauda':
      return saudas.$post({ json: { ...change.fields, number: change.number, id } });
    case 'editSauda':
      return saudas[':id'].$put(editing(change.base, change.fields));
    case 'voidSauda':
      return saudas[':id'].void.$post(editing(change.base, {}));
    case 'saveCharges':
      return ledger.charges.$put({ json: { ...change.fields, version: change.base.version, changeId: id } });
  }
}

export function booksServer(address: string, userId: string): BooksServer {
  const api = hc<AppRoutes>(address, {
    async fetch(...call: Parameters<typeof fetch>) {
      // A request carries the token of whoever is signed in now, and a queue must never reach another user's books.
      if ($session.get()?.user.id !== userId) throw new NetworkError('Signed out');
      return fetchWithin()(...call);
    },
  });

  return {
    async send(change) {
      try {
        // Reading the body tells the server's "OK" from that of a Wi-Fi sign-in page.
        await json(request(api, change));
        return undefined;
      } catch (error) {
        if (!isRefused(error) || WAITING_STATUSES.includes(error.status)) throw error;
        return { code: error.code, message: error.message };
      }
    },
    changesAfter: async (cursor) =>
      bookChangesSchema.decode(await json(api.ledger.changes.$get({ query: { cursor } }))),
  };
}
