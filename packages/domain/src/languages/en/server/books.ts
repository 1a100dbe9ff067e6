export const books = {
  refusals: {
    book_unknown: 'These books are not open to you',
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
