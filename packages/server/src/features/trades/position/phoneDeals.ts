import type { PhoneDeal } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Exported } from '#schema/personalData';

import { and, eq, isNull } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { assertHasHappened, assertTruckFits } from '@tarazu/domain/deliveries';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { unitsConvert } from '@tarazu/domain/units';
import { lockUser } from '#features/accounts';
import { getCommodity } from '#features/catalogue';
import { todayOn } from '#platform';
import { userChannel } from '#platform/events';
import { phoneDeals } from '#schema/deals';
import { refreshPanels } from '../alerts/panels';
import { phoneDealIsEditableBy, phoneDealIsUnfinished } from './lines';

function announce(tx: Transaction, deal: typeof phoneDeals.$inferSelect): Promise<void> {
  if (deal.userId) tx.publish([userChannel(deal.userId)], { type: 'position.changed' });
  return refreshPanels(tx, [deal]);
}

/** The id is the client's, so sending it twice stores it once. */
export function savePhoneDeal(platform: Platform, userId: string, id: string, deal: PhoneDeal): Promise<void> {
  const fields = { ...deal, deliveredQuantity: deal.deliveredQuantity ?? 0, closed: deal.closed ?? false };
  assertHasHappened(deal, todayOn(platform));
  assertTruckFits(deal, { date: deal.date, loadedQuantity: fields.deliveredQuantity }, []);

  return platform.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const commodity = await getCommodity(tx, deal.commodityId);
    if (!unitsConvert(deal.unit, commodity.unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });
    const [saved] = await tx
      .insert(phoneDeals)
      .values({ ...fields, id, userId, orgId: user.orgId })
      .onConflictDoUpdate({ target: phoneDeals.id, set: fields, setWhere: phoneDealIsEditableBy(user) })
      .returning();
    await announce(tx, orNotFound(saved));
  });
}

export function removePhoneDeal(platform: Platform, userId: string, id: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const isEditable = phoneDealIsEditableBy(await lockUser(tx, userId));
    const [removed] = await tx
      .delete(phoneDeals)
      .where(and(eq(phoneDeals.id, id), isEditable))
      .returning();
    await announce(tx, orNotFound(removed));
  });
}

export async function handOverPhoneDeals(
  tx: Transaction,
  orgId: string,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await tx
    .update(phoneDeals)
    .set({ userId: toUserId })
    .where(and(eq(phoneDeals.orgId, orgId), eq(phoneDeals.userId, fromUserId), phoneDealIsUnfinished));
}

/** When an organisation is dissolved, its members keep their own and the rest go. */
export async function releasePhoneDeals(tx: Transaction, orgId: string): Promise<void> {
  await tx.delete(phoneDeals).where(and(eq(phoneDeals.orgId, orgId), isNull(phoneDeals.userId)));
  await tx.update(phoneDeals).set({ orgId: null }).where(eq(phoneDeals.orgId, orgId));
}

/** An organisation keeps its deals, without their author. */
export async function erasePhoneDealsOf(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(phoneDeals).where(and(eq(phoneDeals.userId, userId), isNull(phoneDeals.orgId)));
  await tx.update(phoneDeals).set({ userId: null }).where(eq(phoneDeals.userId, userId));
}

export type ExportedPhoneDeal = Exported<typeof phoneDeals, 'id' | 'userId' | 'orgId'>;

export async function exportPhoneDealsOf(db: Database, userId: string): Promise<ExportedPhoneDeal[]> {
  const deals = await db.select().from(phoneDeals).where(eq(phoneDeals.userId, userId)).orderBy(phoneDeals.date);
  return deals.map((deal) => ({ ...omit(deal, ['id', 'userId', 'orgId']), pricePerUnit: toRupees(deal.pricePerUnit) }));
}
