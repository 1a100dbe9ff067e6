import type { BookChange, BookRecord, Outside, Step } from '@tarazu/domain/books';
import type { SQL } from 'drizzle-orm';
import type { Transaction } from '#platform/db';
import type { BookRow } from '#schema/books';
import type { OpenBook } from './access';

import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';
import { chunk, memoize, omit, union, uniqBy } from 'es-toolkit';

import {
  applyChanges,
  BookDraft,
  changesBehind,
  idsIn,
  linksOf,
  numberPapers,
  partyNameKey,
  serialsAfter,
  waitingId,
  waitingKind,
} from '@tarazu/domain/books';
import { dayInIndia } from '@tarazu/domain/days';
import { isMessageCode, Refusal } from '@tarazu/domain/messages';
import { getUser } from '#features/accounts';
import { insertAll, onlyRow, upsertAll } from '#platform/db';
import { userChannel } from '#platform/events';
import { bookChanges, bookHistory, bookRecords, books } from '#schema/books';
import { commodities } from '#schema/catalogue';
import { trades } from '#schema/trades';
import { findAccess, listMemberIds } from './access';
import { postSomeRecords } from './postings';
import { seriesOfNewBook } from './series';
import { readerOf, shelfOf } from './shelf';

const ROWS_PER_STATEMENT = 2000;

const selectLocked = (tx: Transaction, bookId: string): Promise<BookRow[]> =>
  tx.select().from(books).where(eq(books.id, bookId)).for('no key update');

export async function lockBook(
  tx: Transaction,
  { bookId, userId }: Pick<OpenBook, 'bookId' | 'userId'>,
): Promise<BookRow> {
  const [row] = await selectLocked(tx, bookId);
  if (row) return row;
  if (bookId !== userId) throw new Refusal('missing', 'book_unknown');

  // A request that was waiting for the lock while its user's data was erased must not start a new book.
  const owner = await getUser(tx, userId);
  if (owner.deletedAt) throw new Refusal('unauthenticated', 'sign_in_needed');
  const series = await seriesOfNewBook(tx, owner);
  await tx
    .insert(books)
    .values({ id: userId, ownerId: userId, homeOf: userId, ...series })
    .onConflictDoNothing();
  return onlyRow(await selectLocked(tx, bookId));
}

function outsideOf(tx: Transaction, ourIds: string[]): Outside {
  return {
    commodity: memoize(async (id: string) => (await tx.select().from(commodities).where(eq(commodities.id, id)))[0]),
    async trade(id) {
      const { ownerId, counterpartyId } = trades;
      const [trade] = await tx.select({ ownerId, counterpartyId }).from(trades).where(eq(trades.id, id));
      if (!trade) return undefined;
      const [other, stranger] = Object.values(trade).filter((side) => !side || !ourIds.includes(side));
      return !other || stranger !== undefined || (await getUser(tx, other)).deletedAt ? {} : { otherAccountId: other };
    },
  };
}

/** An earlier version has no use for the link to a user, and erasing that user then need not search for it. */
const withoutAccount = ({ accountId, ...record }: BookRecord & { accountId?: unknown }): BookRecord => record;

interface Outcome {
  changeIds: string[];
  records: BookRecord[];
  history?: { record: BookRecord; replacedAt: Date }[];
}

async function saveOutcome(
  tx: Transaction,
  row: BookRow,
  { changeIds, records, history = [] }: Outcome,
): Promise<void> {
  const [bookId, changeId, stamp] = [row.id, changeIds.at(-1), randomUUID()];
  if (!changeId) return;
  const lastNumbers = { ...row.lastNumbers };
  let { revision } = row;

  const rows = records.map((record) => {
    const { id, kind, number, date = null, name } = record;
    lastNumbers[kind] = Math.max(lastNumbers[kind] ?? 0, number);
    // A link may be an id that the record does not hold, such as the one that all closed days share.
    const refs = union(idsIn(omit(record, ['id', 'version', 'authorId'])), linksOf(record));
    return {
      bookId,
      id,
      kind,
      revision: ++revision,
      number,
      date,
      nameKey: name ? partyNameKey(name) : null,
      refs,
      record,
    };
  });
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = ['revision', 'number', 'date', 'nameKey', 'refs', 'record'] as const;
    await tx.execute(upsertAll(bookRecords, ['bookId', 'id', 'kind'], columns, some));
  }
  const versions = history.map((version) => ({ ...version, bookId, id: version.record.id, revision: ++revision }));
  for (const some of chunk(versions, ROWS_PER_STATEMENT)) await tx.insert(bookHistory).values(some);

  const logged = changeIds.map((id) => ({ bookId, id, stamp }));
  await tx.execute(insertAll(bookChanges, ['bookId', 'id', 'stamp'], logged));
  const serials = serialsAfter(records, row.serverSeries, row.serials);
  await tx
    .update(books)
    .set({ revision, lastNumbers, serials, lastChangeId: changeId, lastChangeStamp: stamp })
    .where(eq(books.id, bookId));
  tx.publish([row.ownerId, ...(await listMemberIds(tx, bookId))].map(userChannel), {
    type: 'books.changed',
    bookId,
    changeId,
  });
}

