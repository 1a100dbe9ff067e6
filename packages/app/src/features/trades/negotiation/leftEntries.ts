import type { Offer, OfferInput } from '@tarazu/domain/trades';

import { isEqual, pickBy } from 'es-toolkit';

import { offerInputSchema } from '@tarazu/domain/trades';
import { postEntry } from '#queries/negotiations';
import { $unanswered } from '../shared/unanswered';

/** Past this, the same words are a new entry and not a retry. */
const RETRY_WINDOW_MS = 6 * 60 * 60_000;

const isRecent = ({ sentAt }: { sentAt: number }): boolean => Date.now() - sentAt < RETRY_WINDOW_MS;
const stated = (input: Record<string, unknown>): object => pickBy(input, Boolean);

/** The key of this same entry, if a form that has since closed sent it and got no reply. */
export function keyLeftFor(tradeId: string, input: OfferInput): string | undefined {
  const wanted = stated(offerInputSchema.encode(input));
  return $unanswered
    .get()
    .entries.find((left) => isRecent(left) && left.tradeId === tradeId && isEqual(stated(left.input), wanted))?.key;
}

/** The key stays on the device until a reply comes, or until another entry goes to that thread. */
export async function postKeepingKey(tradeId: string, input: OfferInput, key: string): Promise<Offer> {
  const held = $unanswered.get();
  const others = held.entries.filter(
    (left) => isRecent(left) && (left.tradeId !== tradeId || left.input.negotiationId !== input.negotiationId),
  );
  const attempt = { key, tradeId, input: offerInputSchema.encode(input), sentAt: Date.now() };
  $unanswered.set({ ...held, entries: [...others, attempt] });

  const entry = await postEntry(tradeId, input, key);
  const { draftKey, entries } = $unanswered.get();
  $unanswered.set({ draftKey, entries: entries.filter((left) => left.key !== key) });
  return entry;
}
