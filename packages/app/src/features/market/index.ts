export { TRADES_KEY, tradesApi, useMyDeals, useTrade } from './queries';
export { SideBadge, TradeStatusBadge } from './shared/badges';
