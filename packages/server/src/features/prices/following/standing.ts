import type { Day } from '@tarazu/domain/days';
import type { DatedPrice, Threshold } from '@tarazu/domain/prices';
import type { priceAlerts } from '#schema/prices';
import type { Series } from '../read/series';

import { minBy } from 'es-toolkit';

import { absPaise, subtractPaise } from '@tarazu/domain/money';
import { hasReached, judgeCrossing, judgeVarieties, LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { latestDateOf } from '../read/series';
import { currentPriceOf } from '../read/timeline';

export type PriceAlertRow = typeof priceAlerts.$inferSelect;

/** What an alert remembers, so that it speaks once for each crossing. */
export type Standing = Pick<PriceAlertRow, 'reached' | 'reachedVarieties'>;

export interface CrossedPrice extends DatedPrice {
  variety: string | null;
}

type Watch = Threshold & { mandiId?: string | null };

/** Where a mandi has several varieties, the one of the last week whose price is nearest to the threshold. */
export function closestVariety<One extends Series>(alert: Watch, series: readonly One[]): One | undefined {
  const newest = alert.mandiId && series.length > 1 && latestDateOf(series);
  if (!newest) return undefined;
  const current = series.filter(({ latestDate }) => latestDate >= spanEndingOn(newest, LEVEL_DAYS).from);
  return minBy(current, ({ modalPrice }) => absPaise(subtractPaise(modalPrice, alert.threshold)));
}

/** How things stand, with nothing to announce. `latest` is the series' `currentPriceOf`. */
export function standingOf(alert: Watch, series: readonly Series[], latest = currentPriceOf(series)): Standing {
  const price = closestVariety(alert, series)?.modalPrice ?? latest?.price;
  const past = alert.mandiId ? series.filter(({ modalPrice }) => hasReached(alert, modalPrice)) : null;
  return {
    reached: price !== undefined && hasReached(alert, price),
    reachedVarieties: past && past.map(({ varietyKey }) => varietyKey).sort(),
  };
}

/** How things stand after new prices, and those of them that are to be announced. */
export function judgeAlert(
  alert: PriceAlertRow,
  series: readonly Series[],
  latest: DatedPrice | null,
  today: Day,
): Standing & { crossed: CrossedPrice[] } {
  const standing = standingOf(alert, series, latest);
  if (alert.mandiId && series.length > 1) {
    const prices = series.map(({ variety, varietyKey, latestDate, modalPrice, previousModalPrice }) => ({
      variety,
      varietyKey,
      date: latestDate,
      price: modalPrice,
      previous: previousModalPrice,
    }));
    return { ...standing, ...judgeVarieties(alert, prices, today) };
  }
  const { reached, announce } = judgeCrossing(alert, latest, today);
  return { ...standing, reached, crossed: announce && latest ? [{ ...latest, variety: alert.variety }] : [] };
}
