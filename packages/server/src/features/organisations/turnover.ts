import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { TurnoverQuery, TurnoverRow } from '@tarazu/domain/organisations';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Platform } from '#platform';
import type { Caller } from '#platform/http';

import { and, gte, lt, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { addDays, startOfDay } from '@tarazu/domain/days';
import { toRupees } from '@tarazu/domain/money';
import { nameUnlessHidden } from '#features/accounts';
import { localPricesByDay } from '#features/prices';
import { deliveredOfDeal, sideOfBidder, standingOfDeal } from '#features/trades';
import { indiaDayOf, roundHalfUp } from '#platform/db';
import { users } from '#schema/accounts';
import { tradeIsDeal, trades } from '#schema/trades';
import { standardUnitOfTrade, visibleTo } from './panel';

type TotalsRow = Omit<TurnoverRow, 'value' | 'averagePrice' | 'mandiLevel'> & {
  value: Paise;
  averagePrice: Paise | null;
  mandiLevel: Paise | null;
};

type GoodsField = 'commodityId' | 'variety' | 'state' | 'district';

/** A row for each of the deals' goods and places, with its local level by day. A row a day would be far slower to join. */
async function levelsOf(platform: Platform, deals: SQL): Promise<SQL> {
  const { rows } = await platform.db.execute<Record<GoodsField, string> & { days: Day[] }>(sql`
    select commodity_id as "commodityId", variety, state, district, json_agg(date) as days
    from (${deals}) as deals group by 1, 2, 3, 4`);
  const prices = await localPricesByDay(
    platform,
    rows.map((goods) => ({ ...goods, days: uniq(goods.days) })),
  );
  const levels = prices.map((byDay) =>
    JSON.stringify(Object.fromEntries([...byDay].map(([day, { price }]) => [day, price]))),
  );
  const column = (field: GoodsField): SQLWrapper => sql.param(rows.map((row) => row[field]));
  return sql`
    select * from unnest(${column('commodityId')}::uuid[], ${column('variety')}::text[], ${column('state')}::text[],
      ${column('district')}::text[], ${sql.param(levels)}::jsonb[])`;
}

/**
 * Deals count on the day of agreement, and each is set against its local level of that same day, so a move of the
 * market within the period is not taken for good or bad buying. The sums are exact until the last step rounds them.
 */
export async function readTurnover(platform: Platform, admin: Caller, query: TurnoverQuery): Promise<TurnoverRow[]> {
  const agreedInPeriod = and(
    tradeIsDeal,
    sql`${standingOfDeal} > 0`,
    gte(trades.agreedAt, startOfDay(query.from)),
    lt(trades.agreedAt, startOfDay(addDays(query.to, 1))),
  );
  const inStandardUnits = (quantity: SQL): SQL =>
    sql`case when ${trades.agreedStandardQuantity} = ${trades.agreedQuantity} then ${quantity}
      else ${quantity} * ${trades.agreedStandardQuantity} / ${trades.agreedQuantity} end`;
  const dealsAs = (orgId: PgColumn, memberId: PgColumn, side: SQLWrapper): SQL => sql`
    select ${memberId} as member_id, ${side} as side, ${trades.commodityId} as commodity_id,
      coalesce(${trades.variety}, '') as variety, ${trades.state} as state, ${trades.district} as district,
      ${inStandardUnits(deliveredOfDeal)} as delivered,
      ${standardUnitOfTrade} as unit, ${inStandardUnits(standingOfDeal)} as quantity, ${indiaDayOf(trades.agreedAt)} as date,
      ${roundHalfUp(sql`${trades.agreedPrice} * ${standingOfDeal}`)} as paise
    from ${trades}
    where ${and(visibleTo(admin, query, orgId, memberId), agreedInPeriod)}`;
  const priceOfOneCommodity = (exact: SQL): SQL =>
    sql`case when commodity_id is not null then ${roundHalfUp(exact)} end::float8`;
  const byMember = query.by === 'member';

  const deals = sql`
    ${dealsAs(trades.orgId, trades.ownerId, trades.side)}
    union all
    ${dealsAs(trades.counterpartyOrgId, trades.counterpartyId, sideOfBidder)}`;

  // Without `offset 0`, each figure would be worked out again for every sum that uses it.
  const { rows } = await platform.db.execute<TotalsRow>(sql`
    with deals as (${deals} offset 0), levels (commodity_id, variety, state, district, by_day) as (
      ${await levelsOf(platform, deals)}
    ), totals as (
      select ${byMember ? sql`member_id` : sql`null::uuid`} as member_id,
        ${byMember && !query.commodityId ? sql`null::uuid` : sql`commodity_id`} as commodity_id,
        side, unit, count(*) as deals, sum(quantity) as quantity, sum(paise) as paise,
        sum(delivered) as delivered,
        count(level) as compared_deals,
        sum(quantity) filter (where level is not null) as compared_quantity,
        sum(paise) filter (where level is not null) as compared_paise,
        sum(quantity * level) as paise_at_level
      from deals left join levels using (commodity_id, variety, state, district),
        lateral (select (by_day -> date::text)::numeric as level offset 0) as on_its_day
      group by 1, 2, side, unit
    )
    select commodity_id as "commodityId", member_id as "memberId", ${nameUnlessHidden} as "memberName", side, unit,
      deals::int, quantity::float8 as "agreedQuantity", coalesce(delivered, 0)::float8 as "deliveredQuantity",
      paise::float8 as value, compared_deals::int as "comparedDeals",
      ${priceOfOneCommodity(sql`paise / quantity`)} as "averagePrice",
      ${priceOfOneCommodity(sql`paise_at_level / compared_quantity`)} as "mandiLevel",
      ${roundHalfUp(sql`(compared_paise / paise_at_level - 1) * 100`, 2)}::float8 as "percentFromLevel"
    from totals left join ${users} on ${users.id} = member_id
    order by paise desc, commodity_id, member_id, side`);
  return rows.map((row) => ({
    ...row,
    value: toRupees(row.value),
    averagePrice: toRupees(row.averagePrice),
    mandiLevel: toRupees(row.mandiLevel),
  }));
}
