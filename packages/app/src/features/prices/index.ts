export { PriceActions } from './PriceActions';
