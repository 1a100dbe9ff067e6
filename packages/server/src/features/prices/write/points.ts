import type { Day } from '@tarazu/domain/days';
import type { Quote, Revision } from '@tarazu/domain/prices';
import type { Database, Transaction } from '#platform/db';

import { getTableColumns, sql } from 'drizzle-orm';

import { combineFigures } from '@tarazu/domain/prices';
import { deleteAll, given, insertAll, upsertAll } from '#platform/db';
import { pricePoints, priceRevisions } from '#schema/prices';

export type Point = typeof pricePoints.$inferSelect;
export type RevisionRow = typeof priceRevisions.$inferSelect;

export interface PointKey {
  seriesId: number;
  date: Day;
}

export interface StoredPoint extends PointKey {
  quotes: Quote[];
  /** Oldest first. */
  revisions: Revision[];
  /** How many of them have a row. A point that was written once is its own only revision. */
  recorded: number;
}

export const FIGURES = ['minPrice', 'modalPrice', 'maxPrice', 'arrivalsTonnes'] as const;
const KEY = ['seriesId', 'date'] as const;
const CONTENT = [...FIGURES, 'batchId', 'grade', 'quotes'] as const;

export function pointId({ seriesId, date }: PointKey): string {
  return `${seriesId}-${date}`;
}

function bareQuote({ grade, minPrice, modalPrice, maxPrice, arrivalsTonnes }: Quote): Quote {
  return { grade, minPrice, modalPrice, maxPrice, arrivalsTonnes };
}

export function quotesOf(point: Quote & Pick<Point, 'quotes'>): Quote[] {
  return point.quotes ?? [bareQuote(point)];
}

export function toPoint({ seriesId, date }: PointKey, batchId: number, quotes: Quote[]): Point {
  const { minPrice, modalPrice, maxPrice, arrivalsTonnes } = combineFigures(quotes);
  const only = quotes.length === 1 ? quotes[0] : undefined;
  return {
    seriesId,
    date,
    minPrice,
    modalPrice,
    maxPrice,
    arrivalsTonnes,
    batchId,
    grade: only?.grade ?? '',
    quotes: only ? null : quotes.map(bareQuote),
  };
}

export function toRevisionRows({ seriesId, date }: PointKey, revisions: Revision[]): RevisionRow[] {
  return revisions.map(({ batchId, quotes }, position) => ({
    seriesId,
    date,
    position,
    batchId,
    quotes: quotes.map(bareQuote),
  }));
}

/** By `pointId`. */
export async function readStoredPoints(db: Database, keys: PointKey[]): Promise<Map<string, StoredPoint>> {
  if (keys.length === 0) return new Map();
  const { seriesId, date, position, batchId, quotes: said } = priceRevisions;
  const rows = await db
    .select({
      ...getTableColumns(pricePoints),
      revisions: sql<Revision[] | null>`(
        select json_agg(json_build_object('batchId', ${batchId}, 'quotes', ${said}) order by ${position})
        from ${priceRevisions} where (${seriesId}, ${date}) = row(given.*))`,
    })
    .from(pricePoints)
    .innerJoin(given(pricePoints, KEY, keys), sql`(${pricePoints.seriesId}, ${pricePoints.date}) = row(given.*)`);
  return new Map(
    rows.map((row) => {
      const quotes = quotesOf(row);
      const revisions = row.revisions ?? [{ batchId: row.batchId, quotes }];
      const recorded = row.revisions?.length ?? 0;
      return [pointId(row), { seriesId: row.seriesId, date: row.date, quotes, revisions, recorded }];
    }),
  );
}

export async function addPoints(tx: Transaction, points: Point[]): Promise<void> {
  if (points.length > 0) await tx.execute(insertAll(pricePoints, [...KEY, ...CONTENT], points));
}

export async function replacePoints(tx: Transaction, points: Point[]): Promise<void> {
  if (points.length > 0) await tx.execute(upsertAll(pricePoints, KEY, CONTENT, points));
}

export async function removePoints(tx: Transaction, keys: PointKey[]): Promise<void> {
  if (keys.length > 0) await tx.execute(deleteAll(pricePoints, KEY, keys));
}

export async function addRevisions(tx: Transaction, rows: RevisionRow[]): Promise<void> {
  if (rows.length > 0) await tx.execute(insertAll(priceRevisions, [...KEY, 'position', 'batchId', 'quotes'], rows));
}

export async function removeRevisions(tx: Transaction, keys: PointKey[]): Promise<void> {
  if (keys.length > 0) await tx.execute(deleteAll(priceRevisions, KEY, keys));
}
