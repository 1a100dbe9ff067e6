import type { AlertKind } from '@tarazu/domain/alerts';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { ne } from 'drizzle-orm';

import { listAdminIds } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { reports } from '#schema/moderation';

/** Who may read and decide a report on this user. An admin judges his own case only where there is no other. */
export async function judgesOf(db: Database, reportedUserId: string): Promise<string[]> {
  const adminIds = await listAdminIds(db);
  return adminIds.length > 1 ? adminIds.filter((id) => id !== reportedUserId) : adminIds;
}

export async function reportsOpenTo(db: Database, adminId: string): Promise<SQL | undefined> {
  return (await judgesOf(db, adminId)).includes(adminId) ? undefined : ne(reports.reportedUserId, adminId);
}

export async function alertAdmins<Params>(
  platform: Platform,
  tx: Transaction,
  kind: AlertKind<Params>,
  params: Params,
  actorId?: string,
): Promise<void> {
  await raiseAlerts(platform, tx, kind, [{ to: await listAdminIds(tx), params, actorId }]);
}
