import { omit } from 'es-toolkit';

import { translate } from '#i18n';
import { serverUrl } from '#platform/settings';
import { bulkStorage } from '#platform/storage';
import { $session, eraseUserStores, restoreSession } from '#state';
import { toast } from '#ui';
import { $holders } from './holders';
import { booksOf, syncOpenBooks } from './session';
import { Books } from './store/books';
import { listHoldings } from './store/disk';
import { settleLeftCopy } from './store/leftCopy';
import { booksServer } from './store/server';

/** Deals with the books of everyone who is no longer signed in on this device. */
export async function reviewLeftCopies(): Promise<void> {
  await restoreSession();
  await bulkStorage.withLock('books:review', async () => {
    for (const [userId, { contact, signedOut }] of Object.entries($holders.get())) {
      const user = $session.get()?.user;
      if (userId === user?.id) continue;

      const outcomes = [];
      for (const holding of (await listHoldings(bulkStorage)).filter((held) => held.userId === userId)) {
        const server = booksServer(serverUrl, holding);
        const books = new Books(holding, bulkStorage, server);
        const bookId = holding.bookId === userId ? user?.id : holding.bookId;
        const heir =
          user && bookId && contact && user.contact === contact
            ? () => booksOf({ userId: user.id, bookId }).books
            : undefined;
        outcomes.push(await settleLeftCopy(books, server, { signedOut, heir }).finally(() => books.close()));
      }
      if (outcomes.includes('inherited')) {
        toast.success(translate('members.broughtBack'));
        syncOpenBooks();
      }
      if (outcomes.includes('erased')) await eraseUserStores(userId);
      if (!outcomes.includes('kept') && userId !== $session.get()?.user.id)
        $holders.set(omit($holders.get(), [userId]));
    }
  });
}
