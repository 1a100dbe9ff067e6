import type { Facet } from './facetIndex';
import type { FacetSearch } from './facetSearch';

import { createFacetSearch } from './facetSearch';
import { nameWords } from './nameKey';

/** People search as they speak: "इंदौर मंडी में आज का भाव". */
const FILLERS = new Set(
  nameWords(
    'mandi apmc market bhav bhaav rate rates price prices today aaj at in of ka ke ki me mein kya hai मंडी भाव रेट दाम आज का के की में क्या है',
  ),
);

type Naming<Item> = Pick<Facet<Item>, 'keyOf' | 'namesOf'>;

/** A word is a crop or a mandi before it is a variety, and a mandi before it is that mandi's district. */
export function createPriceSearch<Item>(
  prices: readonly Item[],
  by: Record<'commodity' | 'mandi' | 'variety' | 'district' | 'state', Naming<Item>>,
): FacetSearch<Item> {
  const facets = [
    { ...by.commodity, handicap: 0, isDecisive: true },
    { ...by.mandi, handicap: 1, isDecisive: true },
    { ...by.variety, handicap: 5, isDecisive: false },
    { ...by.district, handicap: 6, isDecisive: true },
    { ...by.state, handicap: 4, isDecisive: true },
  ];
  return createFacetSearch(prices, facets, FILLERS);
}
