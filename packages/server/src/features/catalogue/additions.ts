import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Transaction } from '#platform/db';
import type { MandiAddress } from './placeNames';

import { randomUUID } from 'node:crypto';

import { Refusal } from '@tarazu/domain/messages';
import { insertAll } from '#platform/db';
import { commodities, mandis } from '#schema/catalogue';
import { writeInHindi } from './hindi/writeInHindi';
import { tidyCase, tidyMandiName } from './identity/mandiNames';
import { loadCatalogue, lockCatalogue, toCommodity } from './lists';

/** Entries that an import will add. They have their ids beforehand, so that its preview can treat them as any other. */
export interface Additions {
  commodities: Commodity[];
  mandis: Mandi[];
}

export function draftCommodity(written: string): Commodity {
  const name = tidyCase(written);
  return toCommodity({
    id: randomUUID(),
    name,
    nameHi: name,
    otherNames: [],
    category: 'other',
    unit: 'quintal',
    active: true,
  });
}

export function draftMandi(address: MandiAddress): Mandi {
  const name = tidyMandiName(address.name);
  return { ...address, id: randomUUID(), name, nameHi: writeInHindi(name), otherNames: [], active: true };
}

export async function addToCatalogue(tx: Transaction, additions: Additions): Promise<void> {
  if (additions.commodities.length + additions.mandis.length === 0) return;
  await lockCatalogue(tx);
  const { commodityNamed, mandiAt } = await loadCatalogue(tx);
  if (additions.commodities.some(({ name }) => commodityNamed(name)) || additions.mandis.some(mandiAt)) {
    throw new Refusal('conflict', 'catalogue_changed');
  }
  await tx.execute(insertAll(commodities, ['id', 'name', 'nameHi', 'category', 'unit'], additions.commodities));
  await tx.execute(insertAll(mandis, ['id', 'name', 'nameHi', 'state', 'district'], additions.mandis));
}