/** Makes, in order, those of the changes that have not been made before. Returns the refusals by change. */
export async function makeChanges(tx: Transaction, book: OpenBook, sent: BookChange[]): Promise<Map<string, Refusal>> {
  const row = await lockBook(tx, book);
  // The user may have been removed, or given another role, while this waited for the lock.
  const role = row.ownerId === book.userId ? 'owner' : (await findAccess(tx, book.userId, row.id)).role;
  const now = book.platform.now();
  const sentIds = sent.map(({ id }) => id);
  const made = await tx
    .select({ id: bookChanges.id })
    .from(bookChanges)
    .where(and(eq(bookChanges.bookId, row.id), inArray(bookChanges.id, sentIds)));

  let { serials } = row;
  const changes = uniqBy(sent, ({ id }) => id)
    .filter((change) => !made.some(({ id }) => id === change.id))
    .map((change) => ({ serials } = numberPapers(change, row.serverSeries, serials, dayInIndia(now))).change);

  const shelf = shelfOf(tx, row.id, () => postSomeRecords(tx, row.id));
  await shelf.preload([...idsIn(changes), ...[...sentIds, ...changes.flatMap(changesBehind)].map(waitingId)]);
  const lastNumber = async (kind: string): Promise<number> => row.lastNumbers[kind] ?? 0;
  const draft = new BookDraft({ ...shelf, lastNumber }, outsideOf(tx, [book.userId, row.ownerId]));
  const refusals = await applyChanges(draft, changes, { id: book.userId, role });

  await saveOutcome(
    tx,
    { ...row, serials },
    {
      changeIds: changes.map(({ id }) => id).filter((id) => !refusals.has(id)),
      records: draft.written,
      history: draft.writes.flatMap(({ record, earlier }) =>
        earlier && earlier.version !== record.version ? { record: withoutAccount(earlier), replacedAt: now } : [],
      ),
    },
  );
  return refusals;
}

/** Makes one change, or throws the reason why it is refused or waits for the owner. */
export async function writeBook(book: OpenBook, steps: Step[], id: string = randomUUID()): Promise<void> {
  await book.platform.transaction(async (tx) => {
    const [refusal] = (await makeChanges(tx, book, [{ id, steps }])).values();
    if (refusal) throw refusal;
  });
  const waiting = await readerOf(book).get(waitingKind, waitingId(id));
  if (waiting && !waiting.voided && isMessageCode(waiting.reason)) throw new Refusal('conflict', waiting.reason);
}

/** Rewrites records in any book for a reason that lies outside it. Devices fetch them, and no version changes. */
export async function reviseInAllBooks(
  tx: Transaction,
  where: SQL,
  revise: (record: BookRecord) => BookRecord,
): Promise<void> {
  const { bookId, record } = bookRecords;
  // Books are locked in one order, so that two such sweeps cannot deadlock.
  for (const { id } of await tx.selectDistinct({ id: bookId }).from(bookRecords).where(where).orderBy(bookId)) {
    const [row] = await selectLocked(tx, id);
    const found = await tx
      .select({ record })
      .from(bookRecords)
      .where(and(eq(bookId, id), where));
    if (row)
      await saveOutcome(tx, row, { changeIds: [randomUUID()], records: found.map((held) => revise(held.record)) });
  }
}
