export { namesOf, varietiesIn, varietyIn, varietyName } from './naming';
export { PriceActions } from './PriceActions';
export { ClosedNotice } from './calendar/ClosedNotice';
export { OwnMandiField } from './staff/OwnMandiField';
