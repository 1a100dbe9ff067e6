export { STAFF_KEY, useWaitingForAdmin } from './queries';
