import type { Mandi } from '@tarazu/domain/catalogue';

import { allNames } from '@tarazu/domain/catalogue';

export type Names = Pick<Mandi, 'name' | 'nameHi' | 'otherNames'>;
export type KeyOf = (name: string) => string;

export function indexByName<Item extends Names>(items: Item[], keyOf: KeyOf): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(allNames(item).map((name) => keyOf(name))))
      index.set(key, [...(index.get(key) ?? []), item]);
  }
  return index;
}
