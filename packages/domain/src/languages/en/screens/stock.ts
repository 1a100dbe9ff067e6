export const stock = {
  title: 'Stock',
  hint: 'Commodity and quantity on each sale and purchase, and what is in hand',
  value: 'Value at cost',
  averageCost: 'Average cost',
  costs: 'Cost {{price}}',
  left: '{{quantity}} in hand',
  oversold: 'More out than in',
  rule: 'From the entries that name a commodity, and your stock changes.',
  emptyTitle: 'No stock yet',
  emptyMessage: 'Give a purchase its commodity and quantity, and it shows here until it is sold.',
  change: {
    title: 'Stock change',
    add: 'Opening stock, milling or loss',
    reason: 'What happened',
    reasons: { opening: 'Opening stock', made: 'Produced', used: 'Milled or used', lost: 'Lost or wasted' },
    cost: 'Cost',
  },
};
