import type { State } from '@tarazu/domain/places';

import { memoize } from 'es-toolkit';

import { districtsOf } from '@tarazu/domain/districts';
import { nameIn, namesInEveryLanguage } from '@tarazu/domain/languages';
import { STATES } from '@tarazu/domain/places';
import { nameKey, nameWords } from '@tarazu/domain/search';
import { DISTRICT_SPELLINGS, RENAMED_TOWNS, STATE_SPELLINGS } from './data/placeSpellings';

export interface MandiAddress {
  name: string;
  state: string;
  district: string;
}

const DISTRICT_WORDS = new Set(nameWords('district dist distt ज़िला'));
/** These say that a place is a market, not which one. "F&V" and "Grain" do name separate yards, so they count. */
const MARKET_WORDS = new Set(nameWords('APMC AMC PMY SMY market mandi krishi upaj samiti मंडी कृषि उपज समिति'));
const YARD_KINDS = [
  ['', ''],
  ['F&V', ' (फल-सब्ज़ी)'],
  ['Grain', ' (अनाज)'],
];
const DOTTED_APMC = /\ba\.p\.m\.c\b/gi;

const renamedTowns = new Map(Object.entries(RENAMED_TOWNS));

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

export function recogniseState(written: string): State | undefined {
  return states.get(nameKey(written));
}

/** Also reads two names given together, as in "Vadodara(Baroda)", unless they are of two districts. */
export function recogniseDistrict(state: State, written: string): string | undefined {
  const find = (name: string): string | undefined =>
    districtsIn(state).get(
      nameWords(name)
        .filter((word) => !DISTRICT_WORDS.has(word))
        .join(''),
    );
  const whole = find(written);
  if (whole) return whole;
  const named = new Set(written.split(/[()/]/).flatMap((part) => find(part) ?? []));
  return named.size === 1 ? [...named][0] : undefined;
}

/** The words that say which market it is. */
export function placeWords(name: string): string[] {
  const words = nameWords(name.replace(DOTTED_APMC, '')).filter((word) => !MARKET_WORDS.has(word));
  return words.length > 0 ? words : nameWords(name);
}

/** Equal for the ways one mandi is written: "Hubli", "APMC Hubballi" and "HUBBALLI A.P.M.C.". */
export function mandiKey(name: string): string {
  return placeWords(name)
    .map((word) => renamedTowns.get(word) ?? word)
    .join('');
}

export function addressKey({ name, state, district }: MandiAddress): string {
  return [state, nameKey(district), mandiKey(name)].join('/');
}

/** A mandi named after its district, perhaps with the kind of yard, has the district's Hindi name. */
export function knownHindiName({ name, district }: MandiAddress): string | null {
  const hindiName = nameIn('districts', district, 'hi');
  const yard = YARD_KINDS.find(([english]) => mandiKey(name) === mandiKey(`${district} ${english}`));
  return yard && hindiName !== district ? hindiName + yard[1] : null;
}

/** A portal's name for a mandi, as people would write it: "INDORE(F&V) APMC" becomes "Indore (F&V)". */
export function tidyMandiName(written: string): string {
  const name = written
    .replace(/^APMC\s+|\s+APMC$/gi, '')
    .replace(/\s*\(\s*/g, ' (')
    .replace(/\s+\)/g, ')');
  return tidyCase(nameKey(name) ? name.trim() : written);
}

/** Gives capitals to a name that is written all in one case. */
export function tidyCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}
