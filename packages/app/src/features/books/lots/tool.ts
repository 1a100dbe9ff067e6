import type { Tool } from '../tools/tool';

import { Register } from './Register';

export const lotsTool: Tool = {
  name: 'lots',
  title: 'lots.title',
  hint: 'lots.hint',
  startsOnFor: ['commission_agent'],
  isUsed: ({ lastNumbers }) => lastNumbers.lot,
  tab: { List: Register, add: { title: 'lots.add', to: ['LotForm'] } },
  links: [{ icon: 'scale', title: 'lots.add', to: ['LotForm'], writes: true }],
};
