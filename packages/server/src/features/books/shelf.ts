import type { BookReader, BookRecord, Shelf } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { OpenBook } from './access';

import { and, eq, inArray, sql } from 'drizzle-orm';
import { groupBy, memoize, uniqBy } from 'es-toolkit';

import { BookDraft, KINDS, partyNameKey } from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { bookPostings, bookRecords, refersTo } from '#schema/books';
import { postSomeRecords, sumPostings, within } from './postings';

export interface TableShelf extends Omit<Shelf, 'lastNumber'> {
  /** Fetches in one query what `get` would fetch one by one. */
  preload(ids: string[]): Promise<BookRecord[]>;
}

export function shelfOf(db: Database, bookId: string, postSome: () => Promise<boolean>): TableShelf {
  const { kind: kindColumn, id: idColumn } = bookRecords;
  const fetched = new Map<string, BookRecord[]>();
  const wholeKinds = new Map<string, Map<string, BookRecord>>();

  async function select(...conditions: (SQL | undefined)[]): Promise<BookRecord[]> {
    const where = and(eq(bookRecords.bookId, bookId), ...conditions);
    return (await db.select({ record: bookRecords.record }).from(bookRecords).where(where)).map(({ record }) => record);
  }

  async function preload(ids: string[]): Promise<BookRecord[]> {
    const missing = ids.filter((id) => !fetched.has(id));
    const found = missing.length > 0 ? await select(sql`${idColumn} = any(${sql.param(missing)}::uuid[])`) : [];
    const byId = groupBy(found, ({ id }) => id);
    for (const id of missing) fetched.set(id, byId[id] ?? []);
    return ids.flatMap((id) => fetched.get(id) ?? []);
  }

  // A rule of the book asks the same thing for each change of a batch.
  const linkedOfKind = memoize((kind: string) => memoize((id: string) => select(eq(kindColumn, kind), refersTo(id))));

  return {
    preload,
    async get(kind, id) {
      const whole = wholeKinds.get(kind);
      return whole ? whole.get(id) : (await preload([id])).find((record) => record.kind === kind);
    },
    all: memoize(async (kind: string) => {
      const records = await select(eq(kindColumn, kind));
      wholeKinds.set(kind, new Map(records.map((record) => [record.id, record])));
      return records;
    }),
    named: (kind, name) => select(eq(kindColumn, kind), eq(bookRecords.nameKey, partyNameKey(name))),
    linked: (kind, id) => linkedOfKind(kind)(id),
    ofParty: (partyId) => select(refersTo(partyId)),
    async dated(range) {
      while (await postSome());
      const posted = db
        .select({ id: bookPostings.id })
        .from(bookPostings)
        .where(and(eq(bookPostings.bookId, bookId), within(bookPostings.date, range)));
      const kinds = KINDS.map(({ name }) => name);
      const dated = await select(inArray(kindColumn, kinds), within(bookRecords.date, range));
      return uniqBy([...dated, ...(await select(inArray(idColumn, posted)))], ({ kind, id }) => kind + id);
    },
    async balance(account, to) {
      while (await postSome());
      return (await sumPostings(db, bookId, { to, accounts: [account] }))[account] ?? ZERO_PAISE;
    },
  };
}

/** It remembers what it has fetched, so take a new one after a write. */
export function readerOf({ platform, bookId }: OpenBook): BookReader & Pick<TableShelf, 'preload'> {
  const shelf = shelfOf(platform.db, bookId, () => platform.transaction((tx) => postSomeRecords(tx, bookId)));
  return Object.assign(new BookDraft({ ...shelf, lastNumber: async () => 0 }), { preload: shelf.preload });
}
