import type { Day } from '@tarazu/domain/days';
import type { PriceRow } from '@tarazu/domain/prices';
import type { Transaction } from '#platform/db';
import type { PriceAlertRow } from './standing';

import { and, eq, inArray, sql } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { hasReached, isPriced, labelKey, selectionKey, summariseDays } from '@tarazu/domain/prices';
import { withdrawAlerts } from '#features/alerts';
import { onlyRow } from '#platform/db';
import { alerts } from '#schema/alerts';
import { priceAlerts } from '#schema/prices';
import { readObservations, readSeries, selectSeries } from '../read/series';
import { selectionOf } from './followed';

type Change = Pick<PriceRow, 'commodityId' | 'mandiId' | 'date'>;

/** Kept with the alert that a crossing sends, so that it can be found if that day's price turns out wrong. */
export function crossingCause({ id }: PriceAlertRow, { date, variety }: { date: Day; variety: string | null }): string {
  return variety === null ? `${id} ${date}` : `${id} ${date} ${labelKey(variety)}`;
}

/** After these prices were corrected or undone, takes back the alerts that told of a crossing which never was. */
export async function withdrawCrossings(tx: Transaction, changes: Change[]): Promise<void> {
  if (changes.length === 0) return;
  const day = sql<Day>`split_part(${alerts.cause}, ' ', 2)`;
  const sent = await tx
    .select({
      id: alerts.id,
      date: day,
      variety: sql<string | null>`(string_to_array(${alerts.cause}, ' '))[3]`,
      alert: priceAlerts,
    })
    .from(priceAlerts)
    .innerJoin(
      alerts,
      and(eq(alerts.userId, priceAlerts.userId), sql`starts_with(${alerts.cause}, ${priceAlerts.id}::text)`),
    )
    .where(
      and(
        inArray(priceAlerts.commodityId, uniq(changes.map(({ commodityId }) => commodityId))),
        inArray(day, uniq(changes.map(({ date }) => date))),
      ),
    );
  const changed = new Set(
    changes.flatMap(({ commodityId, mandiId, date }) => ['', mandiId].map((place) => commodityId + place + date)),
  );
  const doubted = sent.filter(({ alert, date }) => changed.has(alert.commodityId + (alert.mandiId ?? '') + date));
  if (doubted.length === 0) return;

  const series = await readSeries(tx, uniq(doubted.map(({ alert }) => alert.commodityId)));
  const wrongIds: string[] = [];
  for (const alike of Object.values(
    groupBy(doubted, (one) => selectionKey(selectionOf(one.alert)) + one.date + one.variety),
  )) {
    const { alert, date, variety } = onlyRow(alike);
    const span = { from: date, to: date };
    // At a mandi each variety crosses by itself.
    const selection = selectionOf({ ...alert, variety });
    const watched = selectSeries(series.get(alert.commodityId) ?? [], selection);
    const price = summariseDays(await readObservations(tx, watched, span), span).find(isPriced)?.level.price;
    for (const one of alike) if (!price || !hasReached(one.alert, price)) wrongIds.push(one.id);
  }
  await withdrawAlerts(tx, wrongIds);
}
