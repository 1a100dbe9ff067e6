import type { FacetSearch, Found } from '@tarazu/domain/search';
import type { Catalogue } from '#features/catalogue';
import type { Board, ListedSeries, PricedCommodity } from './board';

import { allNames } from '@tarazu/domain/catalogue';
import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { createPriceSearch } from '@tarazu/domain/search';
import { districtNames, mandiSearchNames } from '#features/catalogue';

/** An index is slow to make and holds only names, so it is kept for as long as new prices bring no new series. */
const indexes = new WeakMap<Catalogue, Pick<Board, 'priced'> & { search: FacetSearch<ListedSeries> }>();

function prepareSearch({ priced }: Board): FacetSearch<ListedSeries> {
  return createPriceSearch(
    [...priced.values()].flatMap(({ series }) => series),
    {
      commodity: { keyOf: ({ commodityId }) => commodityId, namesOf: ({ commodity }) => allNames(commodity) },
      mandi: { keyOf: ({ mandiId }) => mandiId, namesOf: ({ mandi }) => mandiSearchNames(mandi) },
      variety: { keyOf: ({ varietyKey }) => varietyKey, namesOf: ({ variety, varietyHi }) => [variety, varietyHi] },
      district: { keyOf: ({ mandi }) => mandi.district, namesOf: ({ mandi }) => districtNames(mandi) },
      state: { keyOf: ({ mandi }) => mandi.state, namesOf: ({ mandi }) => namesInEveryLanguage('states', mandi.state) },
    },
  );
}

function rollOf(priced: PricedCommodity | undefined): string {
  return JSON.stringify(priced?.series.map(({ id, mandiId, variety }) => `${id} ${mandiId} ${variety}`).sort());
}

function haveSameSeries(a: Board['priced'], b: Board['priced']): boolean {
  if (a === b) return true;
  return a.size === b.size && [...a].every(([id, one]) => one === b.get(id) || rollOf(one) === rollOf(b.get(id)));
}

export function searchPrices(board: Board, text: string, commodityId?: string): Found<ListedSeries> {
  const { catalogue, priced } = board;
  const kept = indexes.get(catalogue);
  const search = kept && haveSameSeries(kept.priced, priced) ? kept.search : prepareSearch(board);
  indexes.set(catalogue, { priced, search });

  const found = search(text, ({ commodity }) => (commodityId ? commodity.id === commodityId : commodity.active));
  const ranks = new Map<ListedSeries, number>();
  for (const [indexed, rank] of found.ranks) {
    const atMandi = priced.get(indexed.commodityId)?.byMandi.get(indexed.mandiId);
    const current = atMandi?.find(({ id }) => id === indexed.id);
    if (current) ranks.set(current, rank);
  }
  return { match: found.match, ranks };
}
