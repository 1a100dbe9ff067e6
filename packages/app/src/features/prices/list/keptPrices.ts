import type { LatestPrice, NearbyCrop, SearchMatch } from '@tarazu/domain/prices';
import type { PriceFilters } from '#queries/prices';

import { sortBy } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { likelyKm } from '@tarazu/domain/prices';
import { createPriceSearch } from '@tarazu/domain/search';

/** Searches the prices that the device keeps as the server would: the best match first, and then the nearest. */
export function searchKeptPrices(
  crops: readonly NearbyCrop[],
  filters: PriceFilters,
  text: string,
): (LatestPrice & { match?: SearchMatch })[] {
  const wanted = Object.entries(filters) as [keyof PriceFilters, string | undefined][];
  const rows = crops
    .flatMap(({ commodity, series }) => series.map((price) => ({ ...price, commodity })))
    .filter((price) => wanted.every(([field, value]) => !value || price[field] === value));
  if (!text) return sortBy(rows, [likelyKm]);

  const { match, ranks } = createPriceSearch(rows, {
    commodity: { keyOf: ({ commodityId }) => commodityId, namesOf: ({ commodity }) => allNames(commodity) },
    mandi: { keyOf: ({ mandiId }) => mandiId, namesOf: ({ mandiName, mandiNameHi }) => [mandiName, mandiNameHi] },
    variety: { keyOf: ({ variety }) => variety ?? '', namesOf: ({ variety, varietyHi }) => [variety, varietyHi] },
    district: { keyOf: ({ district }) => district, namesOf: ({ district }) => [district] },
    state: { keyOf: ({ state }) => state, namesOf: ({ state }) => [state] },
  })(text);
  return sortBy([...ranks], [([, rank]) => rank, ([price]) => likelyKm(price)]).map(([price]) => ({ ...price, match }));
}
