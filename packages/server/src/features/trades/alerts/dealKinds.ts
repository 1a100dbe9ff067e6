import { tradeAlert } from './tradeAlert';

export const offerReceived = { ...tradeAlert('offer_received', 'deals'), fallsBack: true };
export const messageReceived = tradeAlert('message_received', 'deals');
export const offerLapsed = tradeAlert('offer_lapsed', 'deals');
export const tradeRepriced = tradeAlert('trade_repriced', 'deals');
export const tradeRedated = tradeAlert('trade_redated', 'deals');
export const negotiationRejected = tradeAlert('negotiation_rejected', 'deals');
export const negotiationWithdrawn = tradeAlert('negotiation_withdrawn', 'deals');
export const tradeGone = tradeAlert('trade_gone', 'deals');
export const tradeExpiring = tradeAlert('trade_expiring', 'deals');
export const tradeExpired = tradeAlert('trade_expired', 'deals');
export const tradeClosed = tradeAlert('trade_closed', 'deals');
export const dealAgreed = { ...tradeAlert('deal_agreed', 'deals'), fallsBack: true };
export const documentAdded = tradeAlert('document_added', 'deals');
export const deliveryMarked = tradeAlert('delivery_marked', 'deals');
export const dealCompleted = tradeAlert('deal_completed', 'deals');
export const cancellationAsked = tradeAlert('cancellation_asked', 'deals');
export const cancellationDropped = tradeAlert('cancellation_dropped', 'deals');
export const dealCancelled = tradeAlert('deal_cancelled', 'deals');
export const dealHandedOver = tradeAlert('deal_handed_over', 'deals');
export const partyReplaced = tradeAlert('party_replaced', 'deals');
export const dealFailed = tradeAlert('deal_failed', 'deals');
export const tradeTransformed = tradeAlert('trade_transformed', 'deals');
export const tradeFilled = tradeAlert('trade_filled', 'deals');
export const partReturned = tradeAlert('part_returned', 'deals');
export const offerTooLarge = tradeAlert('offer_too_large', 'deals');
export const truckCorrected = tradeAlert('truck_corrected', 'deals');
export const truckConfirmed = tradeAlert('truck_confirmed', 'deals');

export const RECORD_ALERTS = {
  truck: { stated: tradeAlert('truck_recorded', 'deals'), disputed: tradeAlert('truck_disputed', 'deals') },
  settlement: {
    stated: tradeAlert('settlement_proposed', 'deals'),
    disputed: tradeAlert('settlement_disputed', 'deals'),
  },
  failure: { stated: tradeAlert('failure_claimed', 'deals'), disputed: tradeAlert('failure_disputed', 'deals') },
};
