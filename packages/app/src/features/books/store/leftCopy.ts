import type { Books } from './books';
import type { BooksServer } from './queue';

import { $session } from '#state';
import { PROGRESS } from './pages';

interface Circumstances {
  /** The user signed out on this device themselves. */
  signedOut?: boolean;
  /** The same book under the account that has now signed in with that user's contact. */
  heir?: () => Books;
}

/**
 * Erases the copy of a user whose session has ended, whether as lost, deleted or merely old. The exception is one that
 * holds what a restore has taken from the server: it waits for that user, under their old account or a new one.
 */
export async function settleLeftCopy(
  books: Books,
  server: BooksServer,
  { signedOut, heir }: Circumstances,
): Promise<'forgotten' | 'erased' | 'inherited' | 'kept'> {
  const { cursor } = await books.read((pages) => pages.read(PROGRESS));
  const standing = signedOut ? 'held' : await server.standingOfCopy(cursor).catch(() => undefined);
  if ($session.get()?.user.id === books.holding.userId) return 'kept';

  if (standing === 'held' || (standing === 'gone' && books.$state.get().role !== 'owner')) {
    await books.forgetCopy();
    return 'forgotten';
  }
  if (standing === 'orphaned' && heir) await heir().inherit(books);
  else if (standing !== 'erased') return 'kept';
  await books.erase();
  return standing === 'erased' ? 'erased' : 'inherited';
}
