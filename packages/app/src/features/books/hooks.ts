import type { Kind, Step, Waiting } from '@tarazu/domain/books';
import type { Query } from '#api';
import type { OpenBooks } from './session';
import type { BooksState } from './store/books';
import type { Pages } from './store/pages';
import type { FormStart, QueuedChange } from './store/queue';

import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from '@nanostores/react';
import { NavigationContext } from '@react-navigation/native';
import { sum } from 'es-toolkit';

import { waitingKind } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { translate } from '#i18n';
import { crashReports } from '#platform/crashes';
import { newId } from '#platform/ids';
import { useEditionQuery } from '#queries/books';
import { useUser } from '#state';
import { toast } from '#ui';
import { useBookId } from './members/choice';
import { $unsentCounts, booksOf } from './session';
import { findRecord, residentsOf } from './store/reading';

export function useOpenBooks(): OpenBooks {
  return booksOf({ userId: useUser().id, bookId: useBookId() });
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

/** Changes to any book that the server does not have, refused ones included. */
export function useUnsentCount(): number {
  return sum(Object.values(useStore($unsentCounts)));
}

/** Reads from the device, and again whenever the books change. */
export function useBooksQuery<Data>(key: unknown[], query: (pages: Pages) => Promise<Data>): Query<Data> {
  const { books } = useOpenBooks();
  return useEditionQuery(books.holding.bookId, useBooks().edition, key, () => books.glance(query));
}

function refuseUnstored(error: unknown): never {
  if (error instanceof Refusal) throw error;
  crashReports.report(error);
  throw new Refusal('unavailable', 'books_not_stored');
}

/**
 * Resolves once the steps are on disk and showing, or throws the rule that they break.
 * It gives false where they wait for the owner, and so have made no record yet.
 */
export function useRecord(): (steps: Step | Step[], replacing?: QueuedChange) => Promise<boolean> {
  const { books, syncing } = useOpenBooks();
  return async (steps, replacing) => {
    const waiting = await books.record({ id: newId(), steps: [steps].flat() }, replacing).catch(refuseUnstored);
    void syncing.soon();
    if (waiting) toast.info(translate('attention.waits'));
    return !waiting;
  };
}

/** Records each step as a change of its own, and resolves to the refusals. */
export function useRecordEach(): (steps: Step[]) => Promise<Refusal[]> {
  const { books, syncing } = useOpenBooks();
  return async (steps) => {
    const refusals = await books
      .recordEach(steps.map((step) => ({ id: newId(), steps: [step] })))
      .catch(refuseUnstored);
    void syncing.soon();
    return refusals;
  };
}

/** The changes that wait for the owner's decision. */
export function useWaiting(): Waiting[] {
  return residentsOf(useBooks().overview, waitingKind).filter(({ voided }) => !voided);
}

/**
 * What a form starts from: the refused change `changeId`, else the record `id`, else the fields of `fresh`.
 * Its data is null where the change or the record is gone.
 */
export function useFormStart<Fields extends object, Content extends Partial<Fields>>(
  kind: Kind<Fields, Content>,
  { id, changeId, ...params }: { id?: string; changeId?: string } & Record<string, string | undefined>,
  fresh: (pages: Pages) => Promise<Partial<NoInfer<Fields>>> = async () => ({}),
): Query<FormStart<Fields, Content> | null> {
  const refused = useBooks().queue.find(({ change, refusal }) => refusal && change.id === changeId);
  return useBooksQuery(['formStart', kind.name, id, changeId, params], async (pages) => {
    const [step] = refused?.change.steps ?? [];
    if (step && 'fields' in step) {
      const record = step.action === 'edit' ? await findRecord(pages, kind, step.id) : undefined;
      return { fields: step.fields, record, refused };
    }
    if (!id) return changeId ? null : { fields: await fresh(pages) };
    const record = await findRecord(pages, kind, id);
    return record ? { fields: record, record } : null;
  });
}
