import type { DatedPrice } from '@tarazu/domain/prices';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Job } from '#platform/jobs';
import type { Series } from '../read/series';
import type { Crossing } from './alertKinds';
import type { PriceAlertRow, Standing } from './standing';

import { and, eq, gt, inArray } from 'drizzle-orm';
import { groupBy, isEqual, uniq } from 'es-toolkit';

import { selectionKey } from '@tarazu/domain/prices';
import { raiseAlerts } from '#features/alerts';
import { catalogueWithin } from '#features/catalogue';
import { todayOn } from '#platform';
import { onlyRow, updateAll } from '#platform/db';
import { commodities, mandis } from '#schema/catalogue';
import { priceAlerts } from '#schema/prices';
import { readSeries, selectSeries } from '../read/series';
import { currentPriceOf } from '../read/timeline';
import { lockCommodities } from '../write/locks';
import { priceCrossed } from './alertKinds';
import { selectionOf } from './followed';
import { judgeAlert, standingOf } from './standing';
import { crossingCause } from './withdrawals';

// Callers hold the commodities' locks, so no crossing is announced twice.

/** Few enough that nobody is held up, however many watch a commodity. */
const ALERTS_PER_STEP = 150;

type Watched = Omit<Crossing, 'latest'> & { series: readonly Series[]; latest: DatedPrice | null };

async function readWatched(tx: Transaction, which: SQL): Promise<Watched[]> {
  const rows = await tx
    .select({
      alert: priceAlerts,
      commodity: { name: commodities.name, nameHi: commodities.nameHi },
      mandi: { name: mandis.name, nameHi: mandis.nameHi },
    })
    .from(priceAlerts)
    .innerJoin(commodities, eq(commodities.id, priceAlerts.commodityId))
    .leftJoin(mandis, eq(mandis.id, priceAlerts.mandiId))
    .where(which);
  if (rows.length === 0) return [];

  const series = await readSeries(tx, uniq(rows.map(({ alert }) => alert.commodityId)));
  return Object.values(groupBy(rows, ({ alert }) => selectionKey(selectionOf(alert)))).flatMap((alike) => {
    const selection = selectionOf(onlyRow(alike).alert);
    const selected = selectSeries(series.get(selection.commodityId) ?? [], selection);
    const latest = currentPriceOf(selected);
    return alike.map((row) => ({ ...row, series: selected, latest }));
  });
}

async function storeReached(tx: Transaction, verdicts: (Standing & { alert: PriceAlertRow })[]): Promise<void> {
  const changes = verdicts.flatMap(({ alert, reached, reachedVarieties }) =>
    reached === alert.reached && isEqual(reachedVarieties, alert.reachedVarieties)
      ? []
      : [{ id: alert.id, reached, reachedVarieties }],
  );
  if (changes.length > 0) await tx.execute(updateAll(priceAlerts, ['id'], ['reached', 'reachedVarieties'], changes));
}

async function announce(platform: Platform, tx: Transaction, alertIds: string[]): Promise<void> {
  const today = todayOn(platform);
  const verdicts = (await readWatched(tx, inArray(priceAlerts.id, alertIds))).map((watched) => ({
    ...watched,
    ...judgeAlert(watched.alert, watched.series, watched.latest, today),
  }));
  await storeReached(tx, verdicts);
  if (verdicts.every(({ crossed }) => crossed.length === 0)) return;

  const { varietyHi } = await catalogueWithin(platform, tx);
  const notices = verdicts.flatMap(({ alert, commodity, mandi, crossed }) =>
    crossed.map((price) => ({
      to: [alert.userId],
      cause: crossingCause(alert, price),
      params: { alert, commodity, mandi, latest: { ...price, varietyHi: varietyHi(price.variety) } },
    })),
  );
  await raiseAlerts(platform, tx, priceCrossed, notices);
}

interface Step {
  commodityId: string;
  afterId?: string;
}

/** Returns the next step, if there is one. */
async function takeStep(
  platform: Platform,
  tx: Transaction,
  { commodityId, afterId }: Step,
): Promise<Step | undefined> {
  const rows = await tx
    .select({ id: priceAlerts.id })
    .from(priceAlerts)
    .where(and(eq(priceAlerts.commodityId, commodityId), afterId ? gt(priceAlerts.id, afterId) : undefined))
    .orderBy(priceAlerts.id)
    .limit(ALERTS_PER_STEP);
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) await announce(platform, tx, ids);
  return ids.length === ALERTS_PER_STEP ? { commodityId, afterId: ids.at(-1) } : undefined;
}

export const announceCrossingsJob: Job<Step> = {
  name: 'announce-crossings',
  async run(platform, step) {
    await platform.engine.giveWay();
    const next = await platform.transaction(async (tx) => {
      await lockCommodities(tx, [step.commodityId]);
      return takeStep(platform, tx, step);
    });
    if (next) await announceCrossingsJob.run(platform, next);
  },
};

/** Takes the first step at once, and queues any others. */
export async function announceCrossings(platform: Platform, tx: Transaction, commodityId: string): Promise<void> {
  const next = await takeStep(platform, tx, { commodityId });
  if (next) await platform.jobs.enqueue(tx, announceCrossingsJob, next);
}

/** After an undo the market has not moved, so alerts follow the restored price in silence. */
export async function resetCrossings(tx: Transaction, commodityIds: string[]): Promise<void> {
  const watched = await readWatched(tx, inArray(priceAlerts.commodityId, commodityIds));
  await storeReached(
    tx,
    watched.map(({ alert, series, latest }) => ({ alert, ...standingOf(alert, series, latest) })),
  );
}
