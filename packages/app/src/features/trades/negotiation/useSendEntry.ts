import type { Offer, OfferInput, TradeDetail } from '@tarazu/domain/trades';

import { useRef } from 'react';
import { isEqual } from 'es-toolkit';

import { toRupees } from '@tarazu/domain/money';
import { isRefused } from '#api';
import { askToNotify } from '#features/alerts';
import { newId } from '#platform/ids';
import { refreshTradeAndThreads } from '#queries/negotiations';
import { router, useUser } from '#state';
import { toast } from '#ui';
import { keyLeftFor, postKeepingKey } from './leftEntries';

/** One try at sending, which the server may have stored although no reply came. */
interface Attempt {
  key: string;
  input: OfferInput;
  /** The position of the other side's last entry at the time. */
  inReplyTo: number;
}

/**
 * Sends one form's offer or message, and opens the thread that it starts. Sending the same again after a failure is a
 * retry and is stored once, unless the other side has spoken meanwhile: then it is a new reply. From a later form it
 * is a retry only while the user cannot see that the first try arrived.
 */
export function useSendEntry(
  { id: tradeId, negotiations = [] }: Pick<TradeDetail, 'id'> & Partial<Pick<TradeDetail, 'negotiations'>>,
  entriesSeen: Offer[] = [],
): (input: OfferInput) => Promise<void> {
  const { id: userId } = useUser();
  const unanswered = useRef<Attempt>(undefined);
  const inReplyTo = entriesSeen.filter(({ fromUserId }) => fromUserId !== userId).at(-1)?.position ?? 0;

  function mayBeShown({ negotiationId, price = null, quantity = null, message }: OfferInput): boolean {
    if (!negotiationId) return negotiations.some(({ myParty }) => myParty);
    const last = entriesSeen.filter(({ fromUserId }) => fromUserId === userId).at(-1);
    return isEqual([last?.price, last?.quantity, last?.message], [toRupees(price), quantity, message ?? '']);
  }

  return async (input) => {
    const earlier = unanswered.current;
    const isRetry = earlier && isEqual(earlier.input, input) && inReplyTo <= earlier.inReplyTo;
    const leftKey = earlier || mayBeShown(input) ? undefined : keyLeftFor(tradeId, input);
    unanswered.current = isRetry ? earlier : { key: leftKey ?? newId(), input, inReplyTo };
    try {
      const entry = await postKeepingKey(tradeId, input, unanswered.current.key);
      unanswered.current = undefined;
      if (input.negotiationId) return;
      router.open('Negotiation', { negotiationId: entry.negotiationId });
      void askToNotify();
    } catch (error) {
      // The trade has moved on. Its screen follows, which may take the form away, so the reason also goes in a toast.
      if (isRefused(error) && error.status === 409) {
        toast.error(error);
        void refreshTradeAndThreads(tradeId);
      }
      throw error;
    }
  };
}
