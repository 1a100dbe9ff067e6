import type { DatedPrice } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Crossing } from './alertKinds';
import type { PriceAlertRow } from './priceAlerts';

import { eq, inArray } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import { hasReached, judgeCrossing, selectionKey } from '@tarazu/domain/prices';
import { raiseAlerts } from '#features/alerts';
import { todayOn } from '#platform';
import { onlyRow, updateAll } from '#platform/db';
import { commodities, mandis } from '#schema/catalogue';
import { priceAlerts } from '#schema/prices';
import { readSeries, selectSeries } from '../read/series';
import { currentPriceOf } from '../read/timeline';
import { priceCrossed } from './alertKinds';
import { selectionOf } from './followed';

// Callers hold the commodities' locks, so no crossing is announced twice.

type Watched = Omit<Crossing, 'latest'> & { latest: DatedPrice | null };

async function readWatched(tx: Transaction, commodityIds: string[]): Promise<Watched[]> {
  const rows = await tx
    .select({
      alert: priceAlerts,
      commodity: { name: commodities.name, nameHi: commodities.nameHi },
      mandi: { name: mandis.name, nameHi: mandis.nameHi },
    })
    .from(priceAlerts)
    .innerJoin(commodities, eq(commodities.id, priceAlerts.commodityId))
    .leftJoin(mandis, eq(mandis.id, priceAlerts.mandiId))
    .where(inArray(priceAlerts.commodityId, commodityIds));
  if (rows.length === 0) return [];

  const series = await readSeries(tx, uniq(rows.map(({ alert }) => alert.commodityId)));
  return Object.values(groupBy(rows, ({ alert }) => selectionKey(selectionOf(alert)))).flatMap((alike) => {
    const selection = selectionOf(onlyRow(alike).alert);
    const latest = currentPriceOf(selectSeries(series.get(selection.commodityId) ?? [], selection));
    return alike.map((row) => ({ ...row, latest }));
  });
}

async function storeReached(tx: Transaction, verdicts: { alert: PriceAlertRow; reached: boolean }[]): Promise<void> {
  const changes = verdicts.flatMap(({ alert, reached }) =>
    reached === alert.reached ? [] : [{ id: alert.id, reached }],
  );
  if (changes.length > 0) await tx.execute(updateAll(priceAlerts, ['id'], ['reached'], changes));
}

export async function announceCrossings(platform: Platform, tx: Transaction, commodityId: string): Promise<void> {
  const today = todayOn(platform);
  const verdicts = (await readWatched(tx, [commodityId])).map((watched) => ({
    ...watched,
    ...judgeCrossing(watched.alert, watched.latest, today),
  }));
  await storeReached(tx, verdicts);
  const notices = verdicts.flatMap(({ announce, latest, ...crossing }) =>
    announce && latest ? [{ to: [crossing.alert.userId], params: { ...crossing, latest } }] : [],
  );
  if (notices.length > 0) await raiseAlerts(platform, tx, priceCrossed, notices);
}

/** After an undo the market has not moved, so alerts follow the restored price in silence. */
export async function resetCrossings(tx: Transaction, commodityIds: string[]): Promise<void> {
  const watched = await readWatched(tx, commodityIds);
  await storeReached(
    tx,
    watched.map(({ alert, latest }) => ({ alert, reached: latest !== null && hasReached(alert, latest.price) })),
  );
}
