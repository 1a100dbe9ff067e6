export const alerts = {
  title: 'Alerts',
  preferencesTitle: 'Alert settings',
  unread: 'Unread',
  unreadCount: '{{number}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No alerts yet',
  emptyMessage: 'Post a trade, make an offer or star a trade, and its news will come here.',
  seeMarket: 'Go to Market',
  topics: {
    deals: 'My deals',
    watchlist: 'Watchlist',
    prices: 'Price alerts',
    staff: 'Staff work',
    account: 'Account and organisation',
  },
  topicHints: {
    deals: 'Offers, messages, answers and deliveries',
    watchlist: 'A starred trade changes its price or status, or is about to expire; a trade matches a saved search',
    prices: 'A mandi price reaches the level that you set',
    staff: 'New reports, and deletion requests that are due',
  },
  fallback: {
    mail: 'Missed offers by e-mail',
    sms: 'Missed offers by SMS',
    hint: 'When an offer or an acceptance has not reached you in {{minutes}} minutes. At most once an hour for each deal',
  },
  accountAlways: 'News of your account and organisation always reaches you.',
  timingOnPhone:
    'Alerts come at once while Tarazu is open. When it is closed, your phone checks every 15 minutes at best, and less often when it is saving battery.',
  timingInBrowser: 'Alerts come at once while Tarazu is open in a tab. Any that you miss show when you next open it.',
  hint: {
    title: 'Notifications are off',
    onlyInApp: 'You will see new offers and price changes only when you open Tarazu.',
    blockedInBrowser:
      'Alerts show only inside Tarazu. To change that, allow notifications in your browser’s settings for this site.',
    unsupported: 'This browser cannot show notifications, so alerts show only inside Tarazu.',
    turnOn: 'Turn on notifications',
    openSettings: 'Open settings',
  },
};
