import type { Tool } from '../tools/tool';

import { ALL_BUT_FARMERS } from '../tools/tool';

export const cashTool: Tool = {
  name: 'cash',
  title: 'cash.title',
  hint: 'cash.hint',
  startsOnFor: ALL_BUT_FARMERS.filter((role) => role !== 'broker'),
  isUsed: ({ lastNumbers }) => lastNumbers.moneyAccount || lastNumbers.transfer || lastNumbers.dayClose,
  links: [
    { icon: 'book-open', title: 'cash.day.title', to: ['DayBook'] },
    { icon: 'wallet', title: 'cash.title', to: ['MoneyAccounts'] },
  ],
};
