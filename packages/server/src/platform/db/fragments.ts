import type { Day } from '@tarazu/domain/days';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { sql } from 'drizzle-orm';

import { INDIA_OFFSET_MS } from '@tarazu/domain/days';

// The domain's rules, for the few queries that must apply them to more rows than are worth fetching.

/** As `dayInIndia`. By the offset and not the zone's name, which PostgreSQL would look up again for every row. */
export function indiaDayOf(instant: SQLWrapper): SQL<Day> {
  return sql`(${instant} at time zone interval ${sql.raw(`'${INDIA_OFFSET_MS} ms'`)})::date`;
}

/** As `roundToPaise`, but still an exact `numeric`. PostgreSQL would round a float's half to the even side. */
export function roundHalfUp(exact: SQLWrapper, decimals = 0): SQL {
  return sql`round((${exact})::numeric, ${sql.raw(String(decimals))})`;
}
