import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';

import { eq, inArray } from 'drizzle-orm';

import { mayReportOn } from '@tarazu/domain/accounts';
import { Refusal } from '@tarazu/domain/messages';
import { pricePoints, priceRevisions, priceSeries } from '#schema/prices';

/** Staff who write prices, of every mandi or only of those that an admin named. */
export type Reporter = Pick<Caller, 'id' | 'mandiLimit'>;

export function isOwnMandi({ mandiLimit }: Reporter, mandiId: PgColumn): SQL | undefined {
  return mandiLimit ? inArray(mandiId, mandiLimit) : undefined;
}

/** No mandi stands for many, as in a whole state's holiday. */
export function requireOwnMandis({ mandiLimit }: Reporter, mandiIds: (string | null | undefined)[]): void {
  if (mandiIds.every((id) => mayReportOn(mandiLimit, id ?? ''))) return;
  throw new Refusal('forbidden', 'mandi_not_yours', { field: 'mandiId' });
}

export async function requireOwnBatch(db: Database, reporter: Reporter, batchId: number): Promise<void> {
  if (!reporter.mandiLimit) return;
  for (const table of [pricePoints, priceRevisions]) {
    const priced = await db
      .selectDistinct({ id: priceSeries.mandiId })
      .from(table)
      .innerJoin(priceSeries, eq(priceSeries.id, table.seriesId))
      .where(eq(table.batchId, batchId));
    requireOwnMandis(
      reporter,
      priced.map(({ id }) => id),
    );
  }
}
