import type { Entry, EntryEdit, EntryFields, Party, Receipt } from '@tarazu/domain/books';
import type { Book } from './book';

import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { writtenEntry } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { getUser } from '#features/accounts';
import { ledgerEntries } from '#schema/books';
import { trades } from '#schema/trades';
import { atVersion, ownRecord } from './book';
import { placeParty, updateParty } from './parties';
import { toEntry, toEntryRow } from './records';
import { reviseRows } from './revise';

export async function findEntry({ tx, userId }: Book, id: string): Promise<Entry | undefined> {
  const [row] = await tx
    .select()
    .from(ledgerEntries)
    .where(ownRecord(ledgerEntries, userId, id));
  return row && toEntry(row);
}

export async function putEntry(book: Book, entry: Omit<Entry, 'number'>, earlier: Entry | undefined): Promise<void> {
  const row = toEntryRow(book, { ...entry, number: earlier?.number ?? book.nextEntryNumber() });
  if (earlier) {
    book.replaced.push(earlier);
    await book.tx
      .update(ledgerEntries)
      .set(row)
      .where(ownRecord(ledgerEntries, book.userId, entry.id));
    return;
  }
  const { rowCount } = await book.tx.insert(ledgerEntries).values(row).onConflictDoNothing();
  if (rowCount === 0) throw new Refusal('conflict', 'books_id_taken', { field: 'id' });
}

/** Booking one's own deal ties the party to the other side's account, so the next deal finds it under any name. */
async function linkTrade(book: Book, tradeId: string, party: Party | undefined): Promise<void> {
  const { ownerId, counterpartyId } = trades;
  const [trade] = await book.tx.select({ ownerId, counterpartyId }).from(trades).where(eq(trades.id, tradeId));
  if (!trade) throw new Refusal('invalid', 'linked_trade_unknown', { field: 'tradeId' });

  const sides = [trade.ownerId, trade.counterpartyId];
  const accountId = sides.includes(book.userId) && sides.find((id) => id !== book.userId);
  if (!party || party.accountId || !accountId || (await getUser(book.tx, accountId)).deletedAt) return;
  await updateParty(book, { ...party, accountId });
}

export async function writeEntry(book: Book, fields: EntryFields, earlier?: Entry): Promise<void> {
  const { partyId, partyName, tradeId, type } = fields;
  const party = partyId || partyName ? await placeParty(book, 'partyName', partyId, partyName) : undefined;
  if (tradeId) await linkTrade(book, tradeId, type === 'sale' || type === 'purchase' ? party : undefined);

  const identity = { id: earlier?.id ?? book.changeId, version: book.changeId, partyId: party?.id };
  await putEntry(book, writtenEntry(fields, identity, earlier), earlier);
}

async function entryToChange(book: Book, id: string, version: string): Promise<Entry> {
  const entry = atVersion(await findEntry(book, id), version);
  if (entry.saudaId) throw new Refusal('conflict', 'entry_from_sauda');
  return entry;
}

export async function editEntry(book: Book, id: string, edit: EntryEdit): Promise<void> {
  await writeEntry(book, edit, await entryToChange(book, id, edit.version));
}

export async function voidEntry(book: Book, id: string, version: string): Promise<void> {
  const entry = await entryToChange(book, id, version);
  await putEntry(book, { ...entry, voided: true, version: book.changeId }, entry);
}

/** The mark is no part of what an edit writes, so it neither needs a version nor makes a new one. */
export async function markReceived(book: Book, { entryIds, receivedOn }: Receipt): Promise<void> {
  const wanted = sql`${inArray(ledgerEntries.id, entryIds)} and ${eq(ledgerEntries.type, 'brokerage')}`;
  const found = await book.tx.$count(ledgerEntries, and(eq(ledgerEntries.userId, book.userId), wanted));
  if (found < new Set(entryIds).size) throw new Refusal('invalid', 'receipt_not_brokerage', { field: 'entryIds' });

  // A day that another phone has already set stands.
  const where = receivedOn ? sql`${wanted} and ${isNull(ledgerEntries.receivedOn)}` : wanted;
  await reviseRows(book, ledgerEntries, where, { receivedOn });
}
