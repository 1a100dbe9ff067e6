import type { Day } from '@tarazu/domain/days';
import type { Revision, Standing } from '@tarazu/domain/desk';
import type { Quote } from '@tarazu/domain/prices';
import type { Database, Transaction } from '#platform/db';

import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { AS_FILE, replay } from '@tarazu/domain/desk';
import { combineFigures } from '@tarazu/domain/prices';
import { deleteAll, given, insertAll, upsertAll } from '#platform/db';
import { priceBatches, pricePoints, priceRevisions } from '#schema/prices';

export type Point = typeof pricePoints.$inferSelect;
export type RevisionRow = typeof priceRevisions.$inferSelect;

export interface PointKey {
  seriesId: number;
  date: Day;
}

export interface StoredPoint extends PointKey {
  /** Oldest first. */
  revisions: Revision[];
  /** How many of them have a row. A point that was written once is its own only revision. */
  recorded: number;
}

export const FIGURES = ['minPrice', 'modalPrice', 'maxPrice', 'arrivalsTonnes'] as const;
const KEY = ['seriesId', 'date'] as const;
const CONTENT = [...FIGURES, 'batchId', 'grade', 'quotes', 'origin'] as const;
const REVISION = ['batchId', 'quotes', 'origin', 'hides', 'isTyped', 'replacesTyped', 'addsGrades'] as const;

export function pointId({ seriesId, date }: PointKey): string {
  return `${seriesId}-${date}`;
}

function bareQuote({ grade, minPrice, modalPrice, maxPrice, arrivalsTonnes }: Quote): Quote {
  return { grade, minPrice, modalPrice, maxPrice, arrivalsTonnes };
}

export function quotesOf(point: Quote & Pick<Point, 'quotes'>): Quote[] {
  return point.quotes ?? [bareQuote(point)];
}

export function toPoint({ seriesId, date }: PointKey, { batchId, quotes }: Standing, origin: string | null): Point {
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
    origin,
  };
}

export function toRevisionRows({ seriesId, date }: PointKey, revisions: Revision[]): RevisionRow[] {
  return revisions.map(({ batchId, quotes, origin, hides, isTyped, replacesTyped, addsGrades }, position) => ({
    seriesId,
    date,
    position,
    batchId,
    quotes: quotes.map(bareQuote),
    origin,
    hides,
    isTyped,
    replacesTyped,
    addsGrades,
  }));
}

/** By `pointId`. */
export async function readStoredPoints(db: Database, keys: PointKey[]): Promise<Map<string, StoredPoint>> {
  if (keys.length === 0) return new Map();
  const { seriesId, date, position } = priceRevisions;
  const fields = REVISION.map((field) => sql`${sql.raw(`'${field}'`)}, ${priceRevisions[field]}`);
  const rows = await db
    .select({
      ...getTableColumns(pricePoints),
      revisions: sql<Revision[] | null>`(
        select json_agg(json_build_object(${sql.join(fields, sql`, `)}) order by ${position})
        from ${priceRevisions} where (${seriesId}, ${date}) = row(given.*))`,
    })
    .from(pricePoints)
    .innerJoin(given(pricePoints, KEY, keys), sql`(${pricePoints.seriesId}, ${pricePoints.date}) = row(given.*)`);
  const batchIds = uniq(rows.map(({ batchId }) => batchId));
  const entries = await db
    .select({ id: priceBatches.id })
    .from(priceBatches)
    .where(and(inArray(priceBatches.id, batchIds), eq(priceBatches.source, 'entry')));
  const typedIds = new Set(entries.map(({ id }) => id));
  const { replacesTyped, addsGrades } = AS_FILE;
  return new Map(
    rows.map((row) => {
      const { batchId, origin } = row;
      const revisions = row.revisions ?? [
        { isTyped: typedIds.has(batchId), replacesTyped, addsGrades, batchId, origin, hides: 0, quotes: quotesOf(row) },
      ];
      const recorded = row.revisions?.length ?? 0;
      return [pointId(row), { seriesId: row.seriesId, date: row.date, revisions, recorded }];
    }),
  );
}

export async function addPoints(tx: Transaction, points: Point[]): Promise<void> {
  if (points.length > 0) await tx.execute(insertAll(pricePoints, [...KEY, ...CONTENT], points));
}

export async function replacePoints(tx: Transaction, points: Point[]): Promise<void> {
  if (points.length > 0) await tx.execute(upsertAll(pricePoints, KEY, CONTENT, points));
}

async function removePoints(tx: Transaction, keys: PointKey[]): Promise<void> {
  if (keys.length > 0) await tx.execute(deleteAll(pricePoints, KEY, keys));
}

export async function addRevisions(tx: Transaction, rows: RevisionRow[]): Promise<void> {
  if (rows.length > 0) await tx.execute(insertAll(priceRevisions, [...KEY, 'position', ...REVISION], rows));
}

async function removeRevisions(tx: Transaction, keys: PointKey[]): Promise<void> {
  if (keys.length > 0) await tx.execute(deleteAll(priceRevisions, KEY, keys));
}

/** Gives each point just these revisions, and what they add up to. A point with none is removed. */
export async function rewritePoints(tx: Transaction, points: Omit<StoredPoint, 'recorded'>[]): Promise<void> {
  await removePoints(
    tx,
    points.filter(({ revisions }) => revisions.length === 0),
  );
  await replacePoints(
    tx,
    points.flatMap(({ revisions, ...key }) =>
      revisions[0] ? toPoint(key, replay(revisions), revisions[0].origin) : [],
    ),
  );
  await removeRevisions(tx, points);
  await addRevisions(
    tx,
    points.flatMap(({ revisions, ...key }) => (revisions.length > 1 ? toRevisionRows(key, revisions) : [])),
  );
}
