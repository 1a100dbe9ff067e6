import { once, zip } from 'es-toolkit';

import { nameIn } from '@tarazu/domain/languages';
import { nameKey } from '@tarazu/domain/search';
import { HINDI_PHRASES, HINDI_WORDS } from '../data/hindiWords';
import { knownMandis } from '../identity/knownMandis';
import { tidyCase } from '../identity/mandiNames';
import { transliterate } from './transliterate';

const LETTER_NAMES = 'ए बी सी डी ई एफ़ जी एच आई जे के एल एम एन ओ पी क्यू आर एस टी यू वी डब्ल्यू एक्स वाई ज़ेड'.split(' ');
const INITIALS = /^(?:[A-Z]{1,3}|[^aeiouyAEIOUY]+)$/;
const BETWEEN_BRACKETS = /[^()\s](?:[^()]*[^()\s])?/g;
const ACCENTS = /[\u0300-\u036f]/g;

const phrases = new Map(Object.entries(HINDI_PHRASES).map(([phrase, hindi]) => [nameKey(phrase), hindi]));

/** A known mandi's name also tells how each of its words is written. */
const words = once(() => {
  const wordsOf = (name: string): string[] => name.replace(/\(.*/, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const towns = knownMandis().flatMap(({ name, nameHi }) => zip(wordsOf(name.toLowerCase()), wordsOf(nameHi)));
  return new Map([...towns, ...Object.entries(HINDI_WORDS)]);
});

function placeInHindi(text: string): string | undefined {
  const name = tidyCase(text);
  return [nameIn('districts', name, 'hi'), nameIn('states', name, 'hi')].find((hindi) => hindi !== name);
}

function bySound(word: string): string {
  if (!INITIALS.test(word)) return transliterate(word);
  return [...word.toUpperCase()].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 'A'.charCodeAt(0)]).join('');
}

/** Any name in Devanagari: as a whole if that is known, else bracket by bracket, word by word, and last by sound. */
export function writeInHindi(name: string, otherSource?: (text: string) => string | undefined): string {
  const lookUp = (text: string): string | undefined =>
    phrases.get(nameKey(text)) ?? words().get(text.toLowerCase()) ?? otherSource?.(text) ?? placeInHindi(text);
  const byWords = (text: string): string =>
    text
      .replace(/\b([A-Z])[. ]+(?=[A-Z]\b)/g, '$1')
      .replace(/[a-z]+/gi, (word) => (word.length === 1 && word !== 'I' ? undefined : lookUp(word)) ?? bySound(word));
  const plain = name
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/(?<=\S)\(/g, ' (');
  return lookUp(plain) ?? plain.replace(BETWEEN_BRACKETS, (part) => lookUp(part) ?? byWords(part));
}
