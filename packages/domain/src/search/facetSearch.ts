import type { Facet, FacetIndex, IndexedName, Term } from './facetIndex';

import { minBy, range, sumBy } from 'es-toolkit';

import { append, indexFacets } from './facetIndex';
import { nameWords } from './nameKey';
import { isFaintlyAlike, isInside, NEAR_LIKENESSES, spell } from './spelling';

export interface Found<Item> {
  /** Near: nothing is spelled as typed, and these are the closest. */
  match: 'exact' | 'near';
  /** Only the items that fit. The lowest is the best. */
  ranks: Map<Item, number>;
}

export type FacetSearch<Item> = (text: string, isEligible?: (item: Item) => boolean) => Found<Item>;

/** Some of the typed words, a bit for each. */
type Words = number;

/** The ways in which each term accounts for some of the words. */
type Fits<Item> = Map<Term<Item>, { words: Words; cost: number }[]>;

/** Words in a row, run together, since people space names freely. */
interface Run {
  words: Words;
  key: string;
}

const MAX_WORDS = 12;
const COSTS = { whole: 0, reordered: 1, part: 4, beginning: 2, stepAway: 100 };
const NEAR_STEPS = [...NEAR_LIKENESSES, isInside, isFaintlyAlike];

function runsOf(typed: string[], longest = typed.length): Run[] {
  return typed.flatMap((_, from) =>
    range(from + 1, Math.min(from + longest, typed.length) + 1).map((to) => ({
      words: (1 << to) - (1 << from),
      key: typed.slice(from, to).join(''),
    })),
  );
}

/** Returns the words that are thereby decided. */
function fitWholeNames<Item>(fits: Fits<Item>, { byKey }: FacetIndex<Item>, typed: string[]): Words {
  let decided = 0;
  for (const { words, key } of runsOf(typed)) {
    for (const { term } of byKey.get(key) ?? []) {
      append(fits, term, { words, cost: COSTS.whole });
      if (term.facet.isDecisive) decided |= words;
    }
  }
  return decided;
}

function fitWords<Item>(fits: Fits<Item>, { byWord }: FacetIndex<Item>, typed: string[], open: Words): void {
  const hits = new Map<IndexedName<Item>, { words: Words; whole: Set<string>; isCutShort: boolean }>();
  typed.forEach((start, at) => {
    for (const word of open & (1 << at) ? byWord.keys() : [start]) {
      for (const name of (word.startsWith(start) && byWord.get(word)) || []) {
        const hit = hits.get(name) ?? { words: 0, whole: new Set(), isCutShort: false };
        hit.words |= 1 << at;
        hit.whole.add(word);
        hit.isCutShort ||= word !== start;
        hits.set(name, hit);
      }
    }
  });
  for (const [{ term, spelling }, { words, whole, isCutShort }] of hits) {
    const cost = whole.size === spelling.words.length ? COSTS.reordered : COSTS.part;
    append(fits, term, { words, cost: cost + (isCutShort ? COSTS.beginning : 0) });
  }
}

function fitNearNames<Item>(fits: Fits<Item>, index: FacetIndex<Item>, typed: string[], open: Words): void {
  for (const { words, key } of runsOf(typed, 2).filter((run) => run.words & open)) {
    const wanted = spell(key);
    const isOneWord = typed.includes(key);
    // Two words run together sound faintly like too many things.
    const steps = isOneWord ? NEAR_STEPS : NEAR_STEPS.slice(0, 3);
    for (const names of isOneWord ? [index.byKey, index.byWord] : [index.byKey]) {
      for (const [written, named] of names) {
        const spelling = index.spellingOf(written);
        const away = steps.findIndex((isAlike) => isAlike(spelling, wanted)) + 1;
        const cost = away * COSTS.stepAway + (names === index.byKey ? COSTS.whole : COSTS.part);
        if (away > 0) for (const { term } of named) append(fits, term, { words, cost });
      }
    }
  }
}

/** The least at which these terms between them account for every needed word. */
function costOf<Item>(terms: Term<Item>[], fits: Fits<Item>, needed: Words): number {
  const least = new Map([[0, 0]]);
  for (const term of terms) {
    for (const { words, cost } of fits.get(term) ?? []) {
      for (const [before, spent] of [...least]) {
        const after = before | (words & needed);
        least.set(after, Math.min(least.get(after) ?? Infinity, spent + cost + term.facet.handicap));
      }
    }
  }
  return least.get(needed) ?? Infinity;
}

/** Keeps only the items that are as few steps away as the best. */
function rank<Item>(
  fits: Fits<Item>,
  { termsOf }: FacetIndex<Item>,
  needed: Words,
  isEligible: (item: Item) => boolean,
): Map<Item, number> {
  const termsByWord = range(MAX_WORDS)
    .filter((at) => needed & (1 << at))
    .map((at) => [...fits].flatMap(([term, ways]) => (ways.some(({ words }) => words & (1 << at)) ? [term] : [])));
  const rarest = minBy(termsByWord, (terms) => sumBy(terms, ({ items }) => items.length)) ?? [];
  const ranks = new Map<Item, number>();
  let best = Infinity;
  for (const item of rarest.flatMap(({ items }) => items).filter(isEligible)) {
    const cost = costOf(termsOf.get(item) ?? [], fits, needed);
    ranks.set(item, cost);
    best = Math.min(best, cost);
  }
  const nextStep = (Math.floor(best / COSTS.stepAway) + 1) * COSTS.stepAway;
  return new Map([...ranks].filter(([, cost]) => cost < nextStep));
}

/** Finds the items whose names between them account for all the words typed, in any order. Fillers need not fit. */
export function createFacetSearch<Item>(
  items: readonly Item[],
  facets: Facet<Item>[],
  fillers: ReadonlySet<string>,
): FacetSearch<Item> {
  const index = indexFacets(items, facets);
  return (text, isEligible = () => true) => {
    const typed = nameWords(text).slice(0, MAX_WORDS);
    const needed =
      sumBy([...typed.entries()], ([at, word]) => (fillers.has(word) ? 0 : 1 << at)) || (1 << typed.length) - 1;
    const fits: Fits<Item> = new Map();
    const open = needed & ~fitWholeNames(fits, index, typed);
    fitWords(fits, index, typed, open);
    const exact = rank(fits, index, needed, isEligible);
    if (exact.size > 0) return { match: 'exact', ranks: exact };

    fitNearNames(fits, index, typed, open);
    const near = rank(fits, index, needed, isEligible);
    return { match: near.size > 0 ? 'near' : 'exact', ranks: near };
  };
}
