import type { LatestPrice, NearbyCrop } from '@tarazu/domain/prices';
import type { PriceFilters } from '#queries/prices';

import { intersection, sortBy } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { likelyKm } from '@tarazu/domain/prices';
import { createSearch } from '@tarazu/domain/search';

/** Searches the prices that the device keeps, nearest first. Every word has to fit, in any order. */
export function searchKeptPrices(crops: readonly NearbyCrop[], filters: PriceFilters, text: string): LatestPrice[] {
  const wanted = Object.entries(filters) as [keyof PriceFilters, string | undefined][];
  const rows = crops
    .flatMap(({ commodity, series }) => series.map((price) => ({ commodity, price })))
    .filter(({ price }) => wanted.every(([field, value]) => !value || price[field] === value));
  const search = createSearch(rows, ({ commodity, price }) => [
    ...allNames(commodity),
    price.mandiName,
    price.mandiNameHi,
    price.variety,
    price.varietyHi,
  ]);
  const found = text.split(/\s+/).reduce((left, word) => intersection(left, search(word)), rows);
  return sortBy(
    found.map(({ price }) => price),
    [likelyKm],
  );
}
