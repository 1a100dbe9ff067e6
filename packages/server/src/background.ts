import type { Platform } from './platform';
import type { Job } from './platform/jobs';

import { pruneSignInsJob } from './features/accounts';
import { pruneAlertsJob, sendFallbacksJob } from './features/alerts';
import { deliverBookInvitationJob, postBooksJob, pruneBookInvitationsJob } from './features/books';
import { installStartingCatalogue } from './features/catalogue';
import { scoreForecastsJob } from './features/content';
import { pruneImportsJob, recoverImports, tidyAfterImportJob, workOffImportsJob } from './features/imports';
import { remindOfDeletionsJob } from './features/moderation';
import { deliverInvitationJob, pruneInvitationsJob } from './features/organisations';
import { refreshOutlooksJob } from './features/outlooks';
import { announceCrossingsJob, rekeySeries } from './features/prices';
import {
  expireTradesJob,
  matchSavedSearchesJob,
  removeUnusedFilesJob,
  upholdUnansweredFailuresJob,
  warnOfExpiryJob,
} from './features/trades';
import { nightlyBackupJob } from './workflows/backup';
import { eraseAgainJob } from './workflows/deletion/deletion';
import { spreadDeletionJob } from './workflows/deletion/list';
import { scrubDatabaseJob } from './workflows/deletion/scrubbing';
import { finishMergesJob } from './workflows/merging/merge';
import { upgradeCatalogue } from './workflows/merging/upgradeCatalogue';
import { watchStorageJob } from './workflows/storage';

// prettier-ignore
export const JOBS: Job[] = [
  pruneSignInsJob,
  pruneAlertsJob,
  sendFallbacksJob,
  announceCrossingsJob,
  refreshOutlooksJob,
  nightlyBackupJob,
  workOffImportsJob,
  tidyAfterImportJob,
  pruneImportsJob,
  finishMergesJob,
  expireTradesJob,
  warnOfExpiryJob,
  matchSavedSearchesJob,
  upholdUnansweredFailuresJob,
  removeUnusedFilesJob,
  deliverInvitationJob,
  pruneInvitationsJob,
  deliverBookInvitationJob,
  pruneBookInvitationsJob,
  postBooksJob,
  remindOfDeletionsJob,
  scoreForecastsJob,
  eraseAgainJob,
  spreadDeletionJob,
  scrubDatabaseJob,
  watchStorageJob,
];

/** Run in order after the migrations, by the server and by every command, one process at a time. */
// prettier-ignore
export const START_TASKS: ((platform: Platform) => Promise<unknown>)[] = [
  installStartingCatalogue,
  rekeySeries,
  recoverImports,
  upgradeCatalogue,
];
