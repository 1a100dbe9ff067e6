import type { BlockedUser } from '@tarazu/domain/moderation';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';

import { and, desc, eq } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { MAX_BLOCKED_USERS } from '@tarazu/domain/moderation';
import { lockUser, nameUnlessHidden } from '#features/accounts';
import { endThreadsBetween } from '#features/trades';
import { users } from '#schema/accounts';
import { blocks } from '#schema/moderation';

export async function blockUser(platform: Platform, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal('invalid', 'block_self');
  await platform.transaction(async (tx) => {
    // Waits for an offer that they are making just now, so that it is withdrawn too.
    await lockUser(tx, blockedId);
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt: platform.now() }).onConflictDoNothing();
    if ((await tx.$count(blocks, eq(blocks.blockerId, blockerId))) > MAX_BLOCKED_USERS) {
      throw new Refusal('conflict', 'too_many_blocks', { params: { limit: MAX_BLOCKED_USERS } });
    }
    await endThreadsBetween({ platform, tx, actorId: blockerId }, blockerId, blockedId);
  });
}

export async function unblockUser(db: Database, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export async function listBlockedUsers(db: Database, blockerId: string): Promise<BlockedUser[]> {
  const rows = await db
    .select({ id: users.id, name: nameUnlessHidden, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
  return rows.map((row) => ({ ...row, blockedAt: row.blockedAt.toISOString() }));
}
