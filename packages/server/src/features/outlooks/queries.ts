import type { Outlook } from '@tarazu/domain/outlooks';
import type { PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';

import { and, desc, eq } from 'drizzle-orm';

import { addDays } from '@tarazu/domain/days';
import { toRupees } from '@tarazu/domain/money';
import { labelKey } from '@tarazu/domain/prices';
import { LEVEL_SERIES, outlooks } from '#schema/outlooks';
import { priceSeries } from '#schema/prices';
import { toRecord } from './model/score';

/** With a mandi but no variety, the most recently priced variety that has an outlook speaks for the mandi. */
async function chooseSeries(
  db: Database,
  { commodityId, mandiId, variety }: PriceSelection,
): Promise<{ id: number; variety: string } | undefined> {
  if (!mandiId) return variety === undefined ? { id: LEVEL_SERIES, variety: '' } : undefined;
  const [series] = await db
    .select({ id: priceSeries.id, variety: priceSeries.variety })
    .from(priceSeries)
    .innerJoin(outlooks, and(eq(outlooks.commodityId, commodityId), eq(outlooks.seriesId, priceSeries.id)))
    .where(
      and(
        eq(priceSeries.commodityId, commodityId),
        eq(priceSeries.mandiId, mandiId),
        variety === undefined ? undefined : eq(priceSeries.varietyKey, labelKey(variety)),
      ),
    )
    .orderBy(desc(outlooks.baseDate), priceSeries.id)
    .limit(1);
  return series;
}

export async function listOutlooks(db: Database, selection: PriceSelection): Promise<Outlook[]> {
  const series = await chooseSeries(db, selection);
  if (!series) return [];
  const rows = await db
    .select()
    .from(outlooks)
    .where(and(eq(outlooks.commodityId, selection.commodityId), eq(outlooks.seriesId, series.id)))
    .orderBy(outlooks.horizonDays);

  return rows.map(({ commodityId, seriesId, trial, record, ...outlook }) => ({
    ...outlook,
    variety: series.variety || null,
    targetDate: addDays(outlook.baseDate, outlook.horizonDays),
    basePrice: toRupees(outlook.basePrice),
    low: toRupees(outlook.low),
    middle: toRupees(outlook.middle),
    high: toRupees(outlook.high),
    trial: trial && toRecord(trial),
    record: record && toRecord(record),
  }));
}
