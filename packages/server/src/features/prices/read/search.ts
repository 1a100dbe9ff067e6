import type { FacetSearch, Found } from '@tarazu/domain/search';
import type { Board, ListedSeries } from './board';

import { allNames } from '@tarazu/domain/catalogue';
import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { createPriceSearch } from '@tarazu/domain/search';
import { districtNames, mandiSearchNames } from '#features/catalogue';

const searches = new WeakMap<Board, FacetSearch<ListedSeries>>();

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

export function searchPrices(board: Board, text: string, commodityId?: string): Found<ListedSeries> {
  const search = searches.get(board) ?? prepareSearch(board);
  searches.set(board, search);
  return search(text, ({ commodity }) => (commodityId ? commodity.id === commodityId : commodity.active));
}
