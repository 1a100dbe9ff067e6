export { AddPhoneDeal } from './position/PhoneDealSheet';
export { PositionView } from './position/PositionView';
