import type { ListedBook } from '@tarazu/domain/books';

import { useStore } from '@nanostores/react';
import * as z from 'zod';

import { listedBookSchema } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { userStore, useUser } from '#state';

/** As last heard, the user's own first. One that they have left stays, with no members, so that it can still be named. */
export const $knownBooks = userStore('books.known', { schema: z.array(listedBookSchema), initial: [] });

export const $chosenBookId = userStore('books.chosen', { schema: z.string().nullable(), initial: null });

export function rememberBooks(listed: ListedBook[]): void {
  const left = $knownBooks.get().filter((known) => !listed.some(({ id }) => id === known.id));
  $knownBooks.set([...listed, ...left.map((book) => ({ ...book, members: [] }))]);
  // From here on only the user changes books, so that no entry lands in one that they did not mean.
  if (!$chosenBookId.get()) $chosenBookId.set(listed[0]?.id ?? null);
}

export function useBookId(): string {
  const { id } = useUser();
  return useStore($chosenBookId) ?? id;
}

export function useCurrentBook(): ListedBook {
  const { id: userId, name, roleType } = useUser();
  const id = useBookId();
  const own: ListedBook = {
    id,
    name,
    role: 'owner',
    ownerRoleType: roleType,
    closing: false,
    members: [{ id: userId, name, role: 'owner' }],
  };
  return useStore($knownBooks).find((book) => book.id === id) ?? own;
}

/** Names an author. It gives nothing in a book that nobody else has ever been in. */
export function useAuthorName(): (authorId: string | null | undefined) => string | undefined {
  const t = useT();
  const { members } = useCurrentBook();
  return (authorId) => {
    const author = members.find(({ id }) => id === authorId);
    return author && members.length === 1 ? undefined : (author?.name ?? t('members.formerMember'));
  };
}
