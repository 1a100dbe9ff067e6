export const organisations = {
  refusals: {
    gst_number_malformed: 'A GST number has 15 characters and looks like 22AAAAA0000A1Z5',
    gst_number_mistyped: 'This GST number has a mistake. Check each character against your certificate',
    report_period_reversed: 'The end cannot be before the start',
  },
};
