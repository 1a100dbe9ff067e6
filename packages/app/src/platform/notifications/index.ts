export type { Notice, NotificationPermission } from './types';
export { notifications } from './notifications';
