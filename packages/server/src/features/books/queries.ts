import type { BookQuery, BookRecord, EarlierVersion, KindOf, Party, Stored } from '@tarazu/domain/books';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { OpenBook } from './access';

import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { mapValues, memoize, omit, pickBy } from 'es-toolkit';
import * as z from 'zod';

import { findParty, headSchema, kindNamed, partiesOf, partyKind, partyNameKey } from '@tarazu/domain/books';
import { dayField, idField, textField } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { readCursor, toPage } from '#platform/http';
import { bookHistory, bookRecords, refersTo } from '#schema/books';
import { within } from './postings';
import { readerOf } from './shelf';

const datedKey = z.tuple([dayField, z.int32()]);
const namedKey = z.tuple([textField(1000), idField]);

const isNotVoid = sql`not (${bookRecords.record} ->> 'voided')::boolean`;

const nullsOf = memoize(({ shape }: { shape: Record<string, z.ZodType> }) =>
  mapValues(
    pickBy(shape, (field) => field.safeParse(null).success),
    () => null,
  ),
);

/** A record as a reply gives it: in rupees, and with null for each field that it leaves blank. */
export function toReply<Schema extends z.ZodObject>(schema: Schema, record: z.output<Schema>): z.input<Schema> {
  return schema.encode({ ...nullsOf(schema), ...record, trail: undefined });
}

/** The same for a record of any kind. */
export function inRupees(record: BookRecord): BookRecord {
  const content = kindNamed(record.kind)?.content;
  return Object.assign(headSchema.parse(omit(record, ['trail'])), content?.encode({ ...nullsOf(content), ...record }));
}

/** The record that a route has just written. An addition that left none was taken for a repeat of some other change. */
export async function writtenRecord<Content extends object>(
  book: OpenBook,
  kind: KindOf<Content>,
  id: string,
): Promise<Stored<Content>> {
  const record = await readerOf(book).get(kind, id);
  if (!record) throw new Refusal('conflict', 'books_id_taken', { field: 'id' });
  return record;
}

/** Newest first, for a kind that has a date. */
export async function listRecords<Content extends object>(
  book: OpenBook,
  kind: KindOf<Content>,
  query: BookQuery,
): Promise<Page<Stored<Content>>> {
  const { date, number, record } = bookRecords;
  const after = readCursor(query.cursor, datedKey);
  const partyId = query.partyId && ((await findParty(readerOf(book), query.partyId))?.id ?? query.partyId);
  const rows = await book.platform.db
    .select({ date, number, record })
    .from(bookRecords)
    .where(
      and(
        eq(bookRecords.bookId, book.bookId),
        eq(bookRecords.kind, kind.name),
        within(date, query),
        query.includeVoided ? undefined : isNotVoid,
        partyId ? refersTo(partyId) : undefined,
        after && sql`(${date}, ${number}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(date), desc(number))
    .limit(query.limit + 1);
  const { items, nextCursor } = toPage(rows, query.limit, (row) => [row.date, row.number]);
  return { items: items.map((row) => row.record as Stored<Content>), nextCursor };
}

/** Looks up the names of the parties of these records. */
export async function partyNamesIn(book: OpenBook, records: BookRecord[]): Promise<(partyId: string) => string> {
  const parties = await readerOf(book).preload(records.flatMap(partiesOf));
  const names = new Map(parties.map(({ id, name }) => [id, name]));
  return (partyId) => names.get(partyId) ?? '';
}

export async function listParties({ platform, bookId }: OpenBook, { limit, cursor }: PageQuery): Promise<Page<Party>> {
  const { id, nameKey, record } = bookRecords;
  const after = readCursor(cursor, namedKey);
  const rows = await platform.db
    .select({ record })
    .from(bookRecords)
    .where(
      and(
        eq(bookRecords.bookId, bookId),
        eq(bookRecords.kind, partyKind.name),
        isNotVoid,
        sql`${nameKey} is not null and ${record} ->> 'mergedIntoId' is null`,
        after && sql`(${nameKey}, ${id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(nameKey, id)
    .limit(limit + 1);
  const parties = rows.map((row) => row.record as Party);
  return toPage(parties, limit, (party) => [partyNameKey(party.name), party.id]);
}

export function toEarlierVersion({ replacedAt, record }: typeof bookHistory.$inferSelect): EarlierVersion {
  return { replacedAt: replacedAt.toISOString(), record: inRupees(record) };
}

/** Newest first. */
export async function listHistory(
  { platform, bookId }: OpenBook,
  id: string,
  { limit, cursor }: PageQuery,
): Promise<Page<EarlierVersion>> {
  const before = readCursor(cursor, z.int());
  const rows = await platform.db
    .select()
    .from(bookHistory)
    .where(
      and(
        eq(bookHistory.bookId, bookId),
        eq(bookHistory.id, id),
        before ? lt(bookHistory.revision, before) : undefined,
      ),
    )
    .orderBy(desc(bookHistory.revision))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, ({ revision }) => revision);
  return { items: items.map(toEarlierVersion), nextCursor };
}
