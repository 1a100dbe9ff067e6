export { AddToBooksButton } from './deals/AddToBooksButton';
export { CancelledDealNotice } from './deals/CancelledDealNotice';
export { useUnsentCount } from './hooks';
