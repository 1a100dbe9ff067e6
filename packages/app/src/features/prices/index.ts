export { PriceActions } from './PriceActions';
export { PRICES_KEY, usePriceSummary } from './queries';
