import type { Query } from '#api';
import type { OpenBooks } from './session';
import type { BooksState } from './store/books';
import type { Act, QueuedChange } from './store/changes';
import type { Pages } from './store/pages';

import { useCallback, useContext, useSyncExternalStore } from 'react';
import { NavigationContext } from '@react-navigation/native';

import { Refusal } from '@tarazu/domain/messages';
import { crashReports } from '#platform/crashes';
import { newId } from '#platform/ids';
import { useEditionQuery } from '#queries/books';
import { useUser } from '#state';
import { booksOf } from './session';

export function useOpenBooks(): OpenBooks {
  return booksOf(useUser().id);
}

/** A screen under another is not drawn again for each change. It catches up when it is back on top. */
export function useBooks(): BooksState {
  const { $state } = useOpenBooks().books;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stopListening = $state.listen(() => navigation?.isFocused() !== false && redraw());
      const stopWatchingFocus = navigation?.addListener('focus', redraw);
      return () => {
        stopListening();
        stopWatchingFocus?.();
      };
    },
    [$state, navigation],
  );
  return useSyncExternalStore(subscribe, $state.get);
}

/** Changes that the server does not have, refused ones included. */
export function useUnsentCount(): number {
  const { queue, unreadable } = useBooks();
  return queue.length + unreadable;
}

/** Reads from the device, and again whenever the books change. */
export function useBooksQuery<Data>(key: unknown[], query: (pages: Pages) => Promise<Data>): Query<Data> {
  const { books } = useOpenBooks();
  return useEditionQuery(useBooks().edition, key, () => books.glance(query));
}

/** Resolves to the change's id once it is on disk. A correction keeps the id of the refused change that it replaces. */
export function useRecord(): (act: Act, replacing?: QueuedChange) => Promise<string> {
  const { books, syncing } = useOpenBooks();
  return async (act, replacing) => {
    // A refused party's id may by now stand for its namesake.
    const id = replacing && act.kind !== 'addParty' ? replacing.change.id : newId();
    await books.record({ ...act, id }, replacing).catch((error: unknown) => {
      crashReports.report(error);
      throw new Refusal('unavailable', 'books_not_stored');
    });
    void syncing.soon();
    return id;
  };
}

export function useRefusedChange(changeId: string | undefined): QueuedChange | undefined {
  return useBooks().queue.find(({ change, refusal }) => refusal && change.id === changeId);
}
