import type { BookRole } from '@tarazu/domain/books';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { HttpEnv } from '#platform/http';

import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { bookMembers } from '#schema/bookMembers';
import { books } from '#schema/books';

export interface BookAccess {
  bookId: string;
  ownerId: string;
  name: string | null;
  userId: string;
  role: BookRole;
}

/** A book, as one user has opened it. */
export type OpenBook = BookAccess & { platform: Platform };

/** The user's own book first, even before it has a row. Being staff, or in an owner's organisation, opens nothing. */
export async function listAccess(db: Database, userId: string): Promise<BookAccess[]> {
  const columns = { bookId: books.id, ownerId: books.ownerId, name: books.name, homeOf: books.homeOf };
  const rows = await db
    .select({ ...columns, role: sql<BookRole>`'owner'` })
    .from(books)
    .where(eq(books.ownerId, userId))
    .unionAll(
      db
        .select({ ...columns, role: sql<BookRole>`${bookMembers.role}` })
        .from(bookMembers)
        .innerJoin(books, eq(books.id, bookMembers.bookId))
        .where(and(eq(bookMembers.userId, userId), isNotNull(bookMembers.role))),
    );
  const [[home], others] = partition(rows, ({ homeOf }) => homeOf === userId);
  const unwritten = { bookId: userId, ownerId: userId, name: null, role: 'owner' } as const;
  return [home ?? unwritten, ...others].map((book) => ({ ...book, userId }));
}

export async function findAccess(db: Database, userId: string, bookId?: string): Promise<BookAccess> {
  const access = (await listAccess(db, userId)).find((book) => !bookId || book.bookId === bookId);
  if (!access) throw new Refusal('missing', 'book_unknown');
  return access;
}

/** Without the owner. */
export async function listMemberIds(db: Database, bookId: string): Promise<string[]> {
  const present = and(eq(bookMembers.bookId, bookId), isNotNull(bookMembers.role));
  return (await db.select().from(bookMembers).where(present)).map(({ userId }) => userId);
}

interface BookRequest {
  var: Pick<HttpEnv['Variables'], 'platform' | 'user'>;
  req: { valid(part: 'query'): { bookId?: string } };
}

/** For a route whose query has `bookId`. */
export async function openBook({ var: { platform, user }, req }: BookRequest): Promise<OpenBook> {
  return { ...(await findAccess(platform.db, user.id, req.valid('query').bookId)), platform };
}
