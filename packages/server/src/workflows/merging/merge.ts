import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { MergedField } from '#features/prices';
import type { Job, Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { eq, not } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { unitsConvert } from '@tarazu/domain/units';
import { moveMandiLimits, moveOwnMandis, recordStaffAction } from '#features/accounts';
import { moveSaudasToCommodity } from '#features/books';
import { absorbCommodity, absorbMandi, getCommodity, getMandi, lockCatalogue } from '#features/catalogue';
import { moveAnalysesToCommodity } from '#features/content';
import { inImportTurn, moveImportData } from '#features/imports';
import { movePrices, rebuildStaleDays } from '#features/prices';
import { moveTradesToCommodity } from '#features/trades';
import { merges, staleDays } from '#schema/desk';
import { forgetSuccessors } from './following';

export interface Merge {
  fromId: string;
  intoId: string;
  /** Null where an upgrade merges by itself. */
  actorId: string | null;
}

const ACTIONS = { mandiId: 'mandis_merged', commodityId: 'commodities_merged' } as const;

/** All that refers to the duplicate besides prices, which is little enough for one transaction. */
const LAST_STEPS: Record<MergedField, (tx: Transaction, merge: typeof merges.$inferSelect) => Promise<void>> = {
  async mandiId(tx, { fromId, intoId }) {
    await moveMandiLimits(tx, fromId, intoId);
    await moveOwnMandis(tx, fromId, intoId);
    await absorbMandi(tx, await getMandi(tx, fromId), await getMandi(tx, intoId));
  },
  async commodityId(tx, { fromId, intoId }) {
    await moveAnalysesToCommodity(tx, fromId, intoId);
    await moveTradesToCommodity(tx, fromId, intoId);
    await moveSaudasToCommodity(tx, fromId, intoId);
    await absorbCommodity(tx, await getCommodity(tx, fromId), await getCommodity(tx, intoId));
  },
};

/** Call it in the import turn. */
async function finishMerges(platform: Platform): Promise<void> {
  for (const merge of await platform.db.select().from(merges).where(not(merges.isDone))) {
    const { field, fromId, intoId } = merge;
    await movePrices(platform, merge, async (tx) => {
      await moveImportData(tx, field, fromId, intoId);
      await LAST_STEPS[field](tx, merge);
      await tx.update(merges).set({ isDone: true }).where(eq(merges.fromId, fromId));
    });
  }
  await rebuildStaleDays(platform);
}

/** A merge goes in many short steps, so one that a fault or a kill cut short is taken up again. */
export const finishMergesJob: Job = {
  name: 'finish-merges',
  schedule: '*/2 * * * *',
  async run(platform) {
    const { db } = platform;
    const left = (await db.$count(merges, not(merges.isDone))) + (await db.$count(staleDays));
    if (left > 0) await inImportTurn(platform, () => finishMerges(platform));
  },
};

/** Waits for any import under way, whose rows may name the duplicate. */
async function merging(
  platform: Platform,
  field: MergedField,
  merge: Merge,
  check: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  const { fromId, intoId, actorId } = merge;
  if (fromId === intoId) throw new Refusal('invalid', 'merge_into_itself', { field: 'intoId' });
  await inImportTurn(platform, async () => {
    await finishMerges(platform);
    await platform.transaction(async (tx) => {
      await lockCatalogue(tx);
      await check(tx);
      await tx.update(merges).set({ intoId }).where(eq(merges.intoId, fromId));
      await tx.insert(merges).values({ fromId, intoId, field });
      await recordStaffAction(tx, { action: ACTIONS[field], actorId, at: platform.now(), [field]: intoId });
    });
    forgetSuccessors(platform);
    await finishMerges(platform);
  });
}

export async function mergeMandis(platform: Platform, merge: Merge): Promise<Mandi> {
  await merging(platform, 'mandiId', merge, async (tx) => [
    await getMandi(tx, merge.fromId),
    await getMandi(tx, merge.intoId),
  ]);
  return getMandi(platform.db, merge.intoId);
}

export async function mergeCommodities(platform: Platform, merge: Merge): Promise<Commodity> {
  await merging(platform, 'commodityId', merge, async (tx) => {
    const [duplicate, kept] = [await getCommodity(tx, merge.fromId), await getCommodity(tx, merge.intoId)];
    if (!unitsConvert(duplicate.unit, kept.unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'intoId' });
  });
  return getCommodity(platform.db, merge.intoId);
}
