export const lots = {
  refusals: {
    gross_not_above_tare: 'The gross weight must be more than the tare',
    quantity_not_as_weighed: 'The quantity differs from what was weighed',
    lot_same_party: 'The farmer cannot buy their own lot',
    lot_rate_needed: 'Enter the rate before you settle with the farmer',
    lot_recovers_too_much: 'The advance and its interest are more than the farmer gets for this lot',
  },
};
