import type { Tool } from '../tools/tool';

import { ALL_BUT_FARMERS } from '../tools/tool';

export const accountantTool: Tool = {
  name: 'accountant',
  title: 'accountant.title',
  hint: 'accountant.hint',
  startsOnFor: ALL_BUT_FARMERS,
  links: [{ icon: 'file-spreadsheet', title: 'accountant.title', to: ['Accountant'] }],
};
