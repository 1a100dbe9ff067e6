import type { EntryFields } from '@tarazu/domain/books';

import { pick } from 'es-toolkit';

import { useCommodity } from '#features/catalogue';

/** How an entry names a commodity. It gives nothing while the device has no catalogue. */
export function useStockNames(commodityId: string): Pick<EntryFields, 'commodityId' | 'commodity'> | undefined {
  const commodity = useCommodity(commodityId);
  return commodity && { commodityId, commodity: pick(commodity, ['name', 'nameHi']) };
}
