import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { eq } from 'drizzle-orm';

import { publicSite } from '#schema/pages';

export async function arePagesOpen(db: Database): Promise<boolean> {
  return (await db.$count(publicSite, eq(publicSite.isOpen, true))) > 0;
}

export async function setPagesOpen(platform: Platform, _actorId: string, isOpen: boolean): Promise<void> {
  await platform.db.update(publicSite).set({ isOpen });
}
