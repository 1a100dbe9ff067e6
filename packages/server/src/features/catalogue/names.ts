import type { Mandi } from '@tarazu/domain/catalogue';
import type { MessageCode } from '@tarazu/domain/messages';

import { differenceBy, uniqBy } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { Refusal } from '@tarazu/domain/messages';

type Names = Pick<Mandi, 'name' | 'nameHi' | 'otherNames'>;
type KeyOf = (name: string) => string;

/** Leaves out the other names that would match nothing new. */
export function withOtherNames<Named extends Omit<Names, 'otherNames'>>(
  named: Named,
  otherNames: string[],
  keyOf: KeyOf,
): Named & Names {
  return { ...named, otherNames: differenceBy(uniqBy(otherNames, keyOf), [named.name, named.nameHi ?? ''], keyOf) };
}

/** An import matches by any name, so no name may belong to two entries. */
export function refuseTakenNames(names: Names, others: Names[], keyOf: KeyOf, code: MessageCode): void {
  const owners = new Map(others.flatMap((other) => allNames(other).map((name) => [keyOf(name), other.name])));
  for (const field of ['name', 'nameHi', 'otherNames'] as const) {
    for (const name of [names[field] ?? []].flat()) {
      const owner = owners.get(keyOf(name));
      if (owner) throw new Refusal('conflict', code, { field, params: { name, owner } });
    }
  }
}

export function indexByName<Item extends Names>(items: Item[], keyOf: KeyOf): Map<string, Item[]> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of new Set(allNames(item).map((name) => keyOf(name))))
      index.set(key, [...(index.get(key) ?? []), item]);
  }
  return index;
}
