export const books = {
  refusals: {
    party_needed: 'Choose a party',
    party_name_shared: 'More than one party has this name. Choose which',
    party_phone_invalid: 'Enter one phone number, in digits',
    parties_too_many: 'The books can hold at most {{limit}} parties',
    due_before_entry: 'The due date cannot be before the entry’s date',
    amount_not_lot_total: 'The amount differs from the lot’s total',
    lot_total_not_positive: 'The deductions are as much as the goods are worth',
    bags_needed: 'Enter the number of bags to charge by the bag',
    litres_not_per_quintal: 'Litres cannot be charged by the quintal',
    sauda_same_party: 'The buyer and the seller must be different parties',
    sauda_commodity_unknown: 'This commodity is no longer listed. Choose another',
    books_not_stored: 'This could not be saved on your device. Free some space and try again',
    party_file_too_large: 'A list of parties can be at most 1 MB',
  },
};
