export { STAFF_KEY, useWaitingForAdmin } from './console/queries';
export { ReportOrBlock } from './ReportOrBlock';
