import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { DatedPrice, DaySpan, Level } from '@tarazu/domain/prices';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { varietyDays } from '#schema/prices';

import { and, desc, eq, gt, gte, lte, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { given } from '#platform/db';
import { priceDays } from '#schema/prices';

export function hasSpot(days: typeof priceDays | typeof varietyDays): SQL {
  return gt(days.mandiCount, 0);
}

export const isPricedDay = hasSpot(priceDays);

/** Each commodity's 7-day level on its latest priced day. A commodity with no prices is left out. */
export async function currentLevels(db: Database, commodityIds: string[]): Promise<Map<string, Level & DatedPrice>> {
  if (commodityIds.length === 0) return new Map();
  const latest = db
    .select()
    .from(priceDays)
    .where(and(eq(priceDays.commodityId, sql`wanted`), isPricedDay))
    .orderBy(desc(priceDays.date))
    .limit(1)
    .as('latest');
  const rows = await db
    .select({ id: latest.commodityId, date: latest.date, price: latest.level, mandiCount: latest.levelMandiCount })
    .from(sql`unnest(${sql.param(uniq(commodityIds))}::uuid[]) as wanted`)
    .crossJoinLateral(latest);
  return new Map(rows.map(({ id, ...level }) => [id, level]));
}

/** The level on each of these days, in order. A day has one if it, or any of the six before it, has a price. */
export async function levelsOn(
  db: Database,
  wanted: readonly { commodityId: string; date: Day }[],
): Promise<(Paise | null)[]> {
  if (wanted.length === 0) return [];
  const rows = await db
    .select({ commodityId: priceDays.commodityId, date: priceDays.date, level: priceDays.level })
    .from(priceDays)
    .innerJoin(
      given(priceDays, ['commodityId', 'date'], wanted),
      sql`(${priceDays.commodityId}, ${priceDays.date}) = row(given.*)`,
    );
  const levels = new Map(rows.map(({ commodityId, date, level }) => [commodityId + date, level]));
  return wanted.map(({ commodityId, date }) => levels.get(commodityId + date) ?? null);
}

/** The level on each priced day, oldest first. */
export function levelHistory(db: Database, commodityId: string, span: Partial<DaySpan> = {}): Promise<DatedPrice[]> {
  return db
    .select({ date: priceDays.date, price: priceDays.level })
    .from(priceDays)
    .where(
      and(
        eq(priceDays.commodityId, commodityId),
        isPricedDay,
        span.from ? gte(priceDays.date, span.from) : undefined,
        span.to ? lte(priceDays.date, span.to) : undefined,
      ),
    )
    .orderBy(priceDays.date);
}
