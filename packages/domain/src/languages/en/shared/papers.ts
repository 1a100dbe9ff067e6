export const papers = {
  refusals: {
    bank_account_malformed: 'Enter the account number as the passbook has it',
    ifsc_malformed: 'An IFSC has 11 characters, such as SBIN0001234',
    upi_id_malformed: 'A UPI ID looks like 9876543210@sbi',
  },
};
