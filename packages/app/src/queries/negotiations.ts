import type { Offer, OfferInput, PricedOffer, Thread } from '@tarazu/domain/trades';
import type { Query } from '#api';

import { hasTerms, offerInputSchema } from '@tarazu/domain/trades';
import { api, invalidate, json, queryClient, useApiQuery, write } from '#api';
import { MARKET_KEY, MY_DEALS_KEY, showTrade, tradeKey, TRADES_KEY } from './trades';

const threadApi = api.negotiations[':id'];
const THREADS_KEY = [...TRADES_KEY, 'thread'];

export function useThread(id: string): Query<Thread> {
  return useApiQuery([...THREADS_KEY, id], threadApi.$get, { param: { id } });
}

export function refreshTradeAndThreads(tradeId: string): Promise<void> {
  return invalidate(tradeKey(tradeId), THREADS_KEY, MY_DEALS_KEY, MARKET_KEY);
}

/** Adds an entry to its thread without fetching the whole thread, unless one before it was missed. */
export function showEntry(tradeId: string, entry: Offer): void {
  const key = [...THREADS_KEY, entry.negotiationId];
  const state = queryClient.getQueryState<Thread>(key);
  const thread = state?.data;
  if (thread && entry.position <= thread.offers.length) return;

  const isCurrent = thread && !state.isInvalidated && state.fetchStatus === 'idle';
  if (isCurrent && entry.position === thread.offers.length + 1) {
    queryClient.setQueryData<Thread>(key, {
      ...thread,
      offers: [...thread.offers, entry],
      latestOffer: hasTerms(entry) ? entry : thread.latestOffer,
      unread: entry.fromParty === thread.myParty ? 0 : thread.unread + 1,
    });
  } else {
    void invalidate(key);
  }
  void invalidate(tradeKey(tradeId), MY_DEALS_KEY);
}

export async function postEntry(tradeId: string, input: OfferInput, key: string): Promise<Offer> {
  const request = { param: { id: tradeId }, json: offerInputSchema.encode(input) };
  const entry = await json(api.trades[':id'].offers.$post({ ...request, header: { 'idempotency-key': key } }));
  showEntry(tradeId, entry);
  return entry;
}

export async function markThreadRead(tradeId: string, id: string, position: number): Promise<void> {
  await threadApi.read.$post({ param: { id }, json: { position } });
  await invalidate(MY_DEALS_KEY, tradeKey(tradeId));
}

export const acceptOffer = write([TRADES_KEY], ({ id }: PricedOffer) =>
  json(api.offers[':id'].accept.$post({ param: { id } })).then(showTrade),
);

/** Each takes the thread as the user saw it, and is refused if an offer has come since. */
export const endThread = {
  reject: write([TRADES_KEY], ({ id, offers }: Thread) =>
    threadApi.reject.$post({ param: { id }, query: { position: offers.length } }),
  ),
  withdraw: write([TRADES_KEY], ({ id, offers }: Thread) =>
    threadApi.withdraw.$post({ param: { id }, query: { position: offers.length } }),
  ),
};
