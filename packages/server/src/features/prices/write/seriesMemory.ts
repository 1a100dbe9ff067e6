import type { Series } from '../read/series';

import { sql } from 'drizzle-orm';

import { priceVersions } from '#schema/prices';
import { readSeries } from '../read/series';

export type SeriesReader = typeof readSeries;

/** As `readSeries`, but reads a commodity again only once it has changed. A file is judged and saved by one reading. */
export function rememberSeries(): SeriesReader {
  const known = new Map<string, { version: number; series: Series[] }>();
  return async (db, commodityIds) => {
    const rows = await db
      .select()
      .from(priceVersions)
      .where(sql`${priceVersions.commodityId} = any(${sql.param(commodityIds)}::uuid[])`);
    const versions = new Map(rows.map(({ commodityId, version }) => [commodityId, version]));
    const stale = commodityIds.filter((id) => known.get(id)?.version !== (versions.get(id) ?? 0));
    if (stale.length > 0) {
      for (const [id, series] of await readSeries(db, stale)) known.set(id, { version: versions.get(id) ?? 0, series });
    }
    return new Map(commodityIds.map((id) => [id, known.get(id)?.series ?? []]));
  };
}
