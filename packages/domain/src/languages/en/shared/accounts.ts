export const accounts = {
  refusals: {
    contact_invalid: 'Enter a 10-digit mobile number or an e-mail address',
    terms_needed: 'Accept the terms to continue',
  },
};
