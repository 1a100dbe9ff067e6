import type { Tool } from '../tools/tool';

import { SaudaList } from './SaudaList';

export const saudasTool: Tool = {
  name: 'saudas',
  title: 'books.views.saudas',
  hint: 'tools.hints.saudas',
  startsOnFor: ['broker'],
  isUsed: ({ lastNumbers, balances }) => lastNumbers.sauda || balances['income:brokerage'],
  tab: { List: SaudaList, add: { title: 'books.saudas.add', to: ['SaudaForm'] } },
  links: [
    { icon: 'percent', title: 'books.brokerage.title', to: ['Brokerage'] },
    { icon: 'truck', title: 'brokerage.pending.title', to: ['PendingSaudas'] },
  ],
};
