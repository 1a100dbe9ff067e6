import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

import { BACKUP_OUTCOMES } from '@tarazu/domain/storage';
import { idColumn, instantColumn } from './columns';

/** The backups that a server has tried, for admins to see. */
export const backupRuns = pgTable('backup_runs', {
  id: idColumn(),
  startedAt: instantColumn().notNull(),
  outcome: text({ enum: BACKUP_OUTCOMES }).notNull().default('running'),
  sizeBytes: bigint({ mode: 'number' }),
});
