import type { Day } from '@tarazu/domain/days';
import type { Page } from '@tarazu/domain/input';
import type { Paise } from '@tarazu/domain/money';
import type { MemberDeal, MemberDealsQuery, OpenVolume, PanelFilter } from '@tarazu/domain/organisations';
import type { NegotiationStatus } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { TradeRow } from '#schema/trades';
import type { Reader } from './roster';

import { and, count, desc, eq, not, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { endedWithoutDeal, statusOn, threadStatusOn } from '@tarazu/domain/trades';
import { nameUnlessHidden } from '#features/accounts';
import { offerIsLatest, sideOfBidder, tradeIsFilled, tradeIsLiveOn } from '#features/trades';
import { todayOn } from '#platform';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { negotiations, offers, trades } from '#schema/trades';
import { orgIdOf } from './roster';

export const standardUnitOfTrade = sql<
  OpenVolume['unit']
>`case ${trades.unit} when 'litre' then 'litre' else 'quintal' end`;

/** Org admins see the whole organisation's rows, and members their own. */
export function visibleTo(reader: Reader, filter: PanelFilter, orgId: PgColumn, memberId: PgColumn): SQL | undefined {
  return and(
    eq(orgId, orgIdOf(reader)),
    reader.orgRole === 'org_admin' ? undefined : eq(memberId, reader.id),
    filter.memberId ? eq(memberId, filter.memberId) : undefined,
    filter.commodityId ? eq(trades.commodityId, filter.commodityId) : undefined,
  );
}

function openAndVisibleTo(reader: Reader, today: Day): SQL | undefined {
  return and(visibleTo(reader, {}, trades.orgId, trades.ownerId), tradeIsLiveOn(today));
}

export async function countOpenTradesByMember(db: Database, reader: Reader, today: Day): Promise<Map<string, number>> {
  const rows = await db
    .select({ memberId: trades.ownerId, count: count() })
    .from(trades)
    .where(openAndVisibleTo(reader, today))
    .groupBy(trades.ownerId);
  return new Map(rows.map((row) => [row.memberId, row.count]));
}

export function readOpenVolume(db: Database, reader: Reader, today: Day): Promise<OpenVolume[]> {
  const volumeOf = (side: MemberDeal['side']): SQL<number> =>
    sql`coalesce(sum(${trades.standardQuantity}) filter (where ${trades.side} = ${side}), 0)`.mapWith(Number);
  return db
    .select({
      commodityId: trades.commodityId,
      unit: standardUnitOfTrade,
      buy: volumeOf('buy'),
      sell: volumeOf('sell'),
      trades: count(),
    })
    .from(trades)
    .where(openAndVisibleTo(reader, today))
    .groupBy(trades.commodityId, standardUnitOfTrade)
    .orderBy(desc(sql`sum(${trades.standardQuantity})`), trades.commodityId);
}

interface DealRow extends Omit<MemberDeal, 'pricePerUnit' | 'status' | 'createdAt'> {
  trade: Pick<TradeRow, 'status' | 'validUntil'>;
  threadStatus?: NegotiationStatus;
  pricePerUnit: Paise;
  createdAt: Date;
}

const sharedDealColumns = {
  tradeId: trades.id,
  trade: { status: trades.status, validUntil: trades.validUntil },
  memberName: nameUnlessHidden,
  commodityId: trades.commodityId,
  unit: trades.unit,
};

/** The parts of a trade are rows of their own, so the trade itself shows only what is left of it. */
function postedTrades(db: Database, reader: Reader, query: MemberDealsQuery): Promise<DealRow[]> {
  const { after, order } = pagedByTime('newest', query.cursor, trades.createdAt, trades.id);
  return db
    .select({
      ...sharedDealColumns,
      negotiationId: sql<null>`null`,
      side: trades.side,
      quantity: sql`coalesce(${trades.agreedQuantity}, ${trades.quantity} - ${trades.takenQuantity})`.mapWith(Number),
      pricePerUnit: sql`coalesce(${trades.agreedPrice}, ${trades.pricePerUnit})`.mapWith(trades.pricePerUnit),
      createdAt: trades.createdAt,
    })
    .from(trades)
    .innerJoin(users, eq(users.id, trades.ownerId))
    .where(and(visibleTo(reader, query, trades.orgId, trades.ownerId), not(tradeIsFilled), after))
    .orderBy(...order)
    .limit(query.limit + 1);
}

function offeredDeals(db: Database, reader: Reader, query: MemberDealsQuery): Promise<DealRow[]> {
  const { after, order } = pagedByTime('newest', query.cursor, negotiations.createdAt, negotiations.id);
  return db
    .select({
      ...sharedDealColumns,
      negotiationId: negotiations.id,
      side: sideOfBidder,
      quantity: sql`coalesce(${offers.quantity}, ${trades.quantity})`.mapWith(Number),
      pricePerUnit: sql`coalesce(${offers.price}, ${trades.pricePerUnit})`.mapWith(trades.pricePerUnit),
      threadStatus: negotiations.status,
      createdAt: negotiations.createdAt,
    })
    .from(negotiations)
    .innerJoin(trades, eq(trades.id, negotiations.tradeId))
    .innerJoin(users, eq(users.id, negotiations.counterpartyId))
    .leftJoin(offers, offerIsLatest)
    .where(and(visibleTo(reader, query, negotiations.orgId, negotiations.counterpartyId), after))
    .orderBy(...order)
    .limit(query.limit + 1);
}

/** A lost bid shows as lost, whatever became of the trade. */
function statusOf({ trade, threadStatus }: DealRow, today: Day): MemberDeal['status'] {
  const thread = threadStatus && threadStatusOn(today, trade, threadStatus);
  return thread && endedWithoutDeal(thread) ? thread : statusOn(today, trade);
}

export async function listMemberDeals(
  platform: Platform,
  reader: Reader,
  query: MemberDealsQuery,
): Promise<Page<MemberDeal>> {
  const read = query.origin === 'posted' ? postedTrades : offeredDeals;
  const deals = (await read(platform.db, reader, query)).map((row) => ({
    ...omit(row, ['trade', 'threadStatus']),
    status: statusOf(row, todayOn(platform)),
    pricePerUnit: toRupees(row.pricePerUnit),
    createdAt: row.createdAt.toISOString(),
  }));
  return toPage(deals, query.limit, (deal) => [deal.createdAt, deal.negotiationId ?? deal.tradeId]);
}
