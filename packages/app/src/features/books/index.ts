export { AddToBooksButton } from './deals/AddToBooksButton';
export { useUnsentCount } from './hooks';
