export { PriceActions } from './PriceActions';
export { usePriceSummary } from '#queries/prices';
