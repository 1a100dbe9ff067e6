export { alertText } from './alertText';
export { eraseAlertsOf, exportAlertsOf } from './personalData';
export { pruneAlertsJob } from './pruning';
export { raiseAlerts } from './raise';
export { alertsRoutes } from './routes';
export { withdrawAlerts } from './withdraw';
