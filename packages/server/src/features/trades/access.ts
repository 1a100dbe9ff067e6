import type { Party } from '@tarazu/domain/trades';
import type { Column, SQL } from 'drizzle-orm';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';
import type { NegotiationRow, TradeRow } from '#schema/trades';

import { and, eq, isNull, ne, or, sql } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { blocks, reports } from '#schema/moderation';
import { trades } from '#schema/trades';
import { tradeHasParty } from './conditions';

export type Reader = Pick<Caller, 'id' | 'language' | 'staffRole' | 'orgId' | 'orgRole'>;

function blockBetween(one: string | Column, other: string | Column): SQL {
  return sql`(${blocks.blockerId} = ${one} and ${blocks.blockedId} = ${other})
    or (${blocks.blockerId} = ${other} and ${blocks.blockedId} = ${one})`;
}

export function noBlockBetween(one: string | Column, other: string | Column): SQL {
  return sql`not exists (select from ${blocks} where ${blockBetween(one, other)})`;
}

export async function isBlocked(db: Database, one: string, other: string): Promise<boolean> {
  return (await db.$count(blocks, blockBetween(one, other))) > 0;
}

export async function assertNotBlocked(db: Database, one: string, other: string): Promise<void> {
  if (await isBlocked(db, one, other)) throw new Refusal('forbidden', 'party_unreachable');
}

export async function dealIsAcrossBlock(db: Database, { ownerId, counterpartyId }: TradeRow): Promise<boolean> {
  return counterpartyId !== null && isBlocked(db, ownerId, counterpartyId);
}

export function partyToTrade(trade: TradeRow, userId: string): Party | null {
  return partyToThread(trade, trade, userId);
}

export function partyToThread(
  { ownerId }: TradeRow,
  { counterpartyId }: { counterpartyId: string | null },
  userId: string,
): Party | null {
  if (userId === ownerId) return 'owner';
  return userId === counterpartyId ? 'counterparty' : null;
}

export function requireParty(trade: TradeRow, userId: string): Party {
  const party = partyToTrade(trade, userId);
  if (!party) throw new Refusal('forbidden', 'not_allowed');
  return party;
}

export function requireOwner(trade: TradeRow, userId: string): void {
  if (trade.ownerId !== userId) throw new Refusal('forbidden', 'not_allowed');
}

/** A side is a user and, when they act for an organisation, its admins. */
function isOnSide(reader: Reader, userId: string | null, orgId: string | null): boolean {
  return reader.id === userId || (orgId !== null && reader.orgId === orgId && reader.orgRole === 'org_admin');
}

export function isOnOwnerSide(reader: Reader, trade: TradeRow): boolean {
  return isOnSide(reader, trade.ownerId, trade.orgId);
}

export function isOnBidderSide(reader: Reader, negotiation: NegotiationRow): boolean {
  return isOnSide(reader, negotiation.counterpartyId, negotiation.orgId);
}

/** Until a trade is agreed it has only its owner's side. */
export function isOnEitherSide(reader: Reader, trade: TradeRow): boolean {
  return isOnOwnerSide(reader, trade) || isOnSide(reader, trade.counterpartyId, trade.counterpartyOrgId);
}

/** As `isOnEitherSide`. */
export function readerHasSide({ id, orgId, orgRole }: Reader): SQL | undefined {
  const administers = orgId !== null && orgRole === 'org_admin';
  return or(
    tradeHasParty(id),
    administers ? or(eq(trades.orgId, orgId), eq(trades.counterpartyOrgId, orgId)) : undefined,
  );
}

export function isInThread(reader: Reader, trade: TradeRow, negotiation: NegotiationRow): boolean {
  return isOnOwnerSide(reader, trade) || isOnBidderSide(reader, negotiation);
}

export interface Review {
  wholeTrade: boolean;
  /** Who reported the owner as a user, or was reported by them. Only their threads are open to review. */
  disputants: string[];
}

/** What open reports on other people let an admin see of a trade. The caller logs each look. */
export async function reviewOf(db: Database, reader: Reader, trade: TradeRow): Promise<Review> {
  if (reader.staffRole !== 'admin') return { wholeTrade: false, disputants: [] };

  const involvesOwner = or(eq(reports.reporterId, trade.ownerId), eq(reports.reportedUserId, trade.ownerId));
  const open = await db
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.status, 'open'),
        ne(reports.reportedUserId, reader.id),
        or(eq(reports.tradeId, trade.id), and(isNull(reports.tradeId), involvesOwner)),
      ),
    );
  return {
    wholeTrade: open.some(({ tradeId }) => tradeId !== null),
    disputants: open.map(({ reporterId, reportedUserId }) =>
      reporterId === trade.ownerId ? reportedUserId : reporterId,
    ),
  };
}

export function reviewCovers({ wholeTrade, disputants }: Review, counterpartyId: string | null): boolean {
  return wholeTrade || disputants.some((id) => id === counterpartyId);
}
