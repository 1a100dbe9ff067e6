import { tradeAlert } from './tradeAlert';

export const watchPriceChanged = tradeAlert('watch_price_changed', 'watchlist');
export const watchNegotiating = tradeAlert('watch_negotiating', 'watchlist');
export const watchAgreed = tradeAlert('watch_agreed', 'watchlist');
export const watchCompleted = tradeAlert('watch_completed', 'watchlist');
export const watchClosed = tradeAlert('watch_closed', 'watchlist');
export const watchTransformed = tradeAlert('watch_transformed', 'watchlist');
export const watchRelisted = tradeAlert('watch_relisted', 'watchlist');
export const watchVanished = tradeAlert('watch_vanished', 'watchlist');
export const watchExpired = tradeAlert('watch_expired', 'watchlist');
export const watchExpiring = tradeAlert('watch_expiring', 'watchlist');
export const searchMatched = tradeAlert('search_matched', 'watchlist');
