/** What the app reads unasked. Each is quick and bounded, since a batch is as slow as its slowest read. */
export const BATCH_PATHS = [
  '/me',
  '/prices/latest',
  '/price-home',
  '/price-pins',
  '/mandi-calendars',
  '/mandis/{id}',
  '/commodity-list',
  '/commodities/{id}/summary',
  '/support-prices',
  '/alerts/unread',
  '/pushes/device',
  '/my-deals/attention',
  '/watchlist',
  '/books',
  '/invitations',
  '/staff/overview',
];

export const MAX_BATCH_READS = 12;

export const BATCH_ADDRESS = new RegExp(`^(${BATCH_PATHS.join('|').replaceAll('{id}', '[\\w-]+')})(\\?[!-~]{0,300})?$`);
