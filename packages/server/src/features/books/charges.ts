import type { ChargesEdit, SavedCharges } from '@tarazu/domain/books';
import type { Database } from '#platform/db';
import type { Book } from './book';

import { eq } from 'drizzle-orm';

import { NO_SAVED_CHARGES } from '@tarazu/domain/books';
import { books } from '#schema/books';
import { atVersion } from './book';

export async function getCharges(db: Database, userId: string): Promise<SavedCharges> {
  const [book] = await db.select({ charges: books.charges }).from(books).where(eq(books.userId, userId));
  return book?.charges ?? NO_SAVED_CHARGES;
}

export async function saveCharges(
  { tx, userId, changeId, nextRevision }: Book,
  { version, sale, purchase }: ChargesEdit,
): Promise<void> {
  atVersion(await getCharges(tx, userId), version);
  const charges = { sale, purchase, version: changeId };
  await tx.update(books).set({ charges, chargesRevision: nextRevision() }).where(eq(books.userId, userId));
}
