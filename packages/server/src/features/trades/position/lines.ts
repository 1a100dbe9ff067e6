import type { Day } from '@tarazu/domain/days';
import type { PositionFilter, TradeSide } from '@tarazu/domain/trades';
import type { Column, SQL, SQLWrapper } from 'drizzle-orm';
import type { Reader } from '../access';

import { and, eq, gte, isNull, lt, lte, or, sql } from 'drizzle-orm';

import { addDays, startOfDay } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { indiaDayOf, roundHalfUp } from '#platform/db';
import { phoneDeals } from '#schema/deals';
import { negotiations, tradeIsDeal, trades } from '#schema/trades';
import { tradeIsLiveOn } from '../conditions';

export const sideOfBidder = sql<TradeSide>`case ${trades.side} when 'sell' then 'buy' else 'sell' end`;

// As `accountOf`, in the deal's own unit.
const markedDelivered = sql`case ${trades.status} when 'completed' then ${trades.agreedQuantity} else 0 end`;
export const standingOfDeal = sql`(${trades.agreedQuantity} - ${trades.settledQuantity})`;
export const deliveredOfDeal = sql`coalesce(${trades.deliveredQuantity}, ${markedDelivered})`;
const pendingOfDeal = sql`coalesce(${trades.pendingQuantity}, ${trades.agreedQuantity} - ${markedDelivered})`;
const payableOfDeal = sql`coalesce(${trades.payable}, ${roundHalfUp(sql`${trades.agreedPrice} * ${markedDelivered}`)})`;

export const phoneDealIsUnfinished = sql`(not ${phoneDeals.closed} and ${phoneDeals.deliveredQuantity} < ${phoneDeals.quantity})`;

// What a broker trades for a client is the client's position.
const postedForSelf = isNull(trades.onBehalfOf);
const bidForSelf = sql`not exists (select from ${negotiations} where ${negotiations.tradeId} = ${trades.id}
  and ${negotiations.status} = 'accepted' and ${negotiations.onBehalfOf} is not null)`;

function isInScope(reader: Reader, { scope }: PositionFilter, userId: Column, orgId: Column): SQL | undefined {
  if (scope === 'mine') return eq(userId, reader.id);
  if (!reader.orgId) throw new Refusal('forbidden', 'not_allowed');
  return and(eq(orgId, reader.orgId), reader.orgRole === 'org_admin' ? undefined : eq(userId, reader.id));
}

/** An organisation's deal stays the organisation's, so a member who has left can no longer change it. */
export function phoneDealIsEditableBy(reader: Reader): SQL | undefined {
  return or(
    and(isNull(phoneDeals.orgId), eq(phoneDeals.userId, reader.id)),
    reader.orgId ? isInScope(reader, { scope: 'organisation' }, phoneDeals.userId, phoneDeals.orgId) : undefined,
  );
}

/** What is still listed, as `commodity_id`, `variety`, `side`, `unit` and `listed`. */
export function listedLines(reader: Reader, filter: PositionFilter, today: Day): SQL {
  return sql`
    select ${trades.commodityId}, ${trades.variety}, ${trades.side}, ${trades.unit},
      ${trades.quantity} - ${trades.takenQuantity} as listed
    from ${trades}
    where ${and(isInScope(reader, filter, trades.ownerId, trades.orgId), tradeIsLiveOn(today), postedForSelf)}`;
}

/** A row for each deal that counts in the position, from the Market or by phone. `side` is the reader's own. */
export function dealLines(reader: Reader, filter: PositionFilter): SQL {
  const { from, to } = filter;
  const agreedInPeriod = and(
    tradeIsDeal,
    from ? gte(trades.agreedAt, startOfDay(from)) : undefined,
    to ? lt(trades.agreedAt, startOfDay(addDays(to, 1))) : undefined,
  );
  const marketDeals = (side: SQLWrapper, otherId: Column, ...conditions: (SQL | undefined)[]): SQL => sql`
    select ${trades.id}, false as by_phone, false as editable, ${trades.commodityId}, ${side} as side, ${trades.unit},
      ${otherId} as party_id, null as party_name, ${indiaDayOf(trades.agreedAt)} as date, ${trades.deliverBy},
      ${trades.agreedPrice} as price, ${trades.agreedQuantity} as quantity, ${standingOfDeal} as standing,
      ${deliveredOfDeal} as delivered, ${pendingOfDeal} as pending, ${payableOfDeal} as payable, ${trades.variety}
    from ${trades}
    where ${and(...conditions, or(eq(trades.status, 'agreed'), agreedInPeriod))}`;

  const { quantity, deliveredQuantity, pricePerUnit, closed, date } = phoneDeals;
  const datedInPeriod = and(sql`true`, from ? gte(date, from) : undefined, to ? lte(date, to) : undefined);
  return sql`
    ${marketDeals(trades.side, trades.counterpartyId, isInScope(reader, filter, trades.ownerId, trades.orgId), postedForSelf)}
    union all
    ${marketDeals(sideOfBidder, trades.ownerId, isInScope(reader, filter, trades.counterpartyId, trades.counterpartyOrgId), bidForSelf)}
    union all
    select ${phoneDeals.id}, true, ${phoneDealIsEditableBy(reader)} is true, ${phoneDeals.commodityId}, ${phoneDeals.side},
      ${phoneDeals.unit}, null, ${phoneDeals.partyName}, ${date}, null, ${pricePerUnit}, ${quantity},
      case when ${closed} then ${deliveredQuantity} else ${quantity} end, ${deliveredQuantity},
      case when ${phoneDealIsUnfinished} then ${quantity} - ${deliveredQuantity} else 0 end,
      ${roundHalfUp(sql`${pricePerUnit} * ${deliveredQuantity}`)}, null
    from ${phoneDeals}
    where ${and(isInScope(reader, filter, phoneDeals.userId, phoneDeals.orgId), or(phoneDealIsUnfinished, datedInPeriod))}`;
}
