import type { Syncing } from './store/keepInSync';

import { crashReports } from '#platform/crashes';
import { whenOnline } from '#platform/network';
import { serverUrl } from '#platform/settings';
import { bulkStorage } from '#platform/storage';
import { $endedBy, $session, restoreSession } from '#state';
import { Books } from './store/books';
import { keepInSync } from './store/keepInSync';
import { booksServer } from './store/server';

export interface OpenBooks {
  userId: string;
  books: Books;
  syncing: Syncing;
}

let open: OpenBooks | undefined;

export function booksOf(userId: string): OpenBooks {
  if (open?.userId !== userId) {
    const holding = { userId, bookId: userId };
    const books = new Books(holding, bulkStorage, booksServer(serverUrl, holding));
    open = { userId, books, syncing: keepInSync(() => books.sync()) };
  }
  return open;
}

/** The phone's background task: entries made out of range reach the server without the app being opened again. */
export async function sendInBackground(): Promise<void> {
  await restoreSession();
  const userId = $session.get()?.user.id;
  if (!userId) return;

  const { books } = booksOf(userId);
  await books.load();
  if (books.$state.get().queue.every(({ refusal }) => refusal)) return;
  await whenOnline();
  await books.sync();
}

$session.listen((session, previous) => {
  if (!open || open.userId === session?.user.id) return;
  open.syncing.stop();
  // A restore ends the sessions begun since its backup, and then this copy may hold entries that exist nowhere else.
  if ($endedBy.get() === 'server' && !previous?.user.hiddenAt) open.books.close();
  else open.books.forgetCopy().catch(crashReports.report);
  open = undefined;
});
