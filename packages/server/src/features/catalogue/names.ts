import type { Mandi } from '@tarazu/domain/catalogue';
import type { MessageCode } from '@tarazu/domain/messages';
import type { HindiName } from './hindi/writeInHindi';
import type { KeyOf, Names } from './nameIndex';

import { compact, differenceBy, uniqBy } from 'es-toolkit';

import { allNames } from '@tarazu/domain/catalogue';
import { Refusal } from '@tarazu/domain/messages';
import { typedOr } from './hindi/writeInHindi';

type Entry = Names & Pick<Mandi, 'needsHindiName'>;

/** Leaves out the other names that would match nothing new. */
export function withOtherNames<Named extends Omit<Names, 'otherNames'>>(
  named: Named,
  otherNames: string[],
  keyOf: KeyOf,
): Named & Names {
  return { ...named, otherNames: differenceBy(uniqBy(otherNames, keyOf), [named.name, named.nameHi ?? ''], keyOf) };
}

/** An entry after a change. Its former names join the others, so that files which still use them go on matching. */
export function renamed<Named extends Entry>(
  before: Named,
  change: Partial<Omit<Named, 'nameHi'>> & { nameHi?: string | null },
  inHindi: (named: Omit<Named, 'nameHi'>) => HindiName,
  keyOf: KeyOf,
): Named {
  const after = { ...before, ...change };
  const formerHindi = givenNames(before).nameHi;
  const hindi = typedOr(change.nameHi === undefined ? formerHindi : change.nameHi, inHindi(after));
  return withOtherNames({ ...after, ...hindi }, compact([...after.otherNames, before.name, formerHindi]), keyOf);
}

/** A guess claims no name. */
function givenNames(entry: Entry): Names {
  return entry.needsHindiName ? { ...entry, nameHi: null } : entry;
}

/** An import matches by any name, so no name may belong to two entries. */
export function refuseTakenNames(entry: Entry, others: Entry[], keyOf: KeyOf, code: MessageCode): void {
  const names = givenNames(entry);
  const owners = new Map(
    others.flatMap((other) => allNames(givenNames(other)).map((name) => [keyOf(name), other.name])),
  );
  for (const field of ['name', 'nameHi', 'otherNames'] as const) {
    for (const name of [names[field] ?? []].flat()) {
      const owner = owners.get(keyOf(name));
      if (owner) throw new Refusal('conflict', code, { field, params: { name, owner } });
    }
  }
}
