import { compact, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { nameKey, nameWords } from '@tarazu/domain/search';
import { RENAMED_TOWNS } from '../data/renamedTowns';

const LETTER = '[a-z\u00c0-\u024f\u0900-\u097f]';

function anyOf(...phrases: string[]): RegExp {
  return new RegExp(`(?<!${LETTER})(?:${phrases.join('|')})(?!${LETTER})`, 'gi');
}

/** These say who runs a market, or where it lies, and not which one it is. */
const OFFICIAL_WORDS = anyOf(
  '(?:the )?agri(?:culture|cultural|l?\\.?) (?:produce )?market(?:ing)? comm?itt?ee',
  '(?:regulated )?market (?:administrative )?comm?itt?ee',
  'kr[iu]shi (?:upaj|utpadan) mandi(?: samiti)?',
  '(?:kr[iu]shi utpanna? )?(?:ba[zj]ar|mandi) samiti',
  '(?:main|principal) (?:market )?yard',
  'a\\.?p\\.?m\\.?c\\.?(?:/mac)?|amc|mac|rmc|pmy|smy',
  'कृषि (?:उपज|उत्पादन) (?:मंडी|मण्डी)(?: समिति)?',
  '(?:कृष[िी] उत्पन्न )?(?:बाजार|मंडी|मण्डी) समित[िी]',
  'एपीएमसी',
  '(?<=[,(] ?)(?:distt?|tal)[. ][^,()]+',
  '(?<=[,(] ?)[^,()]+ district',
);

const yardNamed = (words: string): RegExp =>
  anyOf(`(?:new )?(?:${words})(?:[., ]*(?:sub yard|market|mandi|yard|मंडी))*`);

/** One town can have a yard of each kind, each with its own prices. */
const YARD_KINDS = Object.entries({
  'F&V': yardNamed('f?f ?(?:&|and)? ?v|(?:frui(?:ts?)? (?:&|and) )?veg(?:etables?)?|s[au]b[jz]i|(?:फल[- ])?सब्ज़?ी'),
  Grain: yardNamed('grain|galla|anaj|अनाज'),
  'Uzhavar Sandhai': yardNamed('uzhavar san[dt]hai'),
  'Rythu Bazar': yardNamed('rythu bazaa?r|rbz'),
  VFPCK: yardNamed('vfpck'),
});

const MARKET_WORDS = new Set(nameWords('APMC AMC PMY SMY market mandi krishi upaj samiti मंडी कृषि उपज समिति'));
const FINAL_MARKET = /(?:^|(?<!fruit|flower|fish|egg|potato|kr[iu]shi|kisan) )market(?: yard)?$/i;
const LOOSE_ENDS = /^[\s,./-]+|[\s,./-]+$/g;

const renamedTowns = new Map(Object.entries(RENAMED_TOWNS));

/** Ways in which clerks write one sound. */
const SPELLING_FOLDS: [RegExp, string][] = [
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/ou/g, 'au'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/(?<=[bcdgjkst])h+/g, ''],
  // Not "ii", which numbers a town's second yard.
  [/([a-hj-z])\1+/g, '$1'],
];

/** Gives capitals to a name that is written all in one case. */
export function tidyCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

/** A portal's name for a mandi, as people say it: "APMC DEESA(Deesa Veg Yard)" becomes "Deesa (F&V)". */
export function tidyMandiName(written: string): string {
  let rest = written.normalize('NFC').replace(/\s+/g, ' ').replace(OFFICIAL_WORDS, '');
  const yards = [];
  for (const [kind, words] of YARD_KINDS) {
    const without = rest.replace(words, '');
    if (without !== rest) yards.push(kind);
    rest = without;
  }
  const parts = rest
    .split(/[()]/)
    .map((part) => part.replace(LOOSE_ENDS, '').replace(FINAL_MARKET, '').replace(/ +/g, ' ').replace(/ ?, ?/g, ', '));
  const [town, ...details] = uniqBy(compact(parts), nameKey).map(tidyCase);
  return town ? [town, ...[...details, ...yards].map((detail) => `(${detail})`)].join(' ') : tidyCase(written.trim());
}

/** A name's words, less those that any market has. */
export function placeWords(name: string): string[] {
  const words = nameWords(name);
  const own = words.filter((word) => !MARKET_WORDS.has(word));
  return own.length > 0 ? own : words;
}

/** Equal for a town's former and present name. */
export function wordsKey(name: string): string {
  return placeWords(name)
    .map((word) => renamedTowns.get(word) ?? word)
    .join('');
}

// Every file and every reading of the catalogue asks for the same few thousand.
const keys = new LRUCache<string, string>({ max: 20_000, memoMethod: (name) => wordsKey(tidyMandiName(name)) });

/** Equal for the ways one mandi is written: "Hubli", "Market Committee Hubballi" and "HUBBALLI A.P.M.C.". */
export function mandiKey(name: string): string {
  return keys.memo(name);
}

/** Equal for keys that are spelled differently and said alike, such as those of Thirupur and Tiruppur. */
export function foldSpelling(key: string): string {
  return SPELLING_FOLDS.reduce((text, [pattern, letters]) => text.replace(pattern, letters), key);
}

/** The name with its town's former and present names in turn: Hubli for Hubballi, and Hubballi for Hubli. */
export function withTownRenamed(name: string): string[] {
  const [town = '', ...rest] = nameWords(name);
  const present = renamedTowns.get(town) ?? town;
  const former = [...renamedTowns].flatMap(([old, renamed]) => (renamed === present ? old : []));
  return [present, ...former].filter((other) => other !== town).map((other) => [other, ...rest].join(' '));
}
