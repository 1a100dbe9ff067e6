import type {
  ListedBook,
  MemberRole,
  NewBookInvitation,
  ReceivedBookInvitation,
  SentBookInvitation,
} from '@tarazu/domain/books';
import type { Query } from '#api';

import { api, invalidate, itemsOf, json, useApiQuery, write } from '#api';

const book = api.books[':id'];
const received = api['book-invitations'];
const KEY = ['bookMembers'];

type OfMember = { id: string; userId: string };

export const refreshBookList = (): Promise<void> => invalidate(KEY);

export function useBookList(): Query<ListedBook[]> {
  return useApiQuery([...KEY, 'books'], api.books.$get, {}, { select: itemsOf });
}

export function useSentBookInvitations(id: string): Query<SentBookInvitation[]> {
  return useApiQuery([...KEY, 'sent', id], book.invitations.$get, { param: { id } }, { select: itemsOf });
}

export function useBookInvitations(): Query<ReceivedBookInvitation[]> {
  return useApiQuery([...KEY, 'received'], received.$get, {}, { select: itemsOf });
}

export const renameBook = write([KEY], ({ id, name }: Pick<ListedBook, 'id' | 'name'>) =>
  book.$patch({ param: { id }, json: { name } }),
);
export const handOverBook = write([KEY], ({ id, ...to }: OfMember & { name: string }) =>
  book['hand-over'].$post({ param: { id }, json: to }),
);
export const setBookRole = write([KEY], ({ role, ...param }: OfMember & { role: MemberRole }) =>
  book.members[':userId'].$put({ param, json: { role } }),
);
export const removeFromBook = write([KEY], (param: OfMember) => book.members[':userId'].$delete({ param }));

export const inviteToBook = write([KEY], ({ id, ...invitation }: NewBookInvitation & { id: string }) =>
  book.members.$post({ param: { id }, json: invitation }),
);
export const revokeBookInvitation = write([KEY], (param: { id: string; invitationId: string }) =>
  book.invitations[':invitationId'].$delete({ param }),
);
export const acceptBookInvitation = write([KEY], (id: string) => json(received[':id'].accept.$post({ param: { id } })));
export const declineBookInvitation = write([KEY], (id: string) => received[':id'].decline.$post({ param: { id } }));
