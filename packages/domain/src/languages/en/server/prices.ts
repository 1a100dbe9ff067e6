export const prices = {
  refusals: {
    price_in_future: 'A price cannot be dated in the future',
    too_many_pins: 'You can pin up to {{limit}} prices. Remove one first',
    too_many_price_alerts: 'You can have up to {{limit}} price alerts. Remove one first',
  },
  crossed: {
    above: '{{subject}} rose to {{price}}',
    below: '{{subject}} fell to {{price}}',
    atMandi: 'The modal price on {{day}} reached your alert at {{threshold}}.',
    allIndia: 'The all-India 7-day level on {{day}} reached your alert at {{threshold}}.',
  },
  csvHeadings: {
    commodity: 'Commodity',
    mandi: 'Market',
    variety: 'Variety',
    date: 'Date',
    minPrice: 'Min Price ({{unit}})',
    modalPrice: 'Modal Price ({{unit}})',
    maxPrice: 'Max Price ({{unit}})',
    arrivalsTonnes: 'Arrivals (Tonnes)',
    change: 'Change',
    grades: 'Quotes',
    mandiCount: 'Mandis Reporting',
    level: '7-day Level ({{unit}})',
  },
  csvUnits: { quintal: 'Rs./Quintal', litre: 'Rs./Litre', piece: 'Rs./Piece' },
};
