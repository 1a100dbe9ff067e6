export { draftOf, writeBackup } from './backup';
export { nightlyBackupJob, reportInterruptedBackup, requestBackup } from './nightly';
export type { RestoreOptions } from './restore';
export { restoreBackup } from './restore';
export { readRuns } from './runs';
