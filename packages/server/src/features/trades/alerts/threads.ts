import type { NegotiationRow } from '#schema/trades';
import type { TradeChange } from '../change';

import { inArray } from 'drizzle-orm';
import { compact, keyBy, uniq } from 'es-toolkit';

import { markOvertaken } from '#features/alerts';
import { trades } from '#schema/trades';
import { messageReceived, offerReceived } from './dealKinds';

export const threadLink = ({ id }: NegotiationRow): string => `/negotiations/${id}`;

/** The user has the thread before them, so its alerts have nothing more to tell. */
export function markThreadAlertsRead(
  { platform, tx }: TradeChange,
  userId: string,
  thread: NegotiationRow,
): Promise<void> {
  return markOvertaken(platform, tx, [offerReceived, messageReceived], [{ userId, link: threadLink(thread) }]);
}

/** The offers of these threads can no longer be answered. */
export async function markOfferAlertsRead({ platform, tx }: TradeChange, ended: NegotiationRow[]): Promise<void> {
  if (ended.length === 0) return;
  const owners = await tx
    .select({ id: trades.id, ownerId: trades.ownerId })
    .from(trades)
    .where(inArray(trades.id, uniq(ended.map(({ tradeId }) => tradeId))));
  const tradeOf = keyBy(owners, ({ id }) => id);
  const about = ended.flatMap((thread) =>
    compact([tradeOf[thread.tradeId]?.ownerId, thread.counterpartyId]).map((userId) => ({
      userId,
      link: threadLink(thread),
    })),
  );
  await markOvertaken(platform, tx, [offerReceived], about);
}
