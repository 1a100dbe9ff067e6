import type { Mandi } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Calendar, Holiday } from '@tarazu/domain/desk';
import type { SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';

import { and, gte, isNull, or, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { closures } from '#schema/desk';

export type ClosureRow = typeof closures.$inferSelect;

const ALL_INDIA = '';

export function holidayOf({ name, nameHi, firstDay: from, lastDay: to }: ClosureRow): Holiday | null {
  return name && from && to ? { name, nameHi, from, to } : null;
}

export function isInForceFrom(day: Day): SQL | undefined {
  return or(isNull(closures.lastDay), gte(closures.lastDay, day));
}

/** By mandi, from that day on. A mandi's own weekdays outrank its state's, and those India's. Holidays add up. */
export async function readCalendars(
  db: Database,
  mandis: Pick<Mandi, 'id' | 'state'>[],
  from: Day,
): Promise<Map<string, Calendar>> {
  const isWanted = sql`${closures.mandiId} = any(${sql.param(mandis.map(({ id }) => id))}::uuid[])`;
  const rows = await db
    .select()
    .from(closures)
    .where(and(isInForceFrom(from), or(isNull(closures.mandiId), isWanted)))
    .orderBy(closures.firstDay);
  const byPlace = groupBy(rows, ({ mandiId, state }) => mandiId ?? state ?? ALL_INDIA);
  return new Map(
    mandis.map(({ id, state }) => {
      const nearestFirst = [id, state, ALL_INDIA].flatMap((place) => byPlace[place] ?? []);
      const weekdays = nearestFirst.find((row) => row.weekdays)?.weekdays ?? [];
      return [id, { mandiId: id, weekdays, holidays: nearestFirst.flatMap((row) => holidayOf(row) ?? []) }];
    }),
  );
}
