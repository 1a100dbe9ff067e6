export type { MarketFilters } from './queries';
export { SideBadge, ThreadStatusBadge, TradeStatusBadge } from './badges';
export {
  MARKET_KEY,
  MY_DEALS_KEY,
  showEntry,
  showTrade,
  threadApi,
  THREADS_KEY,
  tradeApi,
  tradeKey,
  TRADES_KEY,
  useAttentionCount,
  useMarket,
  useMyDeals,
  useThread,
  useTrade,
  WATCHLIST_KEY,
} from './queries';
export { Rating, Stars } from './Rating';
