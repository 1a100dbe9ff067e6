import type { SavedSearch, SavedSearchInput } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { NoneLeft, Unlisted } from '#schema/personalData';
import type { SavedSearchRow } from '#schema/savedSearches';

import { and, desc, eq, like, sql } from 'drizzle-orm';
import { isNull, omitBy } from 'es-toolkit';

import { requireKnownPlace } from '@tarazu/domain/districts';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { isSameSearch, MAX_SAVED_SEARCHES, savedSearchSchema } from '@tarazu/domain/trades';
import { lockUser } from '#features/accounts';
import { readCatalogue, requireActiveCommodity } from '#features/catalogue';
import { onlyRow } from '#platform/db';
import { savedSearches } from '#schema/savedSearches';
import { textQueryOf } from '../market/search';

/** A user's download holds their searches as they are listed. */
export type LeftOutOfDownload = NoneLeft<Unlisted<typeof savedSearches, keyof SavedSearch | 'userId' | 'textQuery'>>;

type PriceRange = 'minPrice' | 'maxPrice';

function rangeInRupees({
  minPrice = null,
  maxPrice = null,
}: Partial<Pick<SavedSearchRow, PriceRange>>): Pick<SavedSearch, PriceRange> {
  return { minPrice: toRupees(minPrice) ?? undefined, maxPrice: toRupees(maxPrice) ?? undefined };
}

function toSavedSearch(row: SavedSearchRow): SavedSearch {
  return savedSearchSchema.parse({
    ...omitBy(row, isNull),
    ...rangeInRupees(row),
    createdAt: row.createdAt.toISOString(),
  });
}

export async function listSavedSearches(db: Database, userId: string): Promise<SavedSearch[]> {
  const rows = await db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, userId))
    .orderBy(desc(savedSearches.createdAt));
  return rows.map(toSavedSearch);
}

/** Saving the same search again returns the first. */
export async function saveSearch(platform: Platform, userId: string, input: SavedSearchInput): Promise<SavedSearch> {
  const { minPrice, maxPrice, ...filters } = input;
  const { q, commodityId, state = '', district } = filters;
  if (district) requireKnownPlace(state, district);
  const textQuery = q ? textQueryOf(q, (await readCatalogue(platform)).searchCommodities) : null;
  if (textQuery === '') throw new Refusal('invalid', 'search_has_no_words', { field: 'q' });

  return platform.transaction(async (tx) => {
    await lockUser(tx, userId);
    if (commodityId) await requireActiveCommodity(tx, commodityId);
    const saved = await listSavedSearches(tx, userId);
    const same = saved.find((search) => isSameSearch(search, { ...filters, ...rangeInRupees({ minPrice, maxPrice }) }));
    if (same) return same;
    if (saved.length >= MAX_SAVED_SEARCHES) {
      throw new Refusal('conflict', 'saved_searches_full', { params: { limit: MAX_SAVED_SEARCHES } });
    }
    const values = { ...input, q: q || null, textQuery, userId, createdAt: platform.now() };
    return toSavedSearch(await tx.insert(savedSearches).values(values).returning().then(onlyRow));
  });
}

/** With no id, removes all of the user's. */
export async function removeSavedSearches(db: Database, userId: string, id?: string): Promise<void> {
  await db
    .delete(savedSearches)
    .where(and(eq(savedSearches.userId, userId), id ? eq(savedSearches.id, id) : undefined));
}

export async function moveSearchesToCommodity(db: Database, fromId: string, toId: string): Promise<void> {
  await db.update(savedSearches).set({ commodityId: toId }).where(eq(savedSearches.commodityId, fromId));
  await db
    .update(savedSearches)
    .set({ textQuery: sql`replace(${savedSearches.textQuery}, ${fromId}, ${toId})` })
    .where(like(savedSearches.textQuery, `%${fromId}%`));
}
