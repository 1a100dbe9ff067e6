import type { Platform } from '#platform';

import { and, eq, gte } from 'drizzle-orm';

import { toRupees } from '@tarazu/domain/money';
import {
  addressKey,
  findSplitCommodities,
  findSplitMandis,
  otherMeaningOf,
  readCatalogue,
  recordJoin,
  updateCommodities,
  updateMandis,
} from '#features/catalogue';
import { bothPricedADay, markOrigin, refileSeries } from '#features/prices';
import { dataVersions } from '#schema/platform';
import { mergeCommodities, mergeMandis } from './merge';

/** Raise the version when the shipped names, or the way that they match, have changed enough to reach older installs. */
const EDITION = { name: 'shipped-names', version: 1 };

async function joinSplitMandis(platform: Platform): Promise<void> {
  for (const { duplicate, kept, isSure } of await findSplitMandis(platform.db)) {
    const { id, name, state, district } = duplicate;
    if (!isSure && (await bothPricedADay(platform.db, [id, kept.id]))) continue;
    if (addressKey(duplicate) !== addressKey(kept)) {
      await platform.transaction(async (tx) => {
        const origin = await recordJoin(tx, { name, state, district, mandiId: kept.id, isConfirmed: isSure });
        await markOrigin(tx, id, origin);
      });
    }
    await mergeMandis(platform, { fromId: id, intoId: kept.id, actorId: null });
  }
}

async function settleMeanings(platform: Platform): Promise<void> {
  const { commoditiesById, mandisById, commodityNamed } = await readCatalogue(platform);
  await refileSeries(platform, ({ commodityId, mandiId, variety, modalPrice }) => {
    const { name = '' } = commoditiesById.get(commodityId) ?? {};
    // Only the variety still tells which cluster beans a file called Guar.
    const meaning = otherMeaningOf(name === 'Cluster Beans' ? variety : name);
    const mandi = mandisById.get(mandiId);
    return commodityNamed((mandi && meaning?.(mandi, toRupees(modalPrice))) || name)?.id;
  });
}

/** Brings what an earlier release imported into line with the shipped names, once. Safe to run again. */
export async function upgradeCatalogue(platform: Platform): Promise<void> {
  const { db } = platform;
  const isDone = and(eq(dataVersions.name, EDITION.name), gte(dataVersions.version, EDITION.version));
  if ((await db.$count(dataVersions, isDone)) > 0) return;

  for (const { duplicate, kept } of findSplitCommodities(await readCatalogue(platform))) {
    await mergeCommodities(platform, { fromId: duplicate.id, intoId: kept.id, actorId: null });
  }
  await platform.transaction(updateCommodities);
  await joinSplitMandis(platform);
  await platform.transaction(updateMandis);
  await settleMeanings(platform);
  await db.insert(dataVersions).values(EDITION).onConflictDoUpdate({ target: dataVersions.name, set: EDITION });
}
