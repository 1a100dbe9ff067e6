export const sharing = {
  rates: {
    source: 'Rates to share',
    pins: 'Pinned',
    list: 'This list',
    heading: 'Mandi rates, {{day}}',
    credit: 'Latest rates on Tarazu: {{url}}',
    asPicture: 'Share picture',
    asText: 'Share text',
    noPicture: 'The picture could not be made. You can still share the text.',
  },
  trade: {
    title: 'Share this trade',
    shown:
      'Anyone with the link sees the goods, price and district while the trade is live. Your name, contact, documents and offers are not on it.',
    isPublic: 'This trade has a public link.',
    membersOnly: 'The link opens only for people who sign in.',
    withLink: 'Share public link',
    withoutLink: 'Share for signed-in users only',
    takeBack: 'Take link back',
    takenBack: 'The link no longer opens',
  },
  pages: {
    title: 'Public pages',
    hint: 'What can be read without signing in',
    isOpen: 'Open to everyone',
    whileOpen: 'Forwarded links show a preview, and search engines may list the pages.',
    whileClosed: 'Every link asks for sign-in, and search engines are told to stay out.',
    shown: 'Public while they are open',
    shownHint:
      'Mandi prices, MSPs and published news. Also the goods, price and district of a live trade, once its poster shares it.',
    hidden: 'Never public',
    hiddenHint: 'Names, contacts, offers, documents, deals, forecasts and books.',
    visit: 'See the front page',
  },
};
