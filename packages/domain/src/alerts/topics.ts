/** What a user may switch off. */
export const OPTIONAL_ALERT_TOPICS = ['deals', 'watchlist', 'prices', 'staff'] as const;

/** Alert settings: the topics, and whether an urgent alert that no device has received goes by mail or SMS. */
export const ALERT_SWITCHES = [...OPTIONAL_ALERT_TOPICS, 'fallback'] as const;
export type AlertSwitch = (typeof ALERT_SWITCHES)[number];

/** Each topic is also a notification channel on Android. News of one's own account always arrives. */
export const ALERT_TOPICS = [...OPTIONAL_ALERT_TOPICS, 'account'] as const;
export type AlertTopic = (typeof ALERT_TOPICS)[number];
