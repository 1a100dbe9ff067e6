export { alertText } from './alertText';
export { alertsRoutes } from './routes';
export { eraseAlertsOf, exportAlertsOf } from './personalData';
export { markOvertaken } from './inbox';
export { pruneAlertsJob } from './pruning';
export { raiseAlerts } from './raise';
export { withdrawAlerts } from './withdraw';
