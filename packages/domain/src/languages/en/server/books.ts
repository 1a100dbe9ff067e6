export const books = {
  refusals: {
    party_unknown: 'This party is not in your books',
    party_name_taken: 'You already have a party with this name',
    party_merge_itself: 'Choose another party to merge with',
    linked_trade_unknown: 'The linked trade could not be found',
    entry_from_sauda: 'This entry comes from a sauda. Change the sauda instead',
    receipt_not_brokerage: 'Only brokerage that is in your books can be marked received',
    books_changed_elsewhere: 'This was changed on another device first',
    books_id_taken: 'This id was already used for something else',
    party_file_not_text: 'This file could not be read. Save it as “CSV UTF-8” and try again',
    party_file_no_names: 'No headings were found. Put a line such as Name, Phone, Balance above the list',
    party_file_no_balances:
      'No column is headed “Balance”, “You will get” or “You will give”. Add one; it may be empty',
    party_file_two_columns: 'The columns “{{first}}” and “{{second}}” could mean the same thing. Remove one',
    party_row_repeated: 'This name is also on line {{line}}',
    party_row_too_wide: 'This line has more cells than there are headings. Put a figure with commas inside quotes',
    party_row_direction: 'Cannot tell from “{{text}}” whether you will get or give this',
  },
};
