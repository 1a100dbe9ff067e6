export const fileShapes = {
  refusals: {
    file_nested_too_deep: 'The file’s records are nested over {{limit}} levels deep',
    file_records_damaged: 'This {{format}} file is damaged or cut short. Download or export it again',
    file_records_unknown:
      'No records with known field names were found in this file. Save it as “CSV UTF-8” or as .xlsx',
    file_workbook_too_heavy: 'This workbook has too many cells. Save it as CSV, or split it',
    file_xls_sides_lost:
      'The Dr and Cr beside these balances cannot be read from an old .xls workbook. Save it as .xlsx or CSV',
    file_xls_too_large: 'An old .xls workbook can be at most {{limit}} MB. Save it as .xlsx',
    import_ask_mandi: 'The file does not name its mandi. Say which mandi it is for',
    import_ask_date: 'The file does not date its prices. Say which day they are for',
    import_ask_period:
      'The file has only one date in each month. Say whether its figures are for the month or for that day',
    import_monthly: 'Monthly figures cannot be imported, since they are no day’s price. Use a daily report',
    row_in_one_cell: 'Only one cell is filled. Put each value in its own column',
  },
  pasted: 'Pasted message',
};
