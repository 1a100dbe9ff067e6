import type { State } from '@tarazu/domain/places';

import { memoize } from 'es-toolkit';

import { DISTRICT_SPELLINGS, districtsOf } from '@tarazu/domain/districts';
import { namesInEveryLanguage } from '@tarazu/domain/languages';
import { isState, STATE_SPELLINGS, STATES } from '@tarazu/domain/places';
import { nameKey, nameWords } from '@tarazu/domain/search';
import { foldSpelling, mandiKey } from './identity/mandiNames';

export interface MandiAddress {
  name: string;
  state: string;
  district: string;
}

const DISTRICT_WORDS = new Set(nameWords('district dist distt ज़िला'));

function bySpelling<Name extends string>(
  list: 'states' | 'districts',
  names: readonly Name[],
  others: Partial<Record<Name, string[]>> = {},
): Map<string, Name> {
  const spellingsOf = (name: Name): string[] => [...namesInEveryLanguage(list, name), ...(others[name] ?? [])];
  return new Map(names.flatMap((name) => spellingsOf(name).map((spelling) => [nameKey(spelling), name])));
}

const states = bySpelling('states', STATES, STATE_SPELLINGS);
const districtsIn = memoize((state: State) => bySpelling('districts', districtsOf(state), DISTRICT_SPELLINGS[state]));

const foldedDistrictsIn = memoize(
  (state: State) => new Map([...districtsIn(state)].map(([key, district]) => [foldSpelling(key), district])),
);

export function recogniseState(written: string): State | undefined {
  return isState(written) ? written : states.get(nameKey(written));
}

/** Also reads two names given together, as in "Vadodara(Baroda)", unless they are of two districts. */
export function recogniseDistrict(state: State, written: string): string | undefined {
  function find(name: string): string | undefined {
    const key = nameWords(name)
      .filter((word) => !DISTRICT_WORDS.has(word))
      .join('');
    return districtsIn(state).get(key) ?? foldedDistrictsIn(state).get(foldSpelling(key));
  }
  const whole = districtsOf(state).includes(written) ? written : find(written);
  if (whole) return whole;
  const named = new Set(written.split(/[()/]/).flatMap((part) => find(part) ?? []));
  return named.size === 1 ? [...named][0] : undefined;
}

export function addressKey({ name, state, district }: MandiAddress): string {
  return [state, nameKey(district), mandiKey(name)].join('/');
}

/** In every language, with its former names. */
export function districtNames({ state, district }: Omit<MandiAddress, 'name'>): string[] {
  return [
    ...namesInEveryLanguage('districts', district),
    ...((isState(state) && DISTRICT_SPELLINGS[state]?.[district]) || []),
  ];
}
