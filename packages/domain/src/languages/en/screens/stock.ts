export const stock = {
  title: 'Stock',
  hint: 'Commodity and quantity on each sale and purchase, and what is in hand',
  value: 'Value at cost',
  averageCost: 'Average cost',
  costs: 'Cost {{price}}',
  left: '{{quantity}} in hand',
  oversold: 'More sold than bought',
  rule: 'Bought less sold, from the entries that name a commodity.',
  emptyTitle: 'No stock yet',
  emptyMessage: 'Give a purchase its commodity and quantity, and it shows here until it is sold.',
};
