import type { Page } from '@tarazu/domain/input';
import type { Attention, MyDeal, MyDealsQuery, Party, Turn } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '../../platform';
import type { Reader } from './access';

import { inArray, sql } from 'drizzle-orm';
import { compact, keyBy } from 'es-toolkit';
import * as z from 'zod';

import { daysAfter } from '@tarazu/domain/days';
import { idField } from '@tarazu/domain/input';
import { onlyRow } from '../../platform/db';
import { readCursor, toPage } from '../../platform/http';
import { negotiations, tradeIsLive, trades } from '../../schema/trades';
import { ownerIsListed } from './access';
import { todayOn } from './change';
import { findListings, tradePresenter } from './listings';
import { findBids, toNegotiation } from './negotiations/bids';

/** A completed deal can be rated for ever, but asks for it only this long. */
const RATING_REMINDER_DAYS = 14;

type Standing = {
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

const cursorKey = z.tuple([z.int32(), z.int(), idField]);

/** Defines `standings`: a row for each trade that the user posted or bid on. */
function withStandings(platform: Platform, userId: string): SQL {
  const today = todayOn(platform);
  return sql`
    with seats as (
      select id as trade_id, 'owner' as party from trades where owner_id = ${userId}
      union
      select trade_id, 'counterparty' from negotiations where counterparty_id = ${userId}
    ),
    seated as (
      select trades.id, party, threads.*,
        greatest(trades.updated_at, threads.updated_at) as activity_at,
        case when party = 'owner' or trades.counterparty_id = ${userId} then
          case
            when status = 'agreed' and cancel_requested_by <> party then 'answer_cancellation'
            when status = 'agreed' and cancel_requested_by is null
              and (case party when 'owner' then counterparty_delivered_at else owner_delivered_at end) is not null
              then 'confirm_delivery'
            when completed_at > ${daysAfter(platform.now(), -RATING_REMINDER_DAYS)}
              and (select count(*) from ratings where trade_id = trades.id and from_party = party) = 0
              then 'rate'
          end
        end as deal_turn,
        case party
          when 'owner' then status = 'agreed' or (${tradeIsLive} and valid_until >= ${today})
          else active > 0 or (status = 'agreed' and trades.counterparty_id = ${userId})
        end as under_way
      from seats
      join trades on trades.id = seats.trade_id
      join users on users.id = trades.owner_id
      cross join lateral (
        select min(turn) as offer_turn, coalesce(sum(unread), 0)::int as unread, max(updated_at) as updated_at,
          count(*) filter (where is_active)::int as active,
          (array_agg(id order by is_accepted desc, turn, unread > 0 desc, is_active desc, updated_at desc))[1] as leading_id
        from (
          select n.id, n.updated_at, n.status = 'accepted' as is_accepted,
            n.status = 'active' and valid_until >= ${today} as is_active,
            case party when 'owner' then n.owner_unread else n.counterparty_unread end as unread,
            case
              when n.status <> 'active' or valid_until < ${today} then null
              when o.terms_version = trades.terms_version and o.from_party <> party then 'answer_offer'
              when o.terms_version <> trades.terms_version and o.from_party = party then 'offer_again'
            end as turn
          from negotiations n
          left join offers o on o.negotiation_id = n.id and o.position = n.latest_offer_position
          where n.trade_id = trades.id and (party = 'owner' or n.counterparty_id = ${userId})
        ) thread
      ) threads
      where party = 'owner'
        or (trades.owner_id <> ${userId} and (trades.counterparty_id = ${userId} or ${ownerIsListed}))
    ),
    standings as (
      select id as "tradeId", party, coalesce(deal_turn, offer_turn) as turn, unread, under_way,
        active as "activeNegotiations", leading_id as "negotiationId",
        case when coalesce(deal_turn, offer_turn) is not null then 2 else least(unread, 1) end as urgency,
        (extract(epoch from activity_at) * 1000)::float8 as "activityMs"
      from seated
    )`;
}

export async function listMyDeals(platform: Platform, reader: Reader, query: MyDealsQuery): Promise<Page<MyDeal>> {
  const { db } = platform;
  const after = readCursor(query.cursor, cursorKey);
  const { rows } = await db.execute<Standing>(sql`
    ${withStandings(platform, reader.id)}
    select * from standings
    where (under_way or urgency > 0) = ${query.stage === 'current'}
      ${after && sql`and (urgency, "activityMs", "tradeId") < ${after}`}
    order by urgency desc, "activityMs" desc, "tradeId" desc
    limit ${query.limit + 1}`);
  const page = toPage(rows, query.limit, ({ urgency, activityMs, tradeId }) => [urgency, activityMs, tradeId]);

  const tradeIds = page.items.map(({ tradeId }) => tradeId);
  const [listings, bids] = await Promise.all([
    findListings(db, reader, { where: inArray(trades.id, tradeIds), limit: query.limit }),
    findBids(db, inArray(negotiations.id, compact(page.items.map(({ negotiationId }) => negotiationId)))),
  ]);
  const present = await tradePresenter(platform, reader, listings);
  const listingOf = keyBy(listings, ({ trade }) => trade.id);
  const bidOf = keyBy(bids, ({ negotiation }) => negotiation.tradeId);

  const items = page.items.flatMap(({ tradeId, party, turn, unread, activeNegotiations }) => {
    const [listing, bid] = [listingOf[tradeId], bidOf[tradeId]];
    if (!listing) return [];
    const negotiation = bid ? toNegotiation(reader, listing.trade, bid) : null;
    return { trade: present(listing), myParty: party, turn, unread, activeNegotiations, negotiation };
  });
  return { ...page, items };
}

export async function countDealsNeedingAttention(platform: Platform, userId: string): Promise<Attention> {
  const { rows } = await platform.db.execute<Attention>(
    sql`${withStandings(platform, userId)} select count(*)::int from standings where urgency > 0`,
  );
  return onlyRow(rows);
}
