export { alertText } from './alertText';
export { alertsRoutes } from './routes';
export { eraseAlertsOf, exportAlertsOf } from './personalData';
export { isDaytime } from './timing';
export { markOvertaken } from './inbox';
export { pruneAlertsJob } from './pruning';
export { raiseAlerts } from './raise';
export { sendFallbacksJob } from './fallback';
export { withdrawAlerts } from './withdraw';
