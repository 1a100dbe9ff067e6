/** Each Latin letter, and the Devanagari signs that people spell with it. */
const SOUNDS = {
  k: 'कख',
  g: 'गघ',
  c: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङञणनं',
  p: 'प',
  f: 'फ',
  b: 'बभ',
  m: 'म',
  r: 'रऋृ',
  l: 'लळ',
  v: 'व',
  s: 'शषस',
  i: 'इईएऐयिीेै',
  u: 'उऊओऔऑुूोौॉ',
};

const latinLetters = new Map(
  Object.entries(SOUNDS).flatMap(([letter, signs]) => [...signs].map((sign) => [sign, letter] as const)),
);

const LATIN_FOLDS: [RegExp, string][] = [
  [/गा\u0902?व/g, 'gaon'],
  [/ph/g, 'f'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  // Romanised Hindi adds and drops these two freely: Soyabean and Soybean, Bhatinda and Bathinda.
  [/[ah]/g, ''],
];

/** Roughly how a name key sounds, alike in both scripts: `dewas`, `devas` and `देवास` all give `divs`. */
export function soundKey(key: string): string {
  return LATIN_FOLDS.reduce((text, [pattern, letter]) => text.replace(pattern, letter), key)
    .replace(/[\u0900-\u097f]/g, (sign) => latinLetters.get(sign) ?? '')
    .replace(/(.)\1+/g, '$1');
}
