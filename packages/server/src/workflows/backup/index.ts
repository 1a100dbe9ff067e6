export { writeBackup } from './backup';
export { nightlyBackupJob, reportInterruptedBackup, requestBackup } from './nightly';
export { restoreBackup } from './restore';
export { readRuns } from './runs';
