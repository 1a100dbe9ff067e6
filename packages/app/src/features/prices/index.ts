export { PriceActions } from './PriceActions';
export { PRICES_KEY, pricesApi, usePriceSummary } from './queries';
