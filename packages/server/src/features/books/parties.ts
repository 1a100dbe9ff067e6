import type { NewParty, Party, PartyEdit } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { Book } from './book';

import { randomUUID } from 'node:crypto';

import { and, eq, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import {
  addsNothingTo,
  mergedParties,
  PARTY_FIELDS,
  partyFieldsSchema,
  partyNameKey,
  refuseTooManyParties,
} from '@tarazu/domain/books';
import { parseOrRefuse } from '@tarazu/domain/input';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { ledgerEntries, ledgerParties, saudas } from '#schema/books';
import { atVersion, ownRecord } from './book';
import { toParty, toPartyRow } from './records';
import { reviseRows } from './revise';

/** The party that an id stands for today, through any merges. */
export async function findParty(db: Database, userId: string, id: string): Promise<Party | undefined> {
  const [row] = await db
    .select()
    .from(ledgerParties)
    .where(ownRecord(ledgerParties, userId, id));
  return row?.mergedIntoId ? findParty(db, userId, row.mergedIntoId) : row && toParty(row);
}

export function unmergedPartiesOf(userId: string): SQL | undefined {
  return and(eq(ledgerParties.userId, userId), isNull(ledgerParties.mergedIntoId));
}

async function partiesNamed({ tx, userId }: Book, name: string): Promise<Party[]> {
  const named = and(unmergedPartiesOf(userId), eq(ledgerParties.nameKey, partyNameKey(name)));
  return (await tx.select().from(ledgerParties).where(named).limit(2)).map(toParty);
}

async function insertParty(book: Book, party: Omit<Party, 'version'>): Promise<Party> {
  if (!party.mergedIntoId)
    refuseTooManyParties((await book.tx.$count(ledgerParties, unmergedPartiesOf(book.userId))) + 1);
  const added = { ...party, version: party.id };
  await book.tx.insert(ledgerParties).values(toPartyRow(book, added));
  return added;
}

export async function updateParty(book: Book, party: Party): Promise<void> {
  await book.tx
    .update(ledgerParties)
    .set(toPartyRow(book, party))
    .where(ownRecord(ledgerParties, book.userId, party.id));
}

/**
 * Finds the party of an entry or a sauda, adding it if it is new. When two phones have each made an id for one
 * new name, the later id becomes another name for the earlier.
 */
export async function placeParty(
  book: Book,
  field: string,
  id: string | null | undefined,
  name: string | null | undefined,
): Promise<Party> {
  const known = id && (await findParty(book.tx, book.userId, id));
  if (known) return known;
  if (!name) throw new Refusal('invalid', 'party_unknown', { field });

  const [match, namesake] = await partiesNamed(book, name);
  if (namesake) throw new Refusal('conflict', 'party_name_shared', { field });
  if (match && !id) return match;
  const added = await insertParty(book, {
    id: id ?? randomUUID(),
    name,
    openingBalance: ZERO_PAISE,
    mergedIntoId: match?.id,
  });
  return match ?? added;
}

export async function addParty(book: Book, { namesake, ...party }: NewParty): Promise<void> {
  if (await findParty(book.tx, book.userId, party.id)) throw new Refusal('conflict', 'books_id_taken', { field: 'id' });

  const [match, another] = namesake ? [] : await partiesNamed(book, party.name);
  if (another || (match && !addsNothingTo(match, party)))
    throw new Refusal('conflict', 'party_name_taken', { field: 'name' });
  await insertParty(book, match ? { ...party, openingBalance: ZERO_PAISE, mergedIntoId: match.id } : party);
}

export async function editParty(book: Book, id: string, { version, changeId, ...fields }: PartyEdit): Promise<void> {
  const party = atVersion(await findParty(book.tx, book.userId, id), version);
  await updateParty(book, { ...omit(party, PARTY_FIELDS), ...fields, version: book.changeId });
}

export async function mergeParty(book: Book, id: string, intoId: string): Promise<void> {
  const source = orNotFound(await findParty(book.tx, book.userId, id));
  const target = orNotFound(await findParty(book.tx, book.userId, intoId));
  if (id === intoId) throw new Refusal('invalid', 'party_merge_itself', { field: 'intoId' });
  // Another phone has joined the two already, one way round or the other.
  if (source.id === target.id) return;
  // It has joined some third party, which the user never asked to merge.
  if (source.id !== id) throw new Refusal('conflict', 'books_changed_elsewhere');

  for (const party of mergedParties(source, target, book.changeId)) {
    parseOrRefuse(partyFieldsSchema, { ...party, openingBalance: toRupees(party.openingBalance) });
    await updateParty(book, party);
  }
  // The entries keep their versions, so an edit of one that is queued on another phone still applies.
  await reviseRows(book, ledgerEntries, eq(ledgerEntries.partyId, id), { partyId: target.id });
  await reviseRows(book, saudas, eq(saudas.sellerId, id), { sellerId: target.id });
  await reviseRows(book, saudas, eq(saudas.buyerId, id), { buyerId: target.id });
  await reviseRows(book, ledgerParties, eq(ledgerParties.mergedIntoId, id), { mergedIntoId: target.id });
}
