export const deletion = {
  stages: {
    atOnce: 'At once',
    erased: 'What goes, at any time within {{days}} days',
    kept: 'What stays',
  },
  effects: {
    hidden: 'Your profile and trades are hidden from the market.',
    closed: 'Your open trades close and your offers are withdrawn. Those of your organisation pass to its admin.',
    stillPossible: 'You can still export your books and finish agreed deals.',
    identity: 'Your name, mobile number or e-mail, and passkeys.',
    records: 'Your documents, watchlist and alerts, and your books unless you hand them to a member.',
    writings: 'Every message, note and comment that you wrote.',
    undelivered: 'Agreed deals not delivered by then are cancelled.',
    figures: 'The figures of past trades and the stars you gave, without your name.',
    othersWritings: 'What other people wrote themselves, as in their own books.',
  },
};
