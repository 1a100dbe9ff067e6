import type { Paise } from '@tarazu/domain/money';
import type { PriceRow } from '@tarazu/domain/prices';
import type { Platform } from '../src';

import { randomUUID } from 'node:crypto';

import { rupeesSchema } from '@tarazu/domain/input';
import { toPaise } from '@tarazu/domain/money';
import { finishPriceBatch, openPriceBatch, savePrices } from '#features/prices';
import { commodities, mandis } from '#schema/catalogue';

type Install = { platform: Platform };

/** A commodity of its own keeps a test's prices apart from the others'. */
export async function addCommodity(
  { platform }: Install,
  fields: Partial<typeof commodities.$inferInsert> = {},
): Promise<string> {
  const id = randomUUID();
  await platform.db
    .insert(commodities)
    .values({ id, name: id, nameHi: id, category: 'grain', unit: 'quintal', ...fields });
  return id;
}

export async function addMandi(
  { platform }: Install,
  fields: Partial<typeof mandis.$inferInsert> = {},
): Promise<string> {
  const id = randomUUID();
  await platform.db.insert(mandis).values({ id, name: id, state: 'Madhya Pradesh', district: 'Indore', ...fields });
  return id;
}

/** A row whose min and max lie ₹100 either side of its modal. */
export function priceRow(
  commodityId: string,
  mandiId: string,
  date: string,
  rupees: number,
  rest: Partial<PriceRow> = {},
): PriceRow {
  const offBy = (more: number): Paise => toPaise(rupeesSchema.parse(rupees + more));
  const figures = { minPrice: offBy(-100), modalPrice: offBy(0), maxPrice: offBy(100), arrivalsTonnes: null };
  return { commodityId, mandiId, date, variety: '', grade: '', ...figures, ...rest };
}

/** Saves the rows as an import would, and returns their batch. */
export async function loadPrices({ platform }: Install, rows: PriceRow[]): Promise<number> {
  const batchId = await openPriceBatch(platform, null);
  await savePrices(platform, batchId, rows);
  await finishPriceBatch(platform, batchId);
  return batchId;
}
