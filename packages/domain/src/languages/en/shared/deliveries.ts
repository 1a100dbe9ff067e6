export const deliveries = {
  refusals: {
    delivery_in_future: 'This cannot be dated in the future',
    trucks_full: 'A deal can have at most {{limit}} trucks',
    truck_exceeds_contract: 'Only {{limit}} is left to load. Check the weight and its unit',
    truck_gained_weight: 'This is far more than was loaded. Check the weight and its unit',
    truck_deductions_exceed_value: 'The deductions come to more than the goods are worth',
    nothing_pending: 'Nothing is pending on this deal',
  },
};
