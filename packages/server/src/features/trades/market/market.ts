import type { Page } from '@tarazu/domain/input';
import type { Paise } from '@tarazu/domain/money';
import type { MarketQuery, Trade } from '@tarazu/domain/trades';
import type { Unit } from '@tarazu/domain/units';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Reader } from '../access';
import type { Listing, Selection } from '../listings';

import { and, asc, desc, eq, gte, lte, ne, not, sql } from 'drizzle-orm';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { convertPrice, convertQuantity, standardUnit, tradeUnit } from '@tarazu/domain/units';
import { getUser, userIsActive } from '#features/accounts';
import { readCatalogue } from '#features/catalogue';
import { todayOn } from '#platform';
import { readCursor, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { commodities } from '#schema/catalogue';
import { tradeIsInLitres, trades } from '#schema/trades';
import { noBlockBetween } from '../access';
import { tradeIsLiveOn } from '../conditions';
import { findListings, tradePresenter } from '../listings';
import { waysToMatch } from './search';

// A price in paise or a time in milliseconds.
const sortValue = z.int().min(0).max(Date.parse('9999-01-01'));
const cursorKey = z.object({ tier: z.int().min(0), value: sortValue, id: idField });

async function rangeUnit({ db }: Platform, { unit, commodityId }: MarketQuery): Promise<Unit> {
  if (unit || !commodityId) return unit ?? 'quintal';
  const [commodity] = await db
    .select({ unit: commodities.unit })
    .from(commodities)
    .where(eq(commodities.id, commodityId));
  return standardUnit(tradeUnit(commodity?.unit ?? 'quintal'));
}

async function withinRanges(platform: Platform, query: MarketQuery): Promise<SQL | undefined> {
  const { minQuantity, maxQuantity, minPrice, maxPrice } = query;
  if ((minQuantity ?? maxQuantity ?? minPrice ?? maxPrice) === undefined) return undefined;

  const unit = await rangeUnit(platform, query);
  const quantity = (value: number): number => convertQuantity(value, unit, standardUnit(unit));
  const price = (bound: Paise): Paise => convertPrice(bound, unit, standardUnit(unit));
  return and(
    unit === 'litre' ? tradeIsInLitres : not(tradeIsInLitres),
    minQuantity === undefined ? undefined : gte(trades.standardQuantity, quantity(minQuantity)),
    maxQuantity === undefined ? undefined : lte(trades.standardQuantity, quantity(maxQuantity)),
    minPrice === undefined ? undefined : gte(trades.standardPrice, price(minPrice)),
    maxPrice === undefined ? undefined : lte(trades.standardPrice, price(maxPrice)),
  );
}

async function matchesFilters(platform: Platform, reader: Reader, query: MarketQuery): Promise<SQL | undefined> {
  const equalities = (['side', 'commodityId', 'ownerId', 'state', 'district'] as const).map((field) => {
    const wanted = query[field];
    return wanted === undefined ? undefined : eq(trades[field], wanted);
  });
  return and(
    tradeIsLiveOn(todayOn(platform)),
    userIsActive,
    noBlockBetween(reader.id, trades.ownerId),
    ...equalities,
    await withinRanges(platform, query),
  );
}

/** Groups that are listed one after the other. Reading each from an index spares sorting the whole market. */
async function tiersOf(platform: Platform, reader: Reader, query: MarketQuery): Promise<(SQL | undefined)[]> {
  if (query.sort === 'nearest') {
    const { state, district } = await getUser(platform.db, reader.id);
    if (!state || !district) return [undefined];
    const inState = eq(trades.state, state);
    return [and(inState, eq(trades.district, district)), and(inState, ne(trades.district, district)), not(inState)];
  }
  // A price for a litre is no cheaper or dearer than a price for a quintal.
  return query.sort === 'newest' || query.commodityId ? [undefined] : [not(tradeIsInLitres), tradeIsInLitres];
}

/** The first rows that match any of several conditions are among the first rows that match each. */
function withinAny(ways: (SQL | undefined)[], selection: Required<Selection>): Selection {
  const { where, orderBy, limit } = selection;
  if (ways.length <= 1) return { ...selection, where: and(where, ...ways) };
  const firstOfEach = ways.map(
    (way) => sql`(
      select ${trades.id} from ${trades} join ${users} on ${eq(users.id, trades.ownerId)}
      where ${and(where, way)} order by ${sql.join(orderBy, sql`, `)} limit ${limit})`,
  );
  return { ...selection, where: sql`${trades.id} = any(array(${sql.join(firstOfEach, sql` union all `)}))` };
}

export async function listMarket(platform: Platform, reader: Reader, query: MarketQuery): Promise<Page<Trade>> {
  const after = readCursor(query.cursor, cursorKey);
  const [matches, tiers] = await Promise.all([
    matchesFilters(platform, reader, query),
    tiersOf(platform, reader, query),
  ]);

  const ways = query.q ? waysToMatch(query.q, (await readCatalogue(platform)).searchCommodities) : [];

  const byPrice = query.sort === 'price_low' || query.sort === 'price_high';
  const column = byPrice ? trades.standardPrice : trades.createdAt;
  const [direction, beyond] = query.sort === 'price_low' ? [asc, sql`>`] : [desc, sql`<`];
  const pastCursor =
    after && sql`(${column}, ${trades.id}) ${beyond} (${byPrice ? after.value : new Date(after.value)}, ${after.id})`;

  const found: (Listing & { tier: number })[] = [];
  for (let tier = after?.tier ?? 0; tier < tiers.length && found.length <= query.limit; tier++) {
    const selection = withinAny(ways, {
      where: and(matches, tiers[tier], tier === after?.tier ? pastCursor : undefined),
      orderBy: [direction(column), direction(trades.id)],
      limit: query.limit + 1 - found.length,
    });
    const listings = await findListings(platform.db, reader, selection);
    found.push(...listings.map((listing) => ({ ...listing, tier })));
  }

  const page = toPage(found, query.limit, ({ tier, trade }) => ({
    tier,
    value: byPrice ? trade.standardPrice : trade.createdAt.getTime(),
    id: trade.id,
  }));
  return { ...page, items: page.items.map(await tradePresenter(platform, reader, page.items)) };
}
