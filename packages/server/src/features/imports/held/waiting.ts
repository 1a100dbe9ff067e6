import type { HeldPrice } from '@tarazu/domain/imports';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SQL } from 'drizzle-orm';
import type { Reporter } from '#features/prices';
import type { Database } from '#platform/db';

import { and, countDistinct, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';

import { likelyUnits } from '@tarazu/domain/desk';
import { dayField, idField } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { combineFigures } from '@tarazu/domain/prices';
import { standardUnit } from '@tarazu/domain/units';
import { compareWithStored, isOwnMandi } from '#features/prices';
import { onlyRow } from '#platform/db';
import { readCursor, toPage } from '#platform/http';
import { commodities, mandis } from '#schema/catalogue';
import { heldAnswers, heldPrices, priceImports } from '#schema/imports';
import { toFilePrice, toPriceFinding } from '../records';

export type HeldRow = typeof heldPrices.$inferSelect;

const { id, date, commodityId, mandiId, variety, grade, minPrice, modalPrice, maxPrice } = heldPrices;

/** Each import keeps its own held rows. Those that agree in these are shown, and decided, as one. */
const QUOTE = [date, commodityId, mandiId, variety, grade, minPrice, modalPrice, maxPrice];
export const heldQuote = sql.join(QUOTE, sql`, `);

/** Its import is saved, and no later file has a word on the same quote. */
export const isWaiting = sql`
  exists (select from ${priceImports} where ${priceImports.id} = ${heldPrices.importId} and ${priceImports.status} = 'saved')
  and not exists (select from ${heldAnswers} where ${heldAnswers.heldId} = ${id})`;

function waitsFor(reporter: Reporter): SQL | undefined {
  return and(isWaiting, isOwnMandi(reporter, mandiId));
}

export async function countHeldPrices(db: Database, reporter: Reporter): Promise<number> {
  const rows = await db
    .select({ count: countDistinct(sql`(${heldQuote})`) })
    .from(heldPrices)
    .where(waitsFor(reporter));
  return onlyRow(rows).count;
}

/** Newest day first, with each commodity's rows together. */
export async function listHeldPrices(
  db: Database,
  reporter: Reporter,
  { limit, cursor }: PageQuery,
): Promise<Page<HeldPrice>> {
  const after = readCursor(cursor, z.tuple([dayField, idField, idField]));
  const firsts = db
    .selectDistinctOn(QUOTE, { id, fileName: priceImports.fileName })
    .from(heldPrices)
    .innerJoin(priceImports, eq(priceImports.id, heldPrices.importId))
    .where(waitsFor(reporter))
    .orderBy(...QUOTE, priceImports.priceBatchId)
    .as('firsts');
  const rows = await db
    .select({ held: heldPrices, commodity: commodities, mandi: mandis, fileName: firsts.fileName })
    .from(firsts)
    .innerJoin(heldPrices, eq(id, firsts.id))
    .innerJoin(commodities, eq(commodities.id, commodityId))
    .innerJoin(mandis, eq(mandis.id, mandiId))
    .where(after && sql`(${date}, ${commodityId}, ${id}) < ${after}`)
    .orderBy(desc(date), desc(commodityId), desc(id))
    .limit(limit + 1);

  const { items, nextCursor } = toPage(rows, limit, ({ held }) => [held.date, held.commodityId, held.id]);
  const compared = await compareWithStored(
    db,
    items.map(({ held }) => held),
  );
  const standings = new Map(compared.map(({ row, standing }) => [row.id, standing]));
  return {
    nextCursor,
    items: items.map(({ held, commodity, mandi, fileName }) => {
      const standing = standings.get(held.id);
      return {
        id: held.id,
        fileName,
        line: held.line,
        price: toFilePrice(toPriceFinding({ ...held, commodity, mandi })),
        usualPrice: toRupees(held.usualPrice),
        likelyUnits: standardUnit(commodity.unit) === 'quintal' ? likelyUnits(held.modalPrice, held.usualPrice) : [],
        standing: standing
          ? { modalPrice: toRupees(combineFigures(standing.quotes).modalPrice), isTyped: standing.isTyped }
          : null,
      };
    }),
  };
}
