export const grid = {
  title: 'Fast entry',
  keys: 'Enter: next cell, then save · Up and Down: choose · Esc: clear the row · Dates: 5, 5/1 or +7',
  correcting: 'You are correcting a saved entry. Esc leaves it as it was.',
  bill: 'Bill no.',
  due: 'Due',
  newParty: 'New party',
  saved_one: '{{count}} entry saved. Choose it to correct it.',
  saved_other: '{{count}} entries saved. Choose one to correct it.',
  narrowTitle: 'This needs a wider screen',
  narrowMessage: 'On a laptop you can type entries one after another, without the mouse.',
};
