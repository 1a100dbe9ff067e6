import type { Commodity } from '@tarazu/domain/catalogue';
import type { Transaction } from '#platform/db';
import type { StartingCommodity } from '../commodities';
import type { Catalogue } from '../lists';

import { eq } from 'drizzle-orm';
import { compact, sortBy, uniq } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { nameKey } from '@tarazu/domain/search';
import { commodities } from '#schema/catalogue';
import { trades } from '#schema/trades';
import { startingCommodities } from '../commodities';
import { writeInHindi } from '../hindi/writeInHindi';
import { loadCatalogue, lockCatalogue } from '../lists';
import { withOtherNames } from '../names';

/** Those that an import added and no admin has finished come last. */
function storedAs({ commodityNamed }: Catalogue, shipped: StartingCommodity): Commodity[] {
  return sortBy(uniq(compact(allNames(shipped).map(commodityNamed))), ['needsHindiName']);
}

/** What imports added under a name that the shipped list now gives to another commodity. */
export function findSplitCommodities(catalogue: Catalogue): { duplicate: Commodity; kept: Commodity }[] {
  return startingCommodities().flatMap((shipped) => {
    const [kept, ...others] = storedAs(catalogue, shipped);
    return others.flatMap((duplicate) =>
      duplicate.needsHindiName && duplicate.unit === kept?.unit ? { duplicate, kept } : [],
    );
  });
}

/** Adds what the shipped list has gained. What an admin has named stays as it is, but for more other names. */
export async function updateCommodities(tx: Transaction): Promise<void> {
  await lockCatalogue(tx);
  const catalogue = await loadCatalogue(tx);
  for (const { id, name, needsHindiName } of catalogue.commodities) {
    if (needsHindiName) await tx.update(commodities).set(writeInHindi(name)).where(eq(commodities.id, id));
  }
  for (const shipped of startingCommodities()) {
    const [stored] = storedAs(catalogue, shipped);
    if (!stored) {
      await tx.insert(commodities).values(shipped);
      continue;
    }
    const newNames = allNames(shipped).filter((name) => !catalogue.commodityNamed(name));
    if (newNames.length === 0) continue;
    const isTraded = (await tx.$count(trades, eq(trades.commodityId, stored.id))) > 0;
    const finished = stored.needsHindiName
      ? { ...shipped, unit: isTraded ? stored.unit : shipped.unit, needsHindiName: false }
      : stored;
    const values = withOtherNames(finished, [...allNames(stored), ...newNames], nameKey);
    await tx.update(commodities).set(values).where(eq(commodities.id, stored.id));
  }
}
