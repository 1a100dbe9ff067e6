export { writeBackup } from './backup';
export { nightlyBackupJob } from './nightly';
export { restoreBackup } from './restore';
