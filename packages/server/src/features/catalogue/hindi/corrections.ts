import type { Commodity, HindiCorrection, HindiNameEntry, HindiNamesQuery, Mandi } from '@tarazu/domain/catalogue';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Catalogue } from '../lists';
import type { HindiName } from './writeInHindi';

import { count, desc, min, ne } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { labelKey } from '@tarazu/domain/prices';
import { createSearch } from '@tarazu/domain/search';
import { recordStaffAction } from '#features/accounts';
import { varietyNames } from '#schema/catalogue';
import { priceSeries } from '#schema/prices';
import { updateCommodity } from '../commodities';
import { mandiInHindi } from '../drafts';
import { lockCatalogue, readCatalogue } from '../lists';
import { updateMandi } from '../mandis';
import { writeInHindi } from './writeInHindi';

type Kind = HindiNamesQuery['kind'];

const NOWHERE = { state: null, district: null };

function toEntry({ id, name, nameHi, needsHindiName }: Commodity | Mandi, shipped: HindiName): HindiNameEntry {
  const author = !shipped.needsHindiName && shipped.nameHi === nameHi ? 'model' : 'staff';
  const source = needsHindiName ? 'sound' : author;
  return { key: id, name, nameHi: nameHi ?? '', source, ...NOWHERE };
}

const ENTRIES: Record<Kind, (catalogue: Catalogue, db: Database) => HindiNameEntry[] | Promise<HindiNameEntry[]>> = {
  commodity: ({ commodities }) => commodities.map((commodity) => toEntry(commodity, writeInHindi(commodity.name))),
  mandi: ({ mandis }) =>
    mandis.map((mandi) => ({ ...toEntry(mandi, mandiInHindi(mandi)), state: mandi.state, district: mandi.district })),
  async variety({ varietyInHindi }, db) {
    const { varietyKey, variety } = priceSeries;
    const mostPricedFirst = await db
      .select({ key: varietyKey, name: min(variety).mapWith(String) })
      .from(priceSeries)
      .where(ne(varietyKey, ''))
      .groupBy(varietyKey)
      .orderBy(desc(count()), varietyKey);
    return mostPricedFirst.map(({ key, name }) => ({ key, name, ...varietyInHindi(name), ...NOWHERE }));
  },
};

/** Unless it is a search, those that were guessed from their sound come first. */
export async function listHindiNames(
  platform: Platform,
  { kind, q, source, state }: HindiNamesQuery,
): Promise<HindiNameEntry[]> {
  const entries = (await ENTRIES[kind](await readCatalogue(platform), platform.db)).filter(
    (entry) => entry.source === (source ?? entry.source) && entry.state === (state ?? entry.state),
  );
  if (q) return createSearch(entries, ({ name, nameHi }) => [name, nameHi])(q);
  return sortBy(entries, [(entry) => entry.source !== 'sound']);
}

const CORRECT: Record<Kind, (tx: Transaction, key: string, change: { nameHi: string }) => Promise<unknown>> = {
  commodity: updateCommodity,
  mandi: updateMandi,
  variety: (tx, key, set) =>
    tx
      .insert(varietyNames)
      .values({ varietyKey: labelKey(key), ...set })
      .onConflictDoUpdate({ target: varietyNames.varietyKey, set }),
};

/** All or none. */
export function correctHindiNames(platform: Platform, names: HindiCorrection[], actorId: string): Promise<void> {
  return platform.transaction(async (tx) => {
    await lockCatalogue(tx);
    for (const { kind, key, nameHi } of names) await CORRECT[kind](tx, key, { nameHi });
    await recordStaffAction(tx, { action: 'hindi_names_corrected', actorId, at: platform.now(), count: names.length });
  });
}
