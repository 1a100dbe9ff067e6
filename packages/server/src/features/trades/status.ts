import type { Party } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { TradeChange } from './change';

import { and, eq } from 'drizzle-orm';

import { isLiveOn, remainingQuantity, untakenQuantity } from '@tarazu/domain/trades';
import { getUser } from '#features/accounts';
import { todayOn } from '#platform';
import { negotiations, trades } from '#schema/trades';
import { announceRemainder, announceStatus } from './alerts/announce';
import { markOfferAlertsRead } from './alerts/threads';
import { isOneOf, lockTrade, updateTrade } from './change';
import { contractOf } from './fulfilment/reading';
import { countOutcome } from './trackRecords';
import { hasProfile } from './traders';

type NewStatus = Pick<TradeRow, 'status'> & Partial<TradeRow>;
type ThreadEnd = Pick<NegotiationRow, 'status' | 'endedBy'>;

/** The caller holds the locks of these threads' trades. */
export async function endThreads(
  change: TradeChange,
  which: SQL | undefined,
  end: ThreadEnd,
): Promise<NegotiationRow[]> {
  const ended = await change.tx
    .update(negotiations)
    .set({ ...end, ownerUnread: 0, counterpartyUnread: 0, updatedAt: change.platform.now() })
    .where(and(which, eq(negotiations.status, 'active')))
    .returning();
  await markOfferAlertsRead(change, ended);
  return ended;
}

/** The only way a trade's status changes, so its parties, bidders and watchers always hear of it. */
export async function moveTrades(change: TradeChange, locked: TradeRow[], values: NewStatus): Promise<void> {
  if (locked.length === 0) return;
  const now = change.platform.now();
  const moved = await change.tx
    .update(trades)
    .set({ ...values, statusChangedAt: now, updatedAt: now })
    .where(isOneOf(locked))
    .returning();
  const outbid =
    values.status === 'negotiating'
      ? []
      : await endThreads(change, isOneOf(locked, negotiations.tradeId), { status: 'rejected', endedBy: null });
  for (const trade of moved) await countOutcome(change.tx, trade);
  await announceStatus(change, moved, outbid);
}

/** A listing that only its parts had closed opens again, unless it has run out or its owner can no longer trade. */
async function returnToListing(change: TradeChange, listingId: string, quantity: number): Promise<void> {
  const { platform, tx } = change;
  const today = todayOn(platform);
  const before = await lockTrade(tx, listingId);
  const takenQuantity = remainingQuantity(before.takenQuantity, quantity);
  const listing = await updateTrade(tx, listingId, { takenQuantity, updatedAt: platform.now() });

  const reopens =
    untakenQuantity(before) === 0 && listing.validUntil >= today && hasProfile(await getUser(tx, listing.ownerId));
  if (reopens || isLiveOn(today, listing)) await announceRemainder(change, listing, untakenQuantity(before));
  if (reopens) await moveTrades(change, [listing], { status: 'negotiating' });
}

/** Closes what is undelivered. A deal with confirmed trucks is completed as far as it got, and any other is cancelled. */
export async function cancelDeals(
  change: TradeChange,
  locked: TradeRow[],
  failedParty: Party | null = null,
): Promise<void> {
  const now = change.platform.now();
  for (const deal of locked) {
    const settledQuantity = deal.pendingQuantity ?? contractOf(deal).quantity;
    const end: NewStatus = deal.deliveredQuantity
      ? { status: 'completed', completedAt: now }
      : { status: 'closed', cancelledAt: now };
    await moveTrades(change, [deal], {
      ...end,
      failedParty,
      settledQuantity,
      pendingQuantity: 0,
      cancelRequestedBy: null,
    });
    if (deal.partOfId && settledQuantity > 0) await returnToListing(change, deal.partOfId, settledQuantity);
  }
}
