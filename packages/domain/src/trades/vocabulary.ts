export const TRADE_SIDES = ['sell', 'buy'] as const;
export type TradeSide = (typeof TRADE_SIDES)[number];

export const TRADE_STATUSES = ['open', 'negotiating', 'agreed', 'completed', 'closed', 'expired'] as const;
export type TradeStatus = (typeof TRADE_STATUSES)[number];

export const DELIVERY_TERMS = ['ex_warehouse', 'delivered'] as const;

export const NEGOTIATION_STATUSES = ['active', 'accepted', 'rejected', 'withdrawn'] as const;
export type NegotiationStatus = (typeof NEGOTIATION_STATUSES)[number];

/** A seat at the table, not a person: a leaving member's seat passes to their organisation's admin. */
export const PARTIES = ['owner', 'counterparty'] as const;
export type Party = (typeof PARTIES)[number];

export const MARKET_SORTS = ['newest', 'price_low', 'price_high', 'nearest'] as const;

/** What a trade is waiting for one of its parties to do. */
export const TURNS = [
  'answer_offer',
  'offer_again',
  'answer_cancellation',
  'answer_failure',
  'answer_truck',
  'answer_settlement',
  'answer_dispute',
  'confirm_delivery',
  'rate',
] as const;
export type Turn = (typeof TURNS)[number];

export function otherParty(party: Party): Party {
  return party === 'owner' ? 'counterparty' : 'owner';
}

/** Whether that party sells or buys in a trade posted with the given side. */
export function sideOf(party: Party, postedSide: TradeSide): TradeSide {
  if (party === 'owner') return postedSide;
  return postedSide === 'sell' ? 'buy' : 'sell';
}

/** A live trade is listed in the market, can be edited and takes offers. */
export const LIVE_STATUSES: readonly TradeStatus[] = ['open', 'negotiating'];
/** A deal is a trade that two parties have agreed and not cancelled. */
export const DEAL_STATUSES: readonly TradeStatus[] = ['agreed', 'completed'];

export const isLive = (status: TradeStatus): boolean => LIVE_STATUSES.includes(status);
export const isDeal = (status: TradeStatus): boolean => DEAL_STATUSES.includes(status);

export function endedWithoutDeal(status: NegotiationStatus): status is 'rejected' | 'withdrawn' {
  return status === 'rejected' || status === 'withdrawn';
}
