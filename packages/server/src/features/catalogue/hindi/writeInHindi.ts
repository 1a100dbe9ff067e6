import { once, zip } from 'es-toolkit';

import { nameIn } from '@tarazu/domain/languages';
import { nameKey } from '@tarazu/domain/search';
import { HINDI_PHRASES, HINDI_WORDS } from '../data/hindiWords';
import { knownMandis } from '../identity/knownMandis';
import { tidyCase } from '../identity/mandiNames';
import { transliterate } from './transliterate';

export interface HindiName {
  nameHi: string;
  /** Some of it was guessed from the sound. */
  needsHindiName: boolean;
}

const LISTS = ['commodities', 'districts', 'states'] as const;
const LETTER_NAMES = 'ए बी सी डी ई एफ़ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई ज़ेड'.split(' ');
const INITIALS = /^(?:[A-Z]{1,3}|[^aeiouyAEIOUY]+)$/;
const SPACED_INITIALS = /\b([A-Z])[. ]+(?=[A-Z]\b)/g;
const BETWEEN_BRACKETS = /[^()\s](?:[^()]*[^()\s])?/g;
const ACCENTS = /[\u0300-\u036f]/g;

const phrases = new Map(Object.entries(HINDI_PHRASES).map(([phrase, hindi]) => [nameKey(phrase), hindi]));

/** A known mandi's name also tells how each of its words is written. */
const words = once(() => {
  const wordsOf = (name: string): string[] => name.replace(/\(.*/, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const towns = knownMandis().flatMap(({ name, nameHi }) => zip(wordsOf(name.toLowerCase()), wordsOf(nameHi)));
  return new Map([...towns, ...Object.entries(HINDI_WORDS)]);
});

function listedName(text: string): string | undefined {
  const name = tidyCase(text);
  return LISTS.map((list) => nameIn(list, name, 'hi')).find((hindi) => hindi !== name);
}

function spellOut(word: string): string {
  return [...word.toUpperCase()].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 'A'.charCodeAt(0)]).join('');
}

/** Any name in Devanagari: as a whole if that is known, else bracket by bracket, word by word, and last by sound. */
export function writeInHindi(name: string, otherSource?: (text: string) => string | undefined): HindiName {
  let needsHindiName = false;
  const lookUp = (text: string): string | undefined =>
    phrases.get(nameKey(text)) ?? listedName(text) ?? words().get(text.toLowerCase()) ?? otherSource?.(text);

  function writeWord(word: string): string {
    const known = lookUp(word) ?? (INITIALS.test(word) ? spellOut(word) : undefined);
    needsHindiName ||= !known;
    return known ?? transliterate(word);
  }

  const writePart = (part: string): string =>
    lookUp(part) ?? part.replace(SPACED_INITIALS, '$1').replace(/[a-z]+/gi, writeWord);
  const plain = name
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/(?<=\S)\(/g, ' (');
  const nameHi = lookUp(plain) ?? plain.replace(BETWEEN_BRACKETS, writePart);
  return { nameHi, needsHindiName };
}

/** What staff typed, if anything. */
export function typedOr(typed: string | null | undefined, otherwise: HindiName): HindiName {
  return typed ? { nameHi: typed, needsHindiName: false } : otherwise;
}
