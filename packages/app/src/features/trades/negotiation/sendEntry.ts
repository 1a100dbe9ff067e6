import type { OfferInput } from '@tarazu/domain/trades';

import { isRefused } from '#api';
import { askToNotify } from '#features/alerts';
import { postEntry, refreshTradeAndThreads } from '#queries/negotiations';
import { router } from '#state';
import { toast } from '#ui';

/** Sends an offer or a message. One that starts a thread also opens it. */
export async function sendEntry(tradeId: string, input: OfferInput): Promise<void> {
  try {
    const entry = await postEntry(tradeId, input);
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
}
