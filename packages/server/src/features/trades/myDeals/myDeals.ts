import type { Page } from '@tarazu/domain/input';
import type { Attention, MyDeal, MyDealsQuery } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Reader } from '../access';
import type { Standing } from './standings';

import { inArray, sql } from 'drizzle-orm';
import { compact, keyBy } from 'es-toolkit';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { readCursor, toPage } from '#platform/http';
import { negotiations, trades } from '#schema/trades';
import { findListings, tradePresenter } from '../listings';
import { findBids, toNegotiation } from '../negotiations/bids';
import { currentStandings, inMilliseconds, standingsOf, tradesShownTo } from './standings';

const cursorKey = z.tuple([z.int32(), z.int(), idField]);

function pageOfStandings(platform: Platform, userId: string, { stage, cursor, limit }: MyDealsQuery): SQL {
  const after = readCursor(cursor, cursorKey);
  const current = currentStandings(platform, userId);
  const pastPage = sql`
    select id from (
      select ${trades.id}, ${trades.updatedAt} from ${trades} where ${trades.ownerId} = ${userId}
      union all
      select ${trades.id}, ${trades.updatedAt} from ${tradesShownTo(userId)}
      where ${trades.ownerId} <> ${userId} and ${trades.id} in (
        select ${negotiations.tradeId} from ${negotiations} where ${negotiations.counterpartyId} = ${userId})
    ) seated (id, updated_at)
    where id not in (select "tradeId" from (${current}) standing)
      ${after && sql`and (0, ${inMilliseconds(sql`updated_at`)}, id) < ${after}`}
    order by updated_at desc, id desc
    limit ${limit + 1}`;
  return sql`
    select * from (${stage === 'current' ? current : standingsOf(platform, userId, pastPage)}) standing
    ${after && sql`where (urgency, "activityMs", "tradeId") < ${after}`}
    order by urgency desc, "activityMs" desc, "tradeId" desc
    limit ${limit + 1}`;
}

export async function listMyDeals(platform: Platform, reader: Reader, query: MyDealsQuery): Promise<Page<MyDeal>> {
  const { db } = platform;
  const { rows } = await db.execute<Standing>(pageOfStandings(platform, reader.id, query));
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
    const negotiation = bid ? toNegotiation(reader, listing.trade, bid, todayOn(platform)) : null;
    return { trade: present(listing), myParty: party, turn, unread, activeNegotiations, negotiation };
  });
  return { ...page, items };
}

export async function countDealsNeedingAttention(platform: Platform, userId: string): Promise<Attention> {
  const { rows } = await platform.db.execute<Attention>(
    sql`select count(*)::int from (${currentStandings(platform, userId)}) standing where urgency > 0`,
  );
  return onlyRow(rows);
}
