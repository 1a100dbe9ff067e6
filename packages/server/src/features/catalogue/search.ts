import type { Commodity, CommodityQuery, Mandi, MandiQuery } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { eq } from 'drizzle-orm';

import { isKnownPlace } from '@tarazu/domain/districts';
import { priceSeries } from '#schema/prices';
import { searchWithUnused } from './identity/unusedMandis';
import { readCatalogue } from './lists';

function hasStatus(status: MandiQuery['status'], active: boolean, incomplete: boolean): boolean {
  return { all: true, active, known: active, inactive: !active, incomplete: active && incomplete }[status];
}

export async function searchCommodities(
  platform: Platform,
  { q = '', status, category }: CommodityQuery,
): Promise<Commodity[]> {
  return (await readCatalogue(platform))
    .searchCommodities(q)
    .filter((commodity) => hasStatus(status, commodity.active, commodity.needsHindiName))
    .filter((commodity) => !category || commodity.category === category);
}

async function mandisPricing(db: Database, commodityId: string): Promise<Set<string>> {
  const rows = await db
    .select({ id: priceSeries.mandiId })
    .from(priceSeries)
    .where(eq(priceSeries.commodityId, commodityId));
  return new Set(rows.map(({ id }) => id));
}

export async function searchMandis(platform: Platform, query: MandiQuery): Promise<Mandi[]> {
  const { q = '', status, state, district, commodityId, nearState, nearDistrict } = query;
  const pricing = commodityId ? await mandisPricing(platform.db, commodityId) : undefined;
  const catalogue = await readCatalogue(platform);
  const found = (status === 'known' ? searchWithUnused(catalogue, q) : catalogue.searchMandis(q))
    .filter((mandi) => (!state || mandi.state === state) && (!district || mandi.district === district))
    .filter((mandi) => hasStatus(status, mandi.active, !isKnownPlace(mandi.state, mandi.district)))
    .filter((mandi) => !pricing || pricing.has(mandi.id));
  const distance = (mandi: Mandi): number => (mandi.state === nearState ? Number(mandi.district !== nearDistrict) : 2);
  return nearState && !q ? found.sort((a, b) => distance(a) - distance(b)) : found;
}
