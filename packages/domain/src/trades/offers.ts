import type { Paise } from '../money';
import type { Division } from './parts';
import type { Negotiation, Offer, PricedOffer } from './records';
import type { NegotiationStatus, Party, TradeStatus, Turn } from './vocabulary';

import { Refusal } from '../messages';
import { untakenQuantity } from './parts';
import { isDeal, isLive, otherParty } from './vocabulary';

export const MAX_ENTRIES_PER_NEGOTIATION = 500;
export const MAX_ACTIVE_NEGOTIATIONS = 200;

export interface OfferTerms {
  price: Paise;
  quantity: number;
}

/** An offer takes what it leaves out from the previous offer, else from the trade. Null means it is only a message. */
export function completeOfferTerms(
  given: { price: Paise | null; quantity: number | null },
  previous: { price: Paise | null; quantity: number | null } | null,
  trade: { pricePerUnit: Paise; quantity: number } & Partial<Division>,
): OfferTerms | null {
  if (given.price === null && given.quantity === null) return null;

  const most = untakenQuantity(trade);
  const quantity = given.quantity ?? previous?.quantity ?? most;
  if (quantity > most) {
    const details = { field: 'quantity', params: { limit: most } };
    throw trade.takenQuantity
      ? new Refusal('conflict', 'offer_exceeds_remainder', details)
      : new Refusal('invalid', 'offer_exceeds_trade', details);
  }
  const least = Math.min(trade.minQuantity ?? 0, most, previous?.quantity ?? most);
  if (quantity < least)
    throw new Refusal('invalid', 'offer_below_least', { field: 'quantity', params: { limit: least } });
  return { price: given.price ?? previous?.price ?? trade.pricePerUnit, quantity };
}

export function assertActive({ status }: { status: NegotiationStatus }): void {
  if (status !== 'active') throw new Refusal('conflict', 'negotiation_ended');
}

/** Nobody answers an offer that they have not seen. */
export function assertNoOfferAfter(
  position: number,
  { latestOfferPosition }: { latestOfferPosition: number | null },
): void {
  if ((latestOfferPosition ?? 0) > position) throw new Refusal('conflict', 'offer_replaced');
}

/** The terms that `party` agrees to by accepting this offer, if they may. */
export function acceptedTerms(
  party: Party,
  offer: { position: number; fromParty: Party; price: Paise | null; quantity: number | null; termsVersion: number },
  negotiation: { status: NegotiationStatus; latestOfferPosition: number | null },
  trade: { termsVersion: number },
): OfferTerms {
  assertActive(negotiation);
  const { price, quantity } = offer;
  if (price === null || quantity === null) throw new Refusal('conflict', 'offer_is_message');
  assertNoOfferAfter(offer.position, negotiation);
  if (offer.fromParty === party) throw new Refusal('conflict', 'offer_is_own');
  if (offer.termsVersion !== trade.termsVersion) throw new Refusal('conflict', 'offer_lapsed');
  return { price, quantity };
}

/** The other side answers an offer, and its maker renews one that has lapsed. */
export function moveAfter({ fromParty, lapsed }: Pick<Offer, 'fromParty' | 'lapsed'>): { by: Party; turn: Turn } {
  return lapsed ? { by: fromParty, turn: 'offer_again' } : { by: otherParty(fromParty), turn: 'answer_offer' };
}

export function awaitedParty({ status, latestOffer }: Pick<Negotiation, 'status' | 'latestOffer'>): Party | null {
  return status === 'active' && latestOffer ? moveAfter(latestOffer).by : null;
}

/** The offer on the table, which the awaited party may accept. */
export function standingOffer({
  status,
  latestOffer,
}: Pick<Negotiation, 'status' | 'latestOffer'>): PricedOffer | null {
  return status === 'active' && !latestOffer?.lapsed ? latestOffer : null;
}

export function takesMessages(negotiation: NegotiationStatus, trade: TradeStatus): boolean {
  return (negotiation === 'active' && isLive(trade)) || (negotiation === 'accepted' && isDeal(trade));
}

export function hasTerms(entry: Offer): entry is PricedOffer {
  return entry.price !== null && entry.quantity !== null;
}
