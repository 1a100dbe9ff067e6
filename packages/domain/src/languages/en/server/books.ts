export const books = {
  refusals: {
    book_unknown: 'These books are not open to you',
    books_id_taken: 'This id was already used for something else',
    party_file_not_text: 'This file could not be read. Save it as “CSV UTF-8” and try again',
    party_list_empty: 'No list of parties was found in this file. It needs a column of names and one of balances',
    party_list_ask_sheet: 'Several sheets have parties: {{sheets}}. Say which to read',
    party_list_ask_columns: 'It is not clear which columns hold the names and the balances. Name the columns',
    party_list_ask_side:
      'The file does not say whether “{{figure}}” for {{name}} is to get or to give. Say which side its balances are on',
    party_row_other_ledger: 'This is a ledger such as cash, a bank or an expense, and not a party',
    party_row_repeated: 'This name is also on line {{line}}',
    party_row_too_wide: 'This line has more cells than there are headings. Put a figure with commas inside quotes',
    party_row_direction: 'Cannot tell from “{{text}}” whether you will get or give this',
  },
};
