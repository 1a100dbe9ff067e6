export const tools = {
  title: 'Choose tools',
  nothingLost: 'Switching a tool off only hides it. Nothing in your books changes.',
  bankAccount: 'Bank account',
  hints: {
    entries: 'Sales, purchases and expenses, listed by day',
    saudas: 'A broker’s register of deals, and the brokerage on them',
    summary: 'Each month’s totals, and the trial balance',
  },
};
