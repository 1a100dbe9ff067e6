import type { EarlierVersion, Entry, Party, Sauda } from '@tarazu/domain/books';
import type { bookHistory, EntryRow, PartyRow, SaudaRow } from '#schema/books';
import type { Book } from './book';

import { partyNameKey } from '@tarazu/domain/books';

export const toParty = ({ userId, revision, nameKey, ...party }: PartyRow): Party => party;
export const toEntry = ({ userId, revision, ...entry }: EntryRow): Entry => entry;

export function toEarlierVersion({ replacedAt, record }: typeof bookHistory.$inferSelect): EarlierVersion {
  return { replacedAt: replacedAt.toISOString(), record };
}

// An update skips a value that is undefined, so whatever a record leaves out is written as null.

export function toPartyRow(book: Book, party: Party): PartyRow {
  return {
    ...party,
    userId: book.userId,
    revision: book.nextRevision(),
    nameKey: partyNameKey(party.name),
    phone: party.phone || null,
    mergedIntoId: party.mergedIntoId ?? null,
    accountId: party.accountId ?? null,
  };
}

export function toEntryRow(book: Book, entry: Entry): EntryRow {
  return {
    ...entry,
    userId: book.userId,
    revision: book.nextRevision(),
    partyId: entry.partyId ?? null,
    note: entry.note || null,
    tradeId: entry.tradeId ?? null,
    billNumber: entry.billNumber || null,
    paymentMode: entry.paymentMode ?? null,
    dueDate: entry.dueDate ?? null,
    lot: entry.lot ?? null,
    receivedOn: entry.receivedOn ?? null,
    saudaId: entry.saudaId ?? null,
    saudaNumber: entry.saudaNumber ?? null,
  };
}

export function toSaudaRow(book: Book, { commodity, ...sauda }: Sauda): SaudaRow {
  return {
    ...sauda,
    userId: book.userId,
    revision: book.nextRevision(),
    bags: sauda.bags ?? null,
    terms: sauda.terms || null,
    sellerBrokerage: sauda.sellerBrokerage ?? null,
    buyerBrokerage: sauda.buyerBrokerage ?? null,
  };
}
