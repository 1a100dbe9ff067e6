import type { Page } from '@tarazu/domain/input';
import type { Paise } from '@tarazu/domain/money';
import type { Position, PositionDeal, PositionDealsQuery, PositionQuery, PositionSums } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Reader } from '../access';

import { and, sql } from 'drizzle-orm';
import * as z from 'zod';

import { dayField, idField } from '@tarazu/domain/input';
import { translator } from '@tarazu/domain/languages';
import { toRupees } from '@tarazu/domain/money';
import { totalPosition } from '@tarazu/domain/trades';
import { convertPrice, standardUnit, unitsConvert } from '@tarazu/domain/units';
import { getUser } from '#features/accounts';
import { localLevels } from '#features/prices';
import { todayOn } from '#platform';
import { readCursor, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { dealLines, listedLines } from './lines';

type SumsRow = Pick<Position, 'commodityId' | 'side'> & {
  variety: string | null;
  sums: [PositionSums, ...PositionSums[]];
};

/**
 * Buying before selling, and then the largest value first. The two sides are never netted. The nearby price is that of
 * the variety that all the trades name, and else of the plain kind.
 */
export async function readPosition(platform: Platform, reader: Reader, query: PositionQuery): Promise<Position[]> {
  const { rows } = await platform.db.execute<SumsRow>(sql`
    with lines as (
      select commodity_id, side, unit, coalesce(variety, '') as variety, 0 as listed, standing, delivered, pending,
        price * standing as value, payable
      from (${dealLines(reader, query)}) deals
      union all
      select commodity_id, side, unit, coalesce(variety, ''), listed, 0, 0, 0, 0, 0
      from (${listedLines(reader, query, todayOn(platform))}) listings
    ), in_each_unit as (
      select commodity_id, side, unit, count(*) as uses, min(variety), max(variety), sum(value) as value, json_build_object(
        'unit', unit, 'listed', sum(listed)::text, 'agreed', sum(standing)::text, 'delivered', sum(delivered)::text,
        'pending', sum(pending)::text, 'value', sum(value)::text, 'payable', sum(payable)) as sums
      from lines group by commodity_id, side, unit
    )
    select commodity_id as "commodityId", side, json_agg(sums order by uses desc, value desc, unit) as sums,
      case when min(min) = max(max) then nullif(min(min), '') end as variety
    from in_each_unit group by commodity_id, side
    order by side, sum(value) desc, commodity_id`);

  const { state, district } = await getUser(platform.db, reader.id);
  const here = { state: state ?? '', district: district ?? '', date: todayOn(platform) };
  const levels = await localLevels(
    platform,
    rows.map(({ commodityId, variety }) => ({ commodityId, variety, ...here })),
  );

  return rows.map(({ commodityId, side, sums }, index) => {
    const [{ unit: usualUnit }] = sums;
    const unit = query.unit && unitsConvert(query.unit, usualUnit) ? query.unit : usualUnit;
    const level = levels[index];
    const nearby = level ? { ...level, price: toRupees(convertPrice(level.price, standardUnit(unit), unit)) } : null;
    return { commodityId, side, nearby, ...totalPosition(sums, unit) };
  });
}

const cursorKey = z.tuple([z.boolean(), dayField, idField]);

type DealRow = Omit<PositionDeal, 'pricePerUnit'> & { pricePerUnit: Paise };

/** The deals behind a position: those with something pending first, then the newest. */
export async function listPositionDeals(
  { db }: Platform,
  reader: Reader,
  query: PositionDealsQuery,
): Promise<Page<PositionDeal>> {
  const { commodityId, side, limit } = query;
  const after = readCursor(query.cursor, cursorKey);
  const isWanted = and(
    sql`true`,
    commodityId ? sql`commodity_id = ${commodityId}` : undefined,
    side && sql`side = ${side}`,
    after && sql`(pending > 0, date, deals.id) < ${after}`,
  );
  const { rows } = await db.execute<DealRow>(sql`
    select deals.id, by_phone as "byPhone", editable, side, commodity_id as "commodityId", unit,
      coalesce(party_name, ${users.name}, ${translator(reader.language)('common.deletedUser')}) as "partyName",
      date::text, deliver_by::text as "deliverBy", price::float8 as "pricePerUnit", quantity::float8,
      delivered::float8 as "deliveredQuantity", pending::float8 as "pendingQuantity"
    from (${dealLines(reader, query)}) deals left join ${users} on ${users.id} = party_id
    where ${isWanted}
    order by pending > 0 desc, deals.date desc, deals.id desc
    limit ${limit + 1}`);
  const deals = rows.map((row) => ({ ...row, pricePerUnit: toRupees(row.pricePerUnit) }));
  return toPage(deals, limit, ({ pendingQuantity, date, id }) => [pendingQuantity > 0, date, id]);
}
