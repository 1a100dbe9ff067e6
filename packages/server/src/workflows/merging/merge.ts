import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';

import { Refusal } from '@tarazu/domain/messages';
import { unitsConvert } from '@tarazu/domain/units';
import { recordStaffAction } from '#features/accounts';
import { moveSaudasToCommodity } from '#features/books';
import { absorbCommodity, absorbMandi, getCommodity, getMandi, lockCatalogue } from '#features/catalogue';
import { moveAnalysesToCommodity } from '#features/content';
import { inImportTurn, moveImportData } from '#features/imports';
import { movePrices } from '#features/prices';
import { moveTradesToCommodity } from '#features/trades';

export interface Merge {
  fromId: string;
  intoId: string;
  actorId: string;
}

/** Waits for any import under way, whose rows may name the duplicate. */
async function merging<Kept>(
  platform: Platform,
  { fromId, intoId }: Merge,
  work: (tx: Transaction) => Promise<Kept>,
): Promise<Kept> {
  if (fromId === intoId) throw new Refusal('invalid', 'merge_into_itself', { field: 'intoId' });
  return inImportTurn(platform, () =>
    platform.transaction(async (tx) => {
      await lockCatalogue(tx);
      return work(tx);
    }),
  );
}

export function mergeMandis(platform: Platform, merge: Merge): Promise<Mandi> {
  const { fromId, intoId, actorId } = merge;
  return merging(platform, merge, async (tx) => {
    const [duplicate, kept] = [await getMandi(tx, fromId), await getMandi(tx, intoId)];
    await movePrices(tx, 'mandiId', fromId, intoId);
    await moveImportData(tx, 'mandiId', fromId, intoId);
    await recordStaffAction(tx, { action: 'mandis_merged', actorId, at: platform.now(), mandiId: intoId });
    return absorbMandi(tx, duplicate, kept);
  });
}

export function mergeCommodities(platform: Platform, merge: Merge): Promise<Commodity> {
  const { fromId, intoId, actorId } = merge;
  return merging(platform, merge, async (tx) => {
    const [duplicate, kept] = [await getCommodity(tx, fromId), await getCommodity(tx, intoId)];
    if (!unitsConvert(duplicate.unit, kept.unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'intoId' });
    await movePrices(tx, 'commodityId', fromId, intoId);
    await moveImportData(tx, 'commodityId', fromId, intoId);
    await moveAnalysesToCommodity(tx, fromId, intoId);
    await moveTradesToCommodity(tx, fromId, intoId);
    await moveSaudasToCommodity(tx, fromId, intoId);
    await recordStaffAction(tx, { action: 'commodities_merged', actorId, at: platform.now(), commodityId: intoId });
    return absorbCommodity(tx, duplicate, kept);
  });
}
