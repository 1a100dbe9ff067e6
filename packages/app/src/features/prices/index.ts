export { namesOf, varietiesIn, varietyIn, varietyName } from './naming';
export { PriceActions } from './PriceActions';
