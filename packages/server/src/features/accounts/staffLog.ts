import type { Database } from '#platform/db';

import { staffActions } from '#schema/moderation';

/** Who acted and when. The operator at the command line has no id. */
export interface StaffSignature {
  actorId: string | null;
  at: Date;
}

type StaffActionEntry = Omit<typeof staffActions.$inferInsert, 'id'> & StaffSignature;

/** Call it in the transaction that does the deed, so that neither is kept without the other. */
export async function recordStaffAction(db: Database, entry: StaffActionEntry): Promise<void> {
  await db.insert(staffActions).values(entry);
}
