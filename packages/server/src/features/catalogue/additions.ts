import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Transaction } from '#platform/db';
import type { Join } from './lists';

import { Refusal } from '@tarazu/domain/messages';
import { insertAll } from '#platform/db';
import { commodities, mandiJoins, mandis } from '#schema/catalogue';
import { loadCatalogue, lockCatalogue } from './lists';

const NAMED = ['id', 'name', 'nameHi', 'needsHindiName'] as const;

/** Entries that an import will add. They have their ids beforehand, so that its preview can treat them as any other. */
export interface Additions {
  commodities: Commodity[];
  mandis: Mandi[];
  joins?: Join[];
}

export async function addToCatalogue(tx: Transaction, additions: Additions): Promise<void> {
  const { joins = [] } = additions;
  if (additions.commodities.length + additions.mandis.length + joins.length === 0) return;
  await lockCatalogue(tx);
  const { commodityNamed, mandiAt } = await loadCatalogue(tx);
  if (additions.commodities.some(({ name }) => commodityNamed(name)) || additions.mandis.some(mandiAt)) {
    throw new Refusal('conflict', 'catalogue_changed');
  }
  await tx.execute(insertAll(commodities, [...NAMED, 'category', 'unit'], additions.commodities));
  await tx.execute(insertAll(mandis, [...NAMED, 'state', 'district'], additions.mandis));
  await tx.execute(insertAll(mandiJoins, ['id', 'name', 'state', 'district', 'mandiId', 'isConfirmed'], joins));
}
