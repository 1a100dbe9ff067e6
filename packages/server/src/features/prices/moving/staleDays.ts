import type { Day } from '@tarazu/domain/days';
import type { DaySpan } from '@tarazu/domain/prices';
import type { SQLWrapper } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { SeriesObservation } from '../read/series';

import { and, eq, sql } from 'drizzle-orm';
import { chunk, clamp } from 'es-toolkit';

import { LEVEL_DAYS } from '@tarazu/domain/prices';
import { insertInto } from '#platform/db';
import { staleDays } from '#schema/desk';
import { priceSeries, priceVersions } from '#schema/prices';
import { readObservations, readSeries } from '../read/series';
import { affectedSpans, removeDays, storeDays, toDayRows } from '../write/days';
import { lockCommodities, priceStep } from '../write/locks';

/** These bound how long the database, and then this process, is kept from everyone else. */
const POINTS_PER_READ = 8000;
const POINTS_PER_SPAN = 50_000;
const MAX_SPAN_DAYS = 365;

/** `days` selects a commodity and a date. */
export async function markStale(tx: Transaction, days: SQLWrapper): Promise<void> {
  await tx.execute(sql`${insertInto(staleDays, ['commodityId', 'date'])} ${days} on conflict do nothing`);
}

async function versionOf(db: Database, commodityId: string): Promise<number | undefined> {
  return (await db.select().from(priceVersions).where(eq(priceVersions.commodityId, commodityId)))[0]?.version;
}

/** The points are read outside any transaction, so it stores nothing and says so if a price was written meanwhile. */
async function tryToRebuild(platform: Platform, commodityId: string, span: DaySpan, days: number): Promise<boolean> {
  const { db } = platform;
  const version = await versionOf(db, commodityId);
  const series = (await readSeries(db, [commodityId])).get(commodityId) ?? [];
  const parts: SeriesObservation[][] = [];
  for (const some of chunk(series, Math.ceil(POINTS_PER_READ / days)))
    parts.push(await readObservations(db, some, span));
  const rows = toDayRows(commodityId, parts.flat(), span);
  return priceStep(platform, async (tx) => {
    await lockCommodities(tx, [commodityId]);
    if ((await versionOf(tx, commodityId)) !== version) return false;
    await removeDays(tx, commodityId, span);
    await storeDays(tx, [rows]);
    return true;
  });
}

/** Works out the daily figures around every stale day again, in short steps. */
export async function rebuildStaleDays(platform: Platform): Promise<void> {
  const { db } = platform;
  const stale = await db
    .select({ commodityId: staleDays.commodityId, dates: sql<Day[]>`json_agg(${staleDays.date})` })
    .from(staleDays)
    .groupBy(staleDays.commodityId);
  for (const { commodityId, dates } of stale) {
    const seriesCount = await db.$count(priceSeries, eq(priceSeries.commodityId, commodityId));
    const days = clamp(Math.floor(POINTS_PER_SPAN / seriesCount), LEVEL_DAYS, MAX_SPAN_DAYS);
    for (const span of affectedSpans(dates, days)) while (!(await tryToRebuild(platform, commodityId, span, days)));
    await db
      .delete(staleDays)
      .where(and(eq(staleDays.commodityId, commodityId), sql`${staleDays.date} = any(${sql.param(dates)}::date[])`));
  }
}
