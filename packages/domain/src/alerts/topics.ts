/** What a user may switch off. */
export const OPTIONAL_ALERT_TOPICS = ['deals', 'watchlist', 'prices', 'staff'] as const;
export type OptionalAlertTopic = (typeof OPTIONAL_ALERT_TOPICS)[number];

/** Each topic is also a notification channel on Android. News of one's own account always arrives. */
export const ALERT_TOPICS = [...OPTIONAL_ALERT_TOPICS, 'account'] as const;
export type AlertTopic = (typeof ALERT_TOPICS)[number];
