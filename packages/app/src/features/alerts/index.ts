export { AlertsButton } from './AlertsButton';
export { NotificationsHint } from './NotificationsHint';
export { askToNotify } from './permission';
