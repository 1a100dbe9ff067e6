import type { SetupStep, StaffOverview } from '@tarazu/domain/moderation';
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { and, eq } from 'drizzle-orm';

import { SETUP_STEPS } from '@tarazu/domain/moderation';
import { outlivesTheDisk } from '@tarazu/domain/storage';
import { listAdminIds } from '#features/accounts';
import { backupPlaceOf } from '#platform/disk';
import { users } from '#schema/accounts';
import { newsPosts } from '#schema/content';
import { reports } from '#schema/moderation';
import { priceSeries } from '#schema/prices';
import { reportsOpenTo } from './admins';
import { tallyPendingDeletions } from './deletionRequests';

async function hasRow(db: Database, table: PgTable, where?: SQL): Promise<boolean> {
  const rows = await db.select({}).from(table).where(where).limit(1);
  return rows.length > 0;
}

export async function readStaffOverview(
  { db, mail, sms, settings }: Platform,
  adminId: string,
): Promise<StaffOverview> {
  const done: Record<SetupStep, boolean> = {
    prices: await hasRow(db, priceSeries),
    codes: mail !== null || sms !== null,
    backups: outlivesTheDisk(backupPlaceOf(settings)),
    analyst: await hasRow(db, users, eq(users.staffRole, 'analyst')),
    news: await hasRow(db, newsPosts),
    second_admin: (await listAdminIds(db)).length > 1,
    grievance_contact: settings.GRIEVANCE_CONTACT !== undefined,
  };
  const deletions = await tallyPendingDeletions(db);
  return {
    stepsLeft: SETUP_STEPS.filter((step) => !done[step]),
    openReports: await db.$count(reports, and(eq(reports.status, 'open'), await reportsOpenTo(db, adminId))),
    pendingDeletions: deletions.count,
    nextDeletionDueOn: deletions.dueOn,
  };
}
