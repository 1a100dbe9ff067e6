import type { Database, Transaction } from '#platform/db';
import type { NoneLeft, Unlisted } from '#schema/personalData';

import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { bookRecordsSchema, earlierVersionSchema, savedChargesSchema } from '@tarazu/domain/books';
import { bookHistory, books, ledgerEntries, ledgerParties, saudas } from '#schema/books';
import { readSaudas } from './queries';
import { toEarlierVersion } from './records';
import { reviseInAllBooks } from './revise';

const exportedSchema = bookRecordsSchema.extend({
  charges: savedChargesSchema.nullable(),
  earlierVersions: z.array(earlierVersionSchema),
});
type ExportedBooks = z.input<typeof exportedSchema>;

type Internal = 'userId' | 'revision' | 'chargesRevision' | 'lastChangeId' | 'lastChangeStamp' | 'lastEntryNumber';
export type EveryColumnExported = NoneLeft<
  | Unlisted<typeof books, Internal | keyof ExportedBooks>
  | Unlisted<typeof ledgerParties, Internal | 'nameKey' | keyof ExportedBooks['parties'][number]>
  | Unlisted<typeof ledgerEntries, Internal | keyof ExportedBooks['entries'][number]>
  | Unlisted<typeof saudas, Internal | keyof ExportedBooks['saudas'][number]>
  | Unlisted<typeof bookHistory, Internal | 'id' | keyof ExportedBooks['earlierVersions'][number]>
>;

/** Other people's books are theirs: they keep their entries and names, and lose only the link to this account. */
export async function eraseBooksOf(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(books).where(eq(books.userId, userId));
  await reviseInAllBooks(tx, ledgerParties, eq(ledgerParties.accountId, userId), { accountId: null });
}

export async function exportBooksOf(db: Database, userId: string): Promise<ExportedBooks> {
  const [book] = await db.select().from(books).where(eq(books.userId, userId));
  const parties = await db
    .select()
    .from(ledgerParties)
    .where(eq(ledgerParties.userId, userId))
    .orderBy(ledgerParties.nameKey);
  const entries = await db
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.userId, userId))
    .orderBy(ledgerEntries.number);
  const history = await db
    .select()
    .from(bookHistory)
    .where(eq(bookHistory.userId, userId))
    .orderBy(bookHistory.revision);
  return exportedSchema.encode({
    parties,
    entries,
    saudas: await readSaudas(db, eq(saudas.userId, userId)),
    charges: book?.charges ?? null,
    earlierVersions: history.map(toEarlierVersion),
  });
}
