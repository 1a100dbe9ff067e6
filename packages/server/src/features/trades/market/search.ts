import type { TradeTerms } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';

import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { districtName } from '@tarazu/domain/districts';
import { stateName } from '@tarazu/domain/places';
import { nameKey, nameWords, soundKey } from '@tarazu/domain/search';
import { trades } from '../../../schema/trades';

const MAX_QUERY_WORDS = 8;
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
  const names = [state, stateName(state, 'hi'), district, districtName(district, 'hi'), variety ?? '', grade ?? ''];
  const words = [
    ...names.flatMap((name) => [...nameWords(name), nameKey(name)]),
    ...nameWords(`${district} ${variety ?? ''}`).flatMap(soundsOf),
    ...nameWords(specsNote ?? ''),
  ];
  return uniq(words.filter((word) => word !== '' && word.length <= MAX_WORD_LENGTH));
}

/** Each typed word must begin one of the trade's words, sound like one, or name its commodity. */
export function matchesSearch(text: string, findCommodities: (name: string) => { id: string }[]): SQL {
  // Words hold only letters, marks and digits, so none can break out of its quotes.
  const clauses = nameWords(text)
    .slice(0, MAX_QUERY_WORDS)
    .map((word) => {
      const exact = [...soundsOf(word), ...findCommodities(word).map(({ id }) => id)];
      return `(${[`'${word}':*`, ...exact.map((token) => `'${token}'`)].join(' | ')})`;
    });
  return clauses.length > 0 ? sql`${trades.searchVector} @@ ${clauses.join(' & ')}::tsquery` : sql`false`;
}
