import type { Mandi } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';

import { recordStaffAction } from '#features/accounts';
import { forgetJoin, giveJoinItsOwnMandi } from '#features/catalogue';
import { separatePrices } from '#features/imports';

/** The join is forgotten last, so that after a fault it is still listed and can be taken back again. */
export async function takeJoinBack(platform: Platform, id: string, actorId: string): Promise<Mandi> {
  const { joined, own } = await platform.transaction((tx) => giveJoinItsOwnMandi(tx, id));
  if (own !== joined) await separatePrices(platform, { origin: id, fromId: joined.id, intoId: own.id });
  await platform.transaction(async (tx) => {
    await forgetJoin(tx, id);
    await recordStaffAction(tx, { action: 'join_taken_back', actorId, at: platform.now(), mandiId: own.id });
  });
  return own;
}
