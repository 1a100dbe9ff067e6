import { once } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

import { nameWords } from './nameKey';
import { soundKey } from './soundKey';

export interface Spelling {
  key: string;
  words: string[];
  /** Worked out when first needed, since most searches end at the first, exact, try. */
  rough(): string;
  sound(): string;
}

export type Likeness = (name: Spelling, typed: Spelling) => boolean;

const MIN_INNER_LENGTH = 4;
const MIN_SOUND_LENGTH = 3;
const LETTERS_PER_SLIP = 4;

/** What people mix up as they type: where the nasal dot goes, long and short vowels, doubled letters. */
const ROUGH_FOLDS: [RegExp, string][] = [
  [/\u0902|\u094d/g, ''],
  [/\u0940/g, '\u093f'],
  [/\u0942/g, '\u0941'],
  [/\u0948/g, '\u0947'],
  [/\u094c/g, '\u094b'],
  [/[शष]/g, 'स'],
  [/ण/g, 'न'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/w/g, 'v'],
  [/(\D)\1+/g, '$1'],
];

export function spell(name: string): Spelling {
  const words = nameWords(name);
  const key = words.join('');
  return {
    key,
    words,
    rough: once(() => ROUGH_FOLDS.reduce((text, [pattern, sign]) => text.replace(pattern, sign), key)),
    sound: once(() => soundKey(key)),
  };
}

function isSlipAway(name: string, typed: string): boolean {
  const slips = Math.floor(typed.length / LETTERS_PER_SLIP);
  return name[0] === typed[0] && Math.abs(name.length - typed.length) <= slips && distance(name, typed) <= slips;
}

export const isInside: Likeness = (name, typed) => typed.key.length >= MIN_INNER_LENGTH && name.key.includes(typed.key);

/** Closest first. Tried only when nothing is spelled as typed, since short names sound like many others. */
export const NEAR_LIKENESSES: Likeness[] = [
  (name, typed) => name.rough() === typed.rough(),
  (name, typed) => name.sound() === typed.sound() && isSlipAway(name.key, typed.key),
  (name, typed) => name.sound() === typed.sound(),
  (name, typed) => isSlipAway(name.key, typed.key),
  (name, typed) => typed.sound().length >= MIN_SOUND_LENGTH && name.sound().startsWith(typed.sound()),
];

export const isFaintlyAlike: Likeness = (name, typed) => isSlipAway(name.sound(), typed.sound());
