import { once } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { nameWords } from './nameKey';
import { soundKey } from './soundKey';

interface Spelling {
  key: string;
  words: string[];
  sound: string;
  firstWordSound: string;
}

type Match = (name: Spelling, query: Spelling) => boolean;

const MIN_INNER_LENGTH = 4;
const MIN_SOUND_LENGTH = 3;
const LETTERS_PER_SLIP = 4;
const DEVANAGARI = /[\u0900-\u097f]/;

/** Best first. */
const SPELLED_MATCHES: Match[] = [
  (name, query) => name.key === query.key,
  (name, query) => name.key.startsWith(query.key),
  (name, query) => query.words.every((typed) => name.words.some((word) => word.startsWith(typed))),
  (name, query) => query.key.length >= MIN_INNER_LENGTH && name.key.includes(query.key),
  // Most mandis have no Hindi name, and must not be hidden by a namesake that has one.
  (name, query) => isSpokenAs(name.sound, query),
  (name, query) => isSpokenAs(name.firstWordSound, query),
];

/** Tried only when nothing is spelled as typed, since short names sound like many others. */
const LOOSE_MATCHES: Match[] = [
  (name, query) => name.sound === query.sound && isSlipAway(name.key, query.key),
  (name, query) => name.sound === query.sound,
  (name, query) => isSlipAway(name.key, query.key),
  (name, query) => query.sound.length >= MIN_SOUND_LENGTH && name.sound.startsWith(query.sound),
];

const LAST_RESORT: Match[] = [(name, query) => isSlipAway(name.sound, query.sound)];

function isSpokenAs(sound: string, query: Spelling): boolean {
  return sound === query.sound && sound.length >= MIN_INNER_LENGTH && DEVANAGARI.test(query.key);
}

function isSlipAway(name: string, typed: string): boolean {
  const slips = Math.floor(typed.length / LETTERS_PER_SLIP);
  return name[0] === typed[0] && Math.abs(name.length - typed.length) <= slips && distance(name, typed) <= slips;
}

function spell(name: string): Spelling {
  const words = nameWords(name);
  const key = words.join('');
  return { key, words, sound: soundKey(key), firstWordSound: soundKey(words[0] ?? '') };
}

/** Prepares a list for searching. The best match comes first, and an item's first name outranks its others. */
export function createSearch<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => readonly (string | null | undefined)[],
): (query: string) => Item[] {
  // Spelling out every name is the costly part, and most lists are never searched.
  const entries = once(() =>
    items.map((item) => ({ item, names: namesOf(item).flatMap((name) => (name ? [spell(name)] : [])) })),
  );

  function ranked(matches: Match[], query: Spelling): Item[] {
    const found = entries().flatMap(({ item, names }) => {
      for (const [rank, match] of matches.entries()) {
        const position = names.findIndex((name) => match(name, query));
        if (position >= 0) return { item, rank, isByLaterName: Number(position > 0) };
      }
      return [];
    });
    return found.sort((a, b) => a.rank - b.rank || a.isByLaterName - b.isByLaterName).map(({ item }) => item);
  }

  return (text) => {
    const query = spell(text);
    if (!query.key) return text.trim() ? [] : [...items];
    for (const matches of [SPELLED_MATCHES, LOOSE_MATCHES, LAST_RESORT]) {
      const found = ranked(matches, query);
      if (found.length > 0) return found;
    }
    return [];
  };
}
