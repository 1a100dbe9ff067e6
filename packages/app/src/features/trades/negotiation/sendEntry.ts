import type { OfferInput } from '@tarazu/domain/trades';

import { offerInputSchema } from '@tarazu/domain/trades';
import { invalidate, isRefused, json } from '#api';
import { askToNotify } from '#features/alerts';
import { showEntry, THREADS_KEY, tradeApi, tradeKey } from '#queries/trades';
import { router } from '#state';
import { toast } from '#ui';
import { sendOnce } from '../shared/sendOnce';

/** Sends an offer or a message. One that starts a thread also opens it. */
export async function sendEntry(tradeId: string, input: OfferInput): Promise<void> {
  try {
    const request = { param: { id: tradeId }, json: offerInputSchema.encode(input) };
    const entry = await sendOnce(request, (header) => json(tradeApi.offers.$post({ ...request, header })));
    showEntry(tradeId, entry);
    if (input.negotiationId) return;
    router.open('Negotiation', { negotiationId: entry.negotiationId });
    void askToNotify();
  } catch (error) {
    // The trade has moved on. Its screen follows, which may take the form away, so the reason also goes in a toast.
    if (isRefused(error) && error.status === 409) {
      toast.error(error);
      void invalidate(tradeKey(tradeId), THREADS_KEY);
    }
    throw error;
  }
}
