import type { Likeness, Spelling } from './spelling';

import { once } from 'es-toolkit';

import { isFaintlyAlike, isInside, NEAR_LIKENESSES, spell } from './spelling';

/** Best first. */
const AS_SPELLED: Likeness[] = [
  (name, typed) => name.key === typed.key,
  (name, typed) => name.key.startsWith(typed.key),
  (name, typed) => typed.words.every((start) => name.words.some((word) => word.startsWith(start))),
  isInside,
];

/** Prepares a list for searching. The best match comes first, and an item's first name outranks its others. */
export function createSearch<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => readonly (string | null | undefined)[],
): (query: string) => Item[] {
  // Spelling out every name is the costly part, and most lists are never searched.
  const entries = once(() =>
    items.map((item) => ({ item, names: namesOf(item).flatMap((name) => (name ? [spell(name)] : [])) })),
  );

  function ranked(matches: Likeness[], query: Spelling): Item[] {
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
    for (const matches of [AS_SPELLED, NEAR_LIKENESSES, [isFaintlyAlike]]) {
      const found = ranked(matches, query);
      if (found.length > 0) return found;
    }
    return [];
  };
}
