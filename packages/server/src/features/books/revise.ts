import type { SQL } from 'drizzle-orm';
import type { Transaction } from '#platform/db';
import type { ledgerEntries, ledgerParties, saudas } from '#schema/books';
import type { Book } from './book';

import { and, eq, sql } from 'drizzle-orm';

import { changeBook } from './book';

type SyncedTable = typeof ledgerParties | typeof ledgerEntries | typeof saudas;

/** Changes many rows at once, in such a way that the user's phones fetch them. */
export async function reviseRows<Table extends SyncedTable>(
  { tx, userId, nextRevision }: Book,
  table: Table,
  where: SQL,
  values: Partial<Table['$inferSelect']>,
): Promise<void> {
  const synced: SyncedTable = table;
  const rows = await tx
    .select({ id: synced.id })
    .from(synced)
    .where(and(eq(synced.userId, userId), where));
  if (rows.length === 0) return;

  const ids = sql.param(rows.map(({ id }) => id));
  const revisions = sql.param(rows.map(() => nextRevision()));
  await tx
    .update(synced)
    .set({ ...values, revision: sql`revised.revision` })
    .from(sql`unnest(${ids}::uuid[], ${revisions}::bigint[]) as revised (id, revision)`)
    .where(and(eq(synced.userId, userId), eq(synced.id, sql`revised.id`)));
}

export async function reviseInAllBooks<Table extends SyncedTable>(
  tx: Transaction,
  table: Table,
  where: SQL,
  values: Partial<Table['$inferSelect']>,
): Promise<void> {
  const synced: SyncedTable = table;
  // Books are locked in one order, so that two such sweeps cannot deadlock.
  const owners = await tx.selectDistinct({ userId: synced.userId }).from(synced).where(where).orderBy(synced.userId);
  for (const { userId } of owners) await changeBook(tx, userId, (book) => reviseRows(book, table, where, values));
}
