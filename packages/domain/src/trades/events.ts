import type { Rupees } from '../money';
import type { Offer } from './records';
import type { TradeStatus } from './vocabulary';

interface TradeNews {
  tradeId: string;
  status: TradeStatus;
  pricePerUnit: Rupees;
}

export type TradeEvent =
  | { type: 'offer.created'; tradeId: string; negotiationId: string; offer: Offer }
  | ({ type: 'trade.updated' } & TradeNews)
  | ({ type: 'watch.changed' } & TradeNews)
  | { type: 'position.changed' };
