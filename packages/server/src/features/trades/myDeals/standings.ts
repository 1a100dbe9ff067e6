import type { Party, Turn } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';

import { sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { todayOn } from '#platform';
import { tradeIsLive } from '#schema/trades';
import { ownerIsListed } from '../access';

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

export const inMilliseconds = (instant: SQL): SQL => sql`round(date_part('epoch', ${instant}) * 1000)`;

export const isShownTo = (userId: string): SQL => sql`(${userId} in (owner_id, counterparty_id) or ${ownerIsListed})`;

function completedLately(platform: Platform): SQL {
  return sql`completed_at > ${daysAfter(platform.now(), -RATING_REMINDER_DAYS)}`;
}

/** The trades among these that the user has a seat at and may still see, with that seat as `party`. */
function seatsAt(userId: string, tradeIds: SQL): SQL {
  return sql`
    select trades.*, case when owner_id = ${userId} then 'owner' else 'counterparty' end as party
    from trades
    join users on users.id = owner_id
    where trades.id = any(array(${tradeIds})) and ${isShownTo(userId)}`;
}

/** Sums up the user's threads on the trade of the enclosing query. */
function threadsSummary(userId: string, isOnOffer: SQL): SQL {
  return sql`
    select min(turn) as offer_turn, coalesce(sum(unread), 0)::int as unread,
      count(*) filter (where is_active)::int as active,
      max(updated_at) filter (where is_active or unread > 0 or (is_accepted and trades.status = 'agreed')) as written_at,
      (array_agg(id order by is_accepted desc, turn, unread > 0 desc, is_active desc, updated_at desc))[1] as leading_id
    from (
      select n.id, n.updated_at, n.status = 'accepted' as is_accepted, n.status = 'active' and ${isOnOffer} as is_active,
        case party when 'owner' then owner_unread else counterparty_unread end as unread,
        case
          when n.status <> 'active' or not ${isOnOffer} then null
          when o.terms_version = trades.terms_version and from_party <> party then 'answer_offer'
          when o.terms_version <> trades.terms_version and from_party = party then 'offer_again'
        end as turn
      from negotiations n
      left join offers o on negotiation_id = n.id and position = latest_offer_position
      where trade_id = trades.id and (party = 'owner' or n.counterparty_id = ${userId})
    ) thread`;
}

export function standingsOf(platform: Platform, userId: string, tradeIds: SQL): SQL {
  const isOnOffer = sql`(${tradeIsLive} and valid_until >= ${todayOn(platform)})`;
  const isParty = sql`(party = 'owner' or counterparty_id is not distinct from ${userId})`;
  const turn = sql`
    case
      when not ${isParty} or ${tradeIsLive} then offer_turn
      when cancel_requested_by <> party then 'answer_cancellation'
      when status = 'agreed' and cancel_requested_by is null
        and (case party when 'owner' then counterparty_delivered_at else owner_delivered_at end) is not null
        then 'confirm_delivery'
      when ${completedLately(platform)}
        and (select count(*) from ratings where trade_id = trades.id and from_party = party) = 0
        then 'rate'
    end`;
  return sql`
    select *, case when turn is not null then 2 else least(unread, 1) end as urgency
    from (
      select id as "tradeId", party, ${turn} as turn, unread, active as "activeNegotiations", leading_id as "negotiationId",
        active > 0 or (${isParty} and (status = 'agreed' or ${isOnOffer})) as under_way,
        ${inMilliseconds(sql`greatest(updated_at, written_at)`)} as "activityMs"
      from (${seatsAt(userId, tradeIds)}) trades
      cross join lateral (${threadsSummary(userId, isOnOffer)}) threads
    ) standing`;
}

/** Trades that are under way or want the user's attention. Years of finished ones are ruled out before any thread is read. */
export function currentStandings(platform: Platform, userId: string): SQL {
  const candidates = sql`
    select id from trades
    where ${userId} in (owner_id, counterparty_id) and (${tradeIsLive} or status = 'agreed' or ${completedLately(platform)})
    union all
    select trade_id from negotiations where counterparty_id = ${userId} and (status = 'active' or counterparty_unread > 0)
    union all
    select trade_id from negotiations join trades on trades.id = trade_id where owner_id = ${userId} and owner_unread > 0`;
  return sql`select * from (${standingsOf(platform, userId, candidates)}) standing where under_way or urgency > 0`;
}
