import type { BookQuery, EarlierVersion, NamedEntry, NamedSauda, PartyWithBalance, Sauda } from '@tarazu/domain/books';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';

import { and, desc, eq, gte, inArray, lt, lte, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import { BALANCE_SIGN, brokerageAmount, ENTRY_TYPES, partyNameKey } from '@tarazu/domain/books';
import { dayField, idField, textField } from '@tarazu/domain/input';
import { addPaise } from '@tarazu/domain/money';
import { readCursor, toPage } from '#platform/http';
import { bookHistory, ledgerEntries, ledgerParties, saudas } from '#schema/books';
import { commodities } from '#schema/catalogue';
import { ownRecord } from './book';
import { findParty, unmergedPartiesOf } from './parties';
import { toEarlierVersion } from './records';

const datedKey = z.tuple([dayField, z.int32()]);
const namedKey = z.tuple([textField(1000), idField]);

const signs = ENTRY_TYPES.map((type) => `when '${type}' then ${BALANCE_SIGN[type]}`);
const signOfType = sql`case ${ledgerEntries.type} ${sql.raw(signs.join(' '))} end`;

/** What the lists of entries and of saudas both filter by. */
function bookFilter(table: typeof ledgerEntries | typeof saudas, userId: string, query: BookQuery): SQL | undefined {
  const after = readCursor(query.cursor, datedKey);
  return and(
    eq(table.userId, userId),
    query.includeVoided ? undefined : eq(table.voided, false),
    query.from ? gte(table.date, query.from) : undefined,
    query.to ? lte(table.date, query.to) : undefined,
    after && sql`(${table.date}, ${table.number}) < (${after[0]}, ${after[1]})`,
  );
}

async function filteredPartyId(db: Database, userId: string, { partyId }: BookQuery): Promise<string | undefined> {
  return partyId && ((await findParty(db, userId, partyId))?.id ?? partyId);
}

async function readEntries(db: Database, where: SQL | undefined, limit: number): Promise<NamedEntry[]> {
  const rows = await db
    .select({ entry: ledgerEntries, partyName: ledgerParties.name })
    .from(ledgerEntries)
    .leftJoin(
      ledgerParties,
      and(eq(ledgerParties.userId, ledgerEntries.userId), eq(ledgerParties.id, ledgerEntries.partyId)),
    )
    .where(where)
    .orderBy(desc(ledgerEntries.date), desc(ledgerEntries.number))
    .limit(limit);
  return rows.map(({ entry, partyName }) => ({ ...entry, partyName }));
}

export async function getEntry(db: Database, userId: string, id: string): Promise<NamedEntry | undefined> {
  return (await readEntries(db, ownRecord(ledgerEntries, userId, id), 1))[0];
}

export async function listEntries(db: Database, userId: string, query: BookQuery): Promise<Page<NamedEntry>> {
  const partyId = await filteredPartyId(db, userId, query);
  const where = and(bookFilter(ledgerEntries, userId, query), partyId ? eq(ledgerEntries.partyId, partyId) : undefined);
  return toPage(await readEntries(db, where, query.limit + 1), query.limit, ({ date, number }) => [date, number]);
}

export async function readSaudas(db: Database, where: SQL | undefined, limit?: number): Promise<Sauda[]> {
  const query = db
    .select({ sauda: saudas, commodity: { name: commodities.name, nameHi: commodities.nameHi } })
    .from(saudas)
    .innerJoin(commodities, eq(commodities.id, saudas.commodityId))
    .where(where)
    .orderBy(desc(saudas.date), desc(saudas.number));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map(({ sauda: { userId, revision, ...sauda }, commodity }) => ({ ...sauda, commodity }));
}

async function withNames(db: Database, userId: string, list: Sauda[]): Promise<NamedSauda[]> {
  const ids = list.flatMap(({ sellerId, buyerId }) => [sellerId, buyerId]);
  const parties = await db
    .select()
    .from(ledgerParties)
    .where(and(eq(ledgerParties.userId, userId), inArray(ledgerParties.id, ids)));
  const names = new Map(parties.map(({ id, name }) => [id, name]));
  return list.map((sauda) => ({
    ...sauda,
    sellerName: names.get(sauda.sellerId) ?? '',
    buyerName: names.get(sauda.buyerId) ?? '',
    sellerBrokerageAmount: brokerageAmount(sauda, 'seller'),
    buyerBrokerageAmount: brokerageAmount(sauda, 'buyer'),
  }));
}

export async function getSauda(db: Database, userId: string, id: string): Promise<NamedSauda | undefined> {
  return (await withNames(db, userId, await readSaudas(db, ownRecord(saudas, userId, id))))[0];
}

export async function listSaudas(db: Database, userId: string, query: BookQuery): Promise<Page<NamedSauda>> {
  const partyId = await filteredPartyId(db, userId, query);
  const ofParty = partyId ? or(eq(saudas.sellerId, partyId), eq(saudas.buyerId, partyId)) : undefined;
  const list = await readSaudas(db, and(bookFilter(saudas, userId, query), ofParty), query.limit + 1);
  return toPage(await withNames(db, userId, list), query.limit, ({ date, number }) => [date, number]);
}

async function readParties(db: Database, where: SQL | undefined, limit: number): Promise<PartyWithBalance[]> {
  const moved = db
    .select({
      paise: sql`coalesce(sum(${signOfType} * ${ledgerEntries.amount}), 0)`.mapWith(ledgerEntries.amount).as('paise'),
    })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.userId, ledgerParties.userId),
        eq(ledgerEntries.partyId, ledgerParties.id),
        eq(ledgerEntries.voided, false),
      ),
    )
    .as('moved');
  const rows = await db
    .select({ party: ledgerParties, moved: moved.paise })
    .from(ledgerParties)
    .crossJoinLateral(moved)
    .where(where)
    .orderBy(ledgerParties.nameKey, ledgerParties.id)
    .limit(limit);
  return rows.map((row) => ({ ...row.party, balance: addPaise(row.party.openingBalance, row.moved) }));
}

export async function getParty(db: Database, userId: string, id: string): Promise<PartyWithBalance | undefined> {
  const party = await findParty(db, userId, id);
  return party && (await readParties(db, ownRecord(ledgerParties, userId, party.id), 1))[0];
}

export async function listParties(
  db: Database,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PartyWithBalance>> {
  const after = readCursor(cursor, namedKey);
  const later = after && sql`(${ledgerParties.nameKey}, ${ledgerParties.id}) > (${after[0]}, ${after[1]})`;
  const parties = await readParties(db, and(unmergedPartiesOf(userId), later), limit + 1);
  return toPage(parties, limit, ({ name, id }) => [partyNameKey(name), id]);
}

/** Newest first. */
export async function listHistory(
  db: Database,
  userId: string,
  id: string,
  { limit, cursor }: PageQuery,
): Promise<Page<EarlierVersion>> {
  const before = readCursor(cursor, z.int());
  const rows = await db
    .select()
    .from(bookHistory)
    .where(and(ownRecord(bookHistory, userId, id), before ? lt(bookHistory.revision, before) : undefined))
    .orderBy(desc(bookHistory.revision))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ revision }) => revision);
  return { items: items.map(toEarlierVersion), nextCursor };
}
