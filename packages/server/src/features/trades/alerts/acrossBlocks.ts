import type { TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';
import type { TradeAlert } from './tradeAlert';

import { and, eq } from 'drizzle-orm';

import { alerts } from '#schema/alerts';
import { dealIsAcrossBlock } from '../access';
import { RECORD_ALERTS } from './dealKinds';

/**
 * A deal can be finished across a block, but each kind of step rings only once; My deals still shows what waits. A charge
 * of failure always rings, since it stands if it goes unanswered.
 */
export async function wouldPester({ tx, actorId }: TradeChange, trade: TradeRow, kind: TradeAlert): Promise<boolean> {
  const readerId = actorId === trade.ownerId ? trade.counterpartyId : trade.ownerId;
  if (!readerId || kind === RECORD_ALERTS.failure.stated || !(await dealIsAcrossBlock(tx, trade))) return false;
  const rungBefore = and(eq(alerts.userId, readerId), eq(alerts.kind, kind.name), eq(alerts.cause, trade.id));
  return (await tx.$count(alerts, rungBefore)) > 0;
}
