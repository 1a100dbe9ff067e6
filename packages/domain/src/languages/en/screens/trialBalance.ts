export const trialBalance = {
  title: 'Trial balance',
  upTo: 'At the end of',
  account: 'Account',
  debit: 'Debit',
  credit: 'Credit',
  kinds: {
    party: 'Parties',
    money: 'Cash and bank',
    income: 'Income',
    expense: 'Expenses',
    held: 'Held for others',
    due: 'Still to receive',
    capital: 'Capital',
  },
  empty: 'Add entries, and the balance of every account shows here.',
};
