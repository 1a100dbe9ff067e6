import type { Paise } from '@tarazu/domain/money';

import { and, between, countDistinct, eq, gte, isNull, lt, sql } from 'drizzle-orm';

import { perPlatform } from '#platform';
import { mandis } from '#schema/catalogue';
import { pricePoints, priceSeries } from '#schema/prices';
import { tradeIsDeal, trades } from '#schema/trades';

const commodityId = sql.placeholder('commodityId');
const from = sql.placeholder('from');
const to = sql.placeholder('to');

/** Every modal price of the days `from` and `to` and those between, a row for each state. */
export const modalPricesQuery = perPlatform(({ db }) =>
  db
    .select({
      state: mandis.state,
      mandiCount: countDistinct(mandis.id),
      prices: sql<Paise[]>`json_agg(${pricePoints.modalPrice})`,
    })
    .from(priceSeries)
    .innerJoin(pricePoints, and(eq(pricePoints.seriesId, priceSeries.id), between(pricePoints.date, from, to)))
    .innerJoin(mandis, eq(mandis.id, priceSeries.mandiId))
    .where(and(eq(priceSeries.commodityId, commodityId), gte(priceSeries.latestDate, from)))
    .groupBy(mandis.state)
    .prepare('discovery_modal_prices'),
);

/** The prices of deals that count, agreed from the instant `from` up to the instant `to`. */
export const dealPricesQuery = perPlatform(({ db }) =>
  db
    .select({ prices: sql<Paise[]>`coalesce(json_agg(${trades.agreedStandardPrice}), '[]')` })
    .from(trades)
    .where(
      and(
        tradeIsDeal,
        eq(trades.commodityId, commodityId),
        gte(trades.agreedAt, from),
        lt(trades.agreedAt, to),
        isNull(trades.struckAt),
        // An organisation can deal with itself at any price that it likes.
        sql`(${trades.orgId} = ${trades.counterpartyOrgId}) is not true`,
      ),
    )
    .prepare('discovery_deal_prices'),
);
