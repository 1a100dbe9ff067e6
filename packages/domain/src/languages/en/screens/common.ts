export const tabs = {
  all: 'Main sections',
  Prices: 'Prices',
  Market: 'Market',
  Books: 'Books',
  News: 'News',
  Profile: 'Profile',
};

export const common = {
  add: 'Add',
  all: 'All',
  apply: 'Apply',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clear: 'Clear',
  clearNamed: 'Clear {{name}}',
  close: 'Close',
  continue: 'Continue',
  downloaded: 'The file is in your downloads',
  copied: 'Copied. Paste it where you want to send it',
  date: 'Date',
  done: 'Done',
  edit: 'Edit',
  loadMore: 'Show more',
  more: 'More options',
  none: 'None',
  optional: '(optional)',
  refresh: 'Refresh',
  remove: 'Remove',
  retry: 'Try again',
  save: 'Save',
  saved: 'Saved',
  search: 'Search',
  seeAll: 'See all',
  share: 'Share',
};

export const states = {
  loading: 'Loading',
  slow: 'This is taking longer than usual. Still trying.',
  notRefreshed: 'Could not refresh, so this may be out of date.',
  asOf: 'As of {{time}}',
  noConnection: 'No connection',
  needsConnection: 'This needs a connection. Check your network and try again.',
  offlineTitle: 'You are offline',
  offlineMessage: 'This will load when the connection is back.',
  errorTitle: 'This did not load',
  unexpected: 'Something went wrong. Try again.',
  unavailableTitle: 'Not available',
  notAllowed: 'Your account does not have access to this screen.',
  crashTitle: 'This screen ran into a problem',
  crashMessage: 'Everything you saved is safe.',
  outdatedTitle: 'This app is too old',
  outdatedMessage: 'Update it to send and receive again. Your drafts and unsent entries are safe.',
  update: 'Update the app',
  noMatches: 'Nothing found',
  noMatchesHint: 'Try another spelling or fewer letters.',
};

export const unsaved = {
  title: 'Leave without saving?',
  message: 'What you entered here will be lost.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '{{count}} hour ago',
  hoursAgo_other: '{{count}} hours ago',
  daysAgo: '{{count}} days ago',
  beforeDawn: '{{time}} am',
  morning: '{{time}} am',
  afternoon: '{{time}} pm',
  evening: '{{time}} pm',
  night: '{{time}} pm',
  todayAt: '{{time}} today',
};

export const periods = {
  label: 'All dates',
  title: 'Dates',
  today: 'Today',
  last_30_days: 'Last 30 days',
  this_month: 'This month',
  last_month: 'Last month',
  this_financial_year: 'This financial year',
  last_financial_year: 'Last financial year',
  custom: 'Choose dates',
  from: 'First day',
  to: 'Last day',
};

export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  sun: 'Sun',
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
};

export const units = {
  quintal: 'Quintal',
  kg: 'Kg',
  tonne: 'Tonne',
  litre: 'Litre',
  piece: 'Piece',
};

export const roles = {
  farmer: 'Farmer',
  supplier: 'Supplier or loader',
  trader: 'Trader',
  buyer: 'Buyer',
  commission_agent: 'Commission agent',
  broker: 'Broker',
  feed_company: 'Feed company',
  dal_mill: 'Dal mill',
  merchant: 'Agri merchant',
};

export const staffRoles = {
  none: 'Not staff',
  analyst: 'Analyst',
  admin: 'Admin',
};

export const sides = {
  sell: 'Sell',
  buy: 'Buy',
};
