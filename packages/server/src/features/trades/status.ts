import type { SQL } from 'drizzle-orm';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { TradeChange } from './change';

import { and, eq } from 'drizzle-orm';

import { negotiations, trades } from '#schema/trades';
import { announceStatus } from './alerts/announce';
import { isOneOf } from './change';

type NewStatus = Pick<TradeRow, 'status'> & Partial<TradeRow>;
type ThreadEnd = Pick<NegotiationRow, 'status' | 'endedBy'>;

/** The caller holds the locks of these threads' trades. */
export function endThreads(
  { platform, tx }: TradeChange,
  which: SQL | undefined,
  end: ThreadEnd,
): Promise<NegotiationRow[]> {
  return tx
    .update(negotiations)
    .set({ ...end, ownerUnread: 0, counterpartyUnread: 0, updatedAt: platform.now() })
    .where(and(which, eq(negotiations.status, 'active')))
    .returning();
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
  await announceStatus(change, moved, outbid);
}

export function cancelDeals(change: TradeChange, locked: TradeRow[]): Promise<void> {
  return moveTrades(change, locked, { status: 'closed', cancelledAt: change.platform.now(), cancelRequestedBy: null });
}
