import type { TradeTerms } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';

import { and, eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { nameKey, nameWords, soundKey } from '@tarazu/domain/search';
import { trades } from '#schema/trades';

const MAX_QUERY_WORDS = 8;
const MAX_COMMODITIES_APART = 8;
const MAX_WORD_LENGTH = 40;
// Shorter sounds are shared by too many words.
const MIN_SOUND_LENGTH = 4;

type Searchable = Pick<TradeTerms, 'state' | 'district'> & Partial<Pick<TradeTerms, 'variety' | 'grade' | 'specsNote'>>;

/** Lets a name typed in one script find the same name written in the other. */
function soundsOf(word: string): string[] {
  const sound = soundKey(word);
  return sound.length >= MIN_SOUND_LENGTH && !/\d/.test(word) ? [`~${sound}`] : [];
}

/** Only what every signed-in user may read, so that a search cannot reveal a broker's client. */
export function searchWordsOf({ state, district, variety, grade, specsNote }: Searchable): string[] {
  const places = [...namesInEveryLanguage('states', state), ...namesInEveryLanguage('districts', district)];
  const names = [...places, variety ?? '', grade ?? ''];
  const words = [
    ...names.flatMap((name) => [...nameWords(name), nameKey(name)]),
    ...nameWords(`${district} ${variety ?? ''}`).flatMap(soundsOf),
    ...nameWords(specsNote ?? ''),
  ];
  return uniq(words.filter((word) => word !== '' && word.length <= MAX_WORD_LENGTH));
}

interface TypedWord {
  word: string;
  commodityIds: string[];
}

type CommodityFinder = (name: string) => { id: string }[];

function typedWordsOf(text: string, findCommodities: CommodityFinder): TypedWord[] {
  return nameWords(text)
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => ({ word, commodityIds: findCommodities(word).map(({ id }) => id) }));
}

function toTextQuery(words: TypedWord[]): string {
  // Words hold only letters, marks and digits, so none can break out of its quotes.
  const clauses = words.map(({ word, commodityIds }) => {
    const exact = [...soundsOf(word), ...commodityIds].map((token) => `'${token}'`);
    return `(${[`'${word}':*`, ...exact].join(' | ')})`;
  });
  return clauses.join(' & ');
}

function hasAll(words: TypedWord[]): SQL | undefined {
  return words.length > 0 ? sql`${trades.searchVector} @@ ${toTextQuery(words)}::tsquery` : undefined;
}

/** One `tsquery` that finds what `waysToMatch` does. */
export function textQueryOf(text: string, findCommodities: CommodityFinder): string {
  return toTextQuery(typedWordsOf(text, findCommodities));
}

/**
 * A trade is found if each typed word begins one of its words, sounds like one, or names its commodity. That comes back
 * as conditions of which any is enough: one for each commodity named, where they are few, because a commodity's own
 * index gives its trades in order while the text index does not.
 */
export function waysToMatch(text: string, findCommodities: CommodityFinder): (SQL | undefined)[] {
  const words = typedWordsOf(text, findCommodities);
  if (words.length === 0) return [sql`false`];
  const named = uniq(words.flatMap(({ commodityIds }) => commodityIds));
  if (named.length > MAX_COMMODITIES_APART) return [hasAll(words)];

  const inText = (some: TypedWord[]): SQL | undefined => hasAll(some.map(({ word }) => ({ word, commodityIds: [] })));
  return [
    inText(words),
    ...named.map((id) =>
      and(eq(trades.commodityId, id), inText(words.filter(({ commodityIds }) => !commodityIds.includes(id)))),
    ),
  ];
}
