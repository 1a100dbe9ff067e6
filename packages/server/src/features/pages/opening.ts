import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { eq } from 'drizzle-orm';

import { recordStaffAction } from '#features/accounts';
import { publicSite } from '#schema/pages';

export async function arePagesOpen(db: Database): Promise<boolean> {
  return (await db.$count(publicSite, eq(publicSite.isOpen, true))) > 0;
}

export function setPagesOpen(platform: Platform, actorId: string, isOpen: boolean): Promise<void> {
  return platform.transaction(async (tx) => {
    const changed = await tx.update(publicSite).set({ isOpen }).where(eq(publicSite.isOpen, !isOpen)).returning();
    if (changed.length === 0) return;
    await recordStaffAction(tx, { action: isOpen ? 'pages_opened' : 'pages_closed', actorId, at: platform.now() });
  });
}
