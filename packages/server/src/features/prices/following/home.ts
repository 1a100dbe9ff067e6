import type { Day } from '@tarazu/domain/days';
import type { HomeInput, HomeSuggestions, PriceHome } from '@tarazu/domain/prices';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Place } from '#platform/http';
import type { Board } from '../read/board';

import { eq } from 'drizzle-orm';
import { sortBy, sumBy, uniq } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { likelyKm, NEAR_KM, PERIOD_DAYS } from '@tarazu/domain/prices';
import { setOwnMandi } from '#features/accounts';
import { nearnessOf, readCatalogue } from '#features/catalogue';
import { priceHomes } from '#schema/prices';
import { commoditiesOf } from '../read/listing';
import { readNearbyCrop } from '../read/nearby';
import { nameMandi } from '../read/subject';

const SUGGESTED_MANDIS = 5;
const SUGGESTED_CROPS = 24;
/** What is traded at this many of the nearest mandis stands for what is grown there. */
const SURVEYED_MANDIS = 30;

export async function homeCropsOf(db: Database, userId: string): Promise<string[]> {
  const [home] = await db.select().from(priceHomes).where(eq(priceHomes.userId, userId));
  return uniq(home?.commodityIds ?? []);
}

export async function saveHome(
  platform: Platform,
  userId: string,
  { mandiId, commodityIds }: HomeInput,
): Promise<void> {
  const catalogue = await readCatalogue(platform);
  if (mandiId) orNotFound(catalogue.mandisById.get(mandiId));
  for (const id of commodityIds) orNotFound(catalogue.commoditiesById.get(id));
  await platform.transaction(async (tx) => {
    await setOwnMandi(tx, userId, mandiId);
    await tx
      .insert(priceHomes)
      .values({ userId, commodityIds })
      .onConflictDoUpdate({ target: priceHomes.userId, set: { commodityIds } });
  });
}

/** All that a device keeps so that these crops can be read, searched and charted offline. */
export async function readHome(
  db: Database,
  board: Board,
  { place, commodityIds, today }: { place: Place; commodityIds: string[]; today: Day },
): Promise<PriceHome> {
  const { catalogue } = board;
  const mandi = catalogue.mandisById.get(place.mandiId ?? '');
  const reach = { nearness: nearnessOf(catalogue, place), withinKm: NEAR_KM, days: PERIOD_DAYS.month + 1, today };
  const listed = uniq(commodityIds).filter((id) => catalogue.commoditiesById.has(id));
  return {
    mandi: mandi ? nameMandi(mandi) : null,
    crops: await Promise.all(listed.map((id) => readNearbyCrop(db, board, id, reach))),
  };
}

export function suggestHome(board: Board, place: Place): HomeSuggestions {
  const commodities = commoditiesOf(board, {});
  const nearness = nearnessOf(board.catalogue, place);
  const pricedIds = new Set(commodities.flatMap(({ byMandi }) => [...byMandi.keys()]));
  const near = nearness.mandis.filter(({ id, active }) => active && pricedIds.has(id)).slice(0, SURVEYED_MANDIS);
  const mostTraded = sortBy(commodities, [
    ({ byMandi }) => -sumBy(near, ({ id }) => Number(byMandi.has(id))),
    ({ byMandi }) => -byMandi.size,
  ]);
  return {
    mandis: sortBy(near, [(mandi) => likelyKm(nearness.distanceOf(mandi))])
      .slice(0, SUGGESTED_MANDIS)
      .map(nameMandi),
    commodityIds: mostTraded.slice(0, SUGGESTED_CROPS).map(({ commodity }) => commodity.id),
  };
}
