import type { AlertEvent } from '../alerts';
import type { BooksEvent } from '../books';
import type { PricesEvent } from '../prices';
import type { TradeEvent } from '../trades';

export * from './batch';

export interface SubscriptionEvent {
  type: 'subscribed' | 'subscribe.refused';
  negotiationId: string;
}

interface EventsBySubject {
  accounts: { type: 'standing.changed' };
  books: BooksEvent;
  alerts: AlertEvent;
  subscription: SubscriptionEvent;
  prices: PricesEvent;
  trades: TradeEvent;
}

/** What the server sends over the socket. */
export type LiveEvent = EventsBySubject[keyof EventsBySubject];

export const SOCKET_PROTOCOL = 'tarazu';
export const APP_VERSION_HEADER = 'tarazu-app-version';
export const SESSION_ENDED_CLOSE_CODE = 4401;
