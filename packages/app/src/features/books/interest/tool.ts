import type { Tool } from '../tools/tool';

export const interestTool: Tool = {
  name: 'interest',
  title: 'interest.tool',
  hint: 'interest.hint',
  startsOnFor: ['commission_agent'],
  isUsed: ({ lastNumbers }) => lastNumbers.interest || lastNumbers.interestTerms,
  links: [{ icon: 'hand-coins', title: 'interest.advances', to: ['Advances'] }],
};
