import type { Holding } from './store/disk';
import type { Syncing } from './store/keepInSync';

import { map } from 'nanostores';

import { whenOnline } from '#platform/network';
import { serverUrl } from '#platform/settings';
import { bulkStorage } from '#platform/storage';
import { $session, restoreSession } from '#state';
import { Books } from './store/books';
import { listHoldings } from './store/disk';
import { keepInSync } from './store/keepInSync';
import { waitingToBeSent } from './store/queue';
import { booksServer } from './store/server';

export interface OpenBooks {
  books: Books;
  syncing: Syncing;
}

/** The signed-in user's, by book. */
const opened = new Map<string, OpenBooks>();

/** By book: the changes that the server does not have, refused ones included. */
export const $unsentCounts = map<Record<string, number>>({});

export function booksOf(holding: Holding): OpenBooks {
  let open = opened.get(holding.bookId);
  if (!open) {
    const books = new Books(holding, bulkStorage, booksServer(serverUrl, holding));
    books.$state.listen(({ queue, unreadable }) => {
      if (opened.get(holding.bookId)?.books === books) $unsentCounts.setKey(holding.bookId, queue.length + unreadable);
    });
    opened.set(holding.bookId, (open = { books, syncing: keepInSync(() => books.sync()) }));
  }
  return open;
}

/** Opens every book of which the device holds something for the signed-in user. */
export async function openHeldBooks(): Promise<OpenBooks[]> {
  const holdings = await listHoldings(bulkStorage);
  return holdings.filter(({ userId }) => userId === $session.get()?.user.id).map(booksOf);
}

export function syncOpenBooks(): void {
  for (const { syncing } of opened.values()) void syncing.soon();
}

/** A change of this device's own needs no fetch: the reply to it brings the result. */
export function syncAfterChange({ bookId, changeId }: { bookId: string; changeId: string }): void {
  const open = opened.get(bookId);
  if (open?.books.$state.get().queue.every(({ change }) => change.id !== changeId)) void open.syncing.soon();
}

/** The phone's background task: entries made out of range reach the server without the app being opened again. */
export async function sendInBackground(): Promise<void> {
  await restoreSession();
  for (const { books } of await openHeldBooks()) {
    await books.load();
    const { queue, shutOut } = books.$state.get();
    if (shutOut || waitingToBeSent(queue).length === 0) continue;
    await whenOnline();
    await books.sync();
  }
}

$session.listen((session) => {
  for (const [bookId, { books, syncing }] of opened) {
    if (books.holding.userId === session?.user.id) continue;
    syncing.stop();
    books.close();
    opened.delete(bookId);
    $unsentCounts.set({});
  }
});
