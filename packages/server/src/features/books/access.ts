import type { BookRole } from '@tarazu/domain/books';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { HttpEnv } from '#platform/http';

import { eq } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { books } from '#schema/books';

export interface BookAccess {
  bookId: string;
  ownerId: string;
  userId: string;
  role: BookRole;
}

/** A book, as one user has opened it. */
export type OpenBook = BookAccess & { platform: Platform };

/** Being staff, or in the owner's organisation, opens nothing. */
export async function findAccess(db: Database, userId: string, bookId?: string): Promise<BookAccess> {
  const own = await db.select().from(books).where(eq(books.ownerId, userId));
  const homeId = own.find(({ homeOf }) => homeOf === userId)?.id ?? userId;
  if (!bookId || bookId === homeId || own.some(({ id }) => id === bookId))
    return { bookId: bookId ?? homeId, ownerId: userId, userId, role: 'owner' };
  throw new Refusal('missing', 'book_unknown');
}

interface BookRequest {
  var: Pick<HttpEnv['Variables'], 'platform' | 'user'>;
  req: { valid(part: 'query'): { bookId?: string } };
}

/** For a route whose query has `bookId`. */
export async function openBook({ var: { platform, user }, req }: BookRequest): Promise<OpenBook> {
  return { ...(await findAccess(platform.db, user.id, req.valid('query').bookId)), platform };
}
