import type { Language } from '@tarazu/domain/format';
import type {
  FilePrice,
  Findings,
  ImportStatus,
  ListedRow,
  PriceFinding,
  PriceImport,
  PriceImportDetail,
  RowFinding,
} from '@tarazu/domain/imports';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SQL } from 'drizzle-orm';
import type { Reporter } from '#features/prices';
import type { Database } from '#platform/db';

import { and, eq, inArray } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { OPEN_STATUSES } from '@tarazu/domain/imports';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { priceImports } from '#schema/imports';
import { wordReason } from './reasons';

const { id, fileName, status, createdAt, progress, report, answers, reading, doubt, hasFile, findings } = priceImports;
const SUMMARY_COLUMNS = { id, fileName, status, createdAt, progress, report, authorName: users.name };
const byAuthor = eq(users.id, priceImports.authorId);

export function isOwnImport(reporter: Reporter): SQL | undefined {
  return reporter.mandiLimit ? eq(priceImports.authorId, reporter.id) : undefined;
}

export function countOpenImports(db: Database, reporter: Reporter): Promise<number> {
  return db.$count(priceImports, and(inArray(status, OPEN_STATUSES), isOwnImport(reporter)));
}

export async function listImports(
  db: Database,
  reporter: Reporter,
  { limit, cursor }: PageQuery,
): Promise<Page<PriceImport>> {
  const { after, order } = pagedByTime('newest', cursor, createdAt, id);
  const rows = await db
    .select(SUMMARY_COLUMNS)
    .from(priceImports)
    .leftJoin(users, byAuthor)
    .where(and(after, isOwnImport(reporter)))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(
    rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    limit,
    (row) => [row.createdAt, row.id],
  );
}

export async function getImport(db: Database, importId: string, language: Language): Promise<PriceImportDetail> {
  const rows = await db
    .select({ ...SUMMARY_COLUMNS, answers, reading, doubt, hasFile })
    .from(priceImports)
    .leftJoin(users, byAuthor)
    .where(eq(id, importId));
  const row = orNotFound(rows[0]);
  return { ...row, createdAt: row.createdAt.toISOString(), doubt: row.doubt && wordReason(row.doubt, language) };
}

/** Null while a question is open, and once the file is no longer kept. */
export async function getFindings(db: Database, importId: string): Promise<Findings | null> {
  const [row] = await db.select({ findings }).from(priceImports).where(eq(id, importId));
  return orNotFound(row).findings;
}

export async function batchOfImport(db: Database, importId: string): Promise<number | null> {
  const [row] = await db.select({ batchId: priceImports.priceBatchId }).from(priceImports).where(eq(id, importId));
  return row?.batchId ?? null;
}

/** Changes the import only if it still has one of these statuses, and says whether it did. */
export async function changeImport(
  db: Database,
  importId: string,
  from: ImportStatus[],
  change: Partial<typeof priceImports.$inferInsert>,
): Promise<boolean> {
  const { rowCount } = await db
    .update(priceImports)
    .set(change)
    .where(and(eq(id, importId), inArray(status, from)));
  return rowCount === 1;
}

export async function changeOpenImport(...change: Parameters<typeof changeImport>): Promise<void> {
  if (!(await changeImport(...change))) throw new Refusal('conflict', 'import_not_open');
}

export function toPriceFinding(row: PriceFinding): PriceFinding {
  return {
    commodity: pick(row.commodity, ['name', 'nameHi']),
    mandi: pick(row.mandi, ['name', 'nameHi']),
    ...pick(row, ['variety', 'grade', 'date', 'minPrice', 'modalPrice', 'maxPrice']),
  };
}

export function toFilePrice({ minPrice, modalPrice, maxPrice, ...price }: PriceFinding): FilePrice {
  return { ...price, minPrice: toRupees(minPrice), modalPrice: toRupees(modalPrice), maxPrice: toRupees(maxPrice) };
}

export function toListedRow({ line, price, text, reason }: RowFinding, language: Language): ListedRow {
  return {
    line,
    code: reason?.code ?? null,
    message: reason ? wordReason(reason, language) : null,
    price: price ? toFilePrice(price) : null,
    text: text ?? null,
  };
}
