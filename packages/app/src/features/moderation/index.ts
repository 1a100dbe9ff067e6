export { ReportOrBlock } from './ReportOrBlock';
