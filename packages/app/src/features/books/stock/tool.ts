import type { Tool } from '../tools/tool';

export const stockTool: Tool = {
  name: 'stock',
  title: 'stock.title',
  hint: 'stock.hint',
  startsOnFor: ['dal_mill', 'feed_company', 'merchant'],
  links: [{ icon: 'package', title: 'stock.title', to: ['Stock'] }],
};
