import type { Party, Turn } from '@tarazu/domain/trades';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { Platform } from '#platform';

import { sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { moveAfter, PARTIES } from '@tarazu/domain/trades';
import { userIsActive } from '#features/accounts';
import { todayOn } from '#platform';
import { users } from '#schema/accounts';
import { dealRecords } from '#schema/deals';
import { ratings } from '#schema/ratings';
import { negotiations, offers, trades } from '#schema/trades';
import { tradeHasParty, tradeIsLiveOn } from '../conditions';
import { offerHasLapsed, offerIsLatest } from '../negotiations/bids';

/** A completed deal can be rated for ever, but asks for it only this long. */
const RATING_REMINDER_DAYS = 14;

/** Where a trade stands for one user who posted it or bid on it. */
export type Standing = {
  tradeId: string;
  party: Party;
  turn: Turn | null;
  unread: number;
  activeNegotiations: number;
  negotiationId: string | null;
  /** 2 for the user's turn, 1 for something unread, else 0. */
  urgency: number;
  activityMs: number;
};

export const inMilliseconds = (instant: SQLWrapper): SQL => sql`round(date_part('epoch', ${instant}) * 1000)`;

/** Of the trades that the user posted or bid on, those that they may still see. */
export const tradesShownTo = (userId: string): SQL =>
  sql`${trades} join ${users} on ${users.id} = ${trades.ownerId} and (${tradeHasParty(userId)} or ${userIsActive})`;

const isAgreed = sql`${trades.status} = 'agreed'`;

function completedLately(platform: Platform): SQL {
  return sql`${trades.completedAt} > ${daysAfter(platform.now(), -RATING_REMINDER_DAYS)}`;
}

/** The domain's answer for each kind of latest offer, as the branches of a `case`. */
const MOVES = PARTIES.flatMap((fromParty) =>
  [false, true].map((lapsed) => {
    const { by, turn } = moveAfter({ fromParty, lapsed });
    return sql`when party = ${by} and ${offers.fromParty} = ${fromParty}
      and ${offerHasLapsed} = ${lapsed} then ${turn}`;
  }),
);

/** The move that a deal's records ask of `party`. A failure comes first, since its time runs out, then the trucks. */
const RECORD_TURN = sql`
  select case ${dealRecords.status} when 'waiting' then 'answer_' || ${dealRecords.kind} else 'answer_dispute' end as record_turn
  from ${dealRecords}
  where ${isAgreed} and ${dealRecords.tradeId} = ${trades.id} and ${dealRecords.status} in ('waiting', 'disputed')
    and case ${dealRecords.status} when 'waiting' then ${dealRecords.byParty} <> party
      else ${dealRecords.byParty} = party and ${dealRecords.kind} <> 'failure' end
  order by array_position(array['failure', 'truck', 'settlement'], ${dealRecords.kind})
  limit 1`;

/** Sums up the user's threads on the trade of the enclosing query. Of those that ask the same move, the best price leads. */
function threadsSummary(userId: string, isLive: SQL): SQL {
  const isActive = sql`(${negotiations.status} = 'active' and ${isLive})`;
  return sql`
    select min(turn) as offer_turn, coalesce(sum(unread), 0)::int as unread,
      count(*) filter (where is_active)::int as active,
      max(written_at) filter (where is_active or unread > 0 or (is_accepted and ${isAgreed})) as written_at,
      (array_agg(id order by is_accepted desc, turn, merit desc nulls last, unread > 0 desc, is_active desc, written_at desc))[1] as leading_id
    from (
      select ${negotiations.id} as id, ${negotiations.updatedAt} as written_at,
        ${negotiations.status} = 'accepted' as is_accepted, ${isActive} as is_active,
        case party when 'owner' then ${negotiations.ownerUnread} else ${negotiations.counterpartyUnread} end as unread,
        case when ${isActive} and not ${offerHasLapsed}
          then case ${trades.side} when 'sell' then ${offers.price} else -${offers.price} end end as merit,
        case when not ${isActive} then null ${sql.join(MOVES, sql` `)} end as turn
      from ${negotiations} left join ${offers} on ${offerIsLatest}
      where ${negotiations.tradeId} = ${trades.id} and (party = 'owner' or ${negotiations.counterpartyId} = ${userId})
    ) thread`;
}

export function standingsOf(platform: Platform, userId: string, tradeIds: SQL): SQL {
  const isLive = tradeIsLiveOn(todayOn(platform));
  const isParty = sql`(${tradeHasParty(userId)} is true)`;
  const turn = sql`
    case
      when not ${isParty} or ${isLive} then offer_turn
      when record_turn is not null then record_turn
      when ${trades.cancelRequestedBy} <> party then 'answer_cancellation'
      when ${isAgreed} and ${trades.cancelRequestedBy} is null
        and case party when 'owner' then ${trades.counterpartyDeliveredAt} else ${trades.ownerDeliveredAt} end is not null
        then 'confirm_delivery'
      when ${completedLately(platform)}
        and (select count(*) from ${ratings} where ${ratings.tradeId} = ${trades.id} and ${ratings.fromParty} = party) = 0
        then 'rate'
    end`;
  return sql`
    select *, case when turn is not null then 2 else least(unread, 1) end as urgency
    from (
      select ${trades.id} as "tradeId", party, ${turn} as turn, unread,
        active as "activeNegotiations", leading_id as "negotiationId",
        active > 0 or (${isParty} and (${isAgreed} or ${isLive})) as under_way,
        ${inMilliseconds(sql`greatest(${trades.updatedAt}, written_at)`)} as "activityMs"
      from ${tradesShownTo(userId)}
      cross join lateral (select case ${trades.ownerId} when ${userId} then 'owner' else 'counterparty' end as party) seat
      cross join lateral (${threadsSummary(userId, isLive)}) threads
      left join lateral (${RECORD_TURN}) records on true
      where ${trades.id} = any(array(${tradeIds}))
    ) standing`;
}

/** Trades that are under way or want the user's attention. Years of finished ones are ruled out before any thread is read. */
export function currentStandings(platform: Platform, userId: string): SQL {
  const { tradeId, counterpartyId, status, counterpartyUnread, ownerUnread } = negotiations;
  const candidates = sql`
    select ${trades.id} from ${trades}
    where ${tradeHasParty(userId)} and (${tradeIsLiveOn(todayOn(platform))} or ${isAgreed} or ${completedLately(platform)})
    union all
    select ${tradeId} from ${negotiations}
    where ${counterpartyId} = ${userId} and (${status} = 'active' or ${counterpartyUnread} > 0)
    union all
    select ${tradeId} from ${negotiations} join ${trades} on ${trades.id} = ${tradeId}
    where ${trades.ownerId} = ${userId} and ${ownerUnread} > 0`;
  return sql`select * from (${standingsOf(platform, userId, candidates)}) standing where under_way or urgency > 0`;
}
