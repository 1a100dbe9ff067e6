export const brokerage = {
  refusals: {
    sauda_is_void: 'This sauda is void. Restore it first',
    sauda_is_settled: 'The rest of this sauda is settled. Undo that before changing its quantity',
    sauda_has_trucks: 'The unit cannot change once a truck is recorded',
    brokerage_billed_twice: 'Some of this brokerage is already on bill {{number}}. Make a new bill for the rest',
    brokerage_is_billed: 'This brokerage is on bill {{number}}. Void that bill first',
    brokerage_bill_outdated: 'A sauda on this bill has changed. Make a new bill',
  },
};
