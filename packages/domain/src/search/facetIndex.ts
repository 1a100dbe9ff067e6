import type { Spelling } from './spelling';

import { compact, memoize } from 'es-toolkit';

import { spell } from './spelling';

/** One thing that items are known by, such as a price's crop or its mandi. */
export interface Facet<Item> {
  /** Items with one key have the same names. */
  keyOf(item: Item): string;
  namesOf(item: Item): readonly (string | null | undefined)[];
  /** How far behind other facets it comes when a word fits both. */
  handicap: number;
  /** A word that is one of its names is taken at its word, and never as a slip or a beginning. */
  isDecisive: boolean;
}

/** One crop, or one mandi. */
export interface Term<Item> {
  facet: Facet<Item>;
  items: Item[];
}

export interface IndexedName<Item> {
  term: Term<Item>;
  spelling: Spelling;
}

export interface FacetIndex<Item> {
  termsOf: Map<Item, Term<Item>[]>;
  byKey: Map<string, IndexedName<Item>[]>;
  byWord: Map<string, IndexedName<Item>[]>;
  spellingOf(keyOrWord: string): Spelling;
}

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function indexFacets<Item>(items: readonly Item[], facets: Facet<Item>[]): FacetIndex<Item> {
  const index: FacetIndex<Item> = {
    termsOf: new Map(),
    byKey: new Map(),
    byWord: new Map(),
    spellingOf: memoize(spell),
  };
  for (const facet of facets) {
    const terms = new Map<string, Term<Item>>();
    for (const item of items) {
      const key = facet.keyOf(item);
      let term = terms.get(key);
      if (!term) {
        terms.set(key, (term = { facet, items: [] }));
        for (const spelling of compact(facet.namesOf(item)).map(spell)) {
          const name = { term, spelling };
          append(index.byKey, spelling.key, name);
          for (const word of new Set(spelling.words)) append(index.byWord, word, name);
        }
      }
      term.items.push(item);
      append(index.termsOf, item, term);
    }
  }
  return index;
}
