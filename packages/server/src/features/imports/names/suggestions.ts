import type { FileName, NameFinding, NameTarget } from '@tarazu/domain/imports';
import type { Catalogue } from '#features/catalogue';

import { memoize, sortBy, uniq } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { createSearch, nameKey, nameWords } from '@tarazu/domain/search';
import { mandiKey, searchWithUnused } from '#features/catalogue';
import { STATE_TARGETS, toNameTarget } from './nameResolver';

const MAX_SUGGESTIONS = 4;
const MIN_PART_LENGTH = 4;

const searchStates = createSearch(STATE_TARGETS, ({ name, nameHi }) => [name, nameHi]);

/** The whole name, then its pieces, since files add a variety, a yard or a state: "POMEGRANATE - BHAGAWA". */
function queriesFor(written: string): string[] {
  const pieces = [...written.split(/[(),/-]/), ...nameWords(written)];
  return [written, ...pieces.filter((piece) => nameKey(piece).length >= MIN_PART_LENGTH)];
}

export function withSuggestions(names: NameFinding[], catalogue: Catalogue): FileName[] {
  const mandiSearchIn = memoize((state: string) =>
    createSearch(
      searchWithUnused(catalogue, '').filter((mandi) => mandi.active && (!state || mandi.state === state)),
      (mandi) => allNames(mandi).map(mandiKey),
    ),
  );

  function likelyMatches({ kind, written, state, district }: NameFinding): NameTarget[] {
    if (kind === 'state') return searchStates(written);
    if (kind === 'commodity')
      return queriesFor(written)
        .flatMap(catalogue.searchCommodities)
        .filter(({ active }) => active);
    const matches = queriesFor(written).map(mandiKey).flatMap(mandiSearchIn(state));
    return sortBy(matches, [
      ({ name }) => mandiKey(name) !== mandiKey(written),
      (mandi) => mandi.district !== district,
    ]);
  }

  return names.map((name) => ({
    ...name,
    suggestions: uniq(likelyMatches(name)).slice(0, MAX_SUGGESTIONS).map(toNameTarget),
  }));
}
