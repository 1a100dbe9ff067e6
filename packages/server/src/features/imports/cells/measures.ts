import type { Measure } from '@tarazu/domain/imports';
import type { Unit } from '@tarazu/domain/units';

import { toLatinDigits } from '@tarazu/domain/input';
import { nameWords } from '@tarazu/domain/search';
import { KG_PER_UNIT, UNITS } from '@tarazu/domain/units';

const UNIT_SPELLINGS: Record<Unit, string> = {
  quintal: 'quintal quintals qtl qtls qntl qui q क्विंटल कुंतल क्वि',
  kg: 'kg kgs kilo kilogram kilograms किलो किलोग्राम किग्रा',
  tonne: 'tonne tonnes ton tons mt t टन',
  litre: 'litre litres liter ltr l लीटर',
};

const unitsByWord = new Map(UNITS.flatMap((unit) => nameWords(UNIT_SPELLINGS[unit]).map((word) => [word, unit])));
const WORDS_AROUND_UNITS = new Set(nameWords('rs inr rupees in per metric रु रुपये रुपए प्रति में मीट्रिक'));

/** Not a year, which may stand before a unit by chance. */
const AMOUNT = /^(?!20\d\d$)\d+$/;

const UNIT_AFTER_PER =
  /(?:(?:\b(?:rs|inr|rupees)|₹|रु\S{0,4}?)\.?\s*\/|(?<!\bas )\bper\b|प्रति)\s*(\d*\s*[\p{L}\p{M}]+)/iu;
const KILOS_AFTER_PRICE =
  /(?:\bprice|\brate|भाव|मूल्य)(?:(?!arrival|आवक)\D){0,20}?(\d*\s*(?:(?<![a-z])(?:kg|kilo)|किलो|किग्रा)\S*)/iu;

/** What prices are for where a file does not say, as on every portal. */
export const QUINTAL: Measure = KG_PER_UNIT.quintal;

export function measureOf(unit: Unit): Measure {
  return unit === 'litre' ? unit : KG_PER_UNIT[unit];
}

/** Digits apart from letters, so that "20kg" is two words. */
export function wordsOf(text: string): string[] {
  return nameWords(toLatinDigits(text).replace(/\d+/g, ' $& '));
}

export function isUnitWord(word: string): boolean {
  return unitsByWord.has(word) || WORDS_AROUND_UNITS.has(word) || /^\d+$/.test(word);
}

/** The measure named in "Min Price (Rs./Quintal)", "Metric Tonnes" or "per 20 kg", as Gujarat quotes. */
export function findMeasure(text: string): Measure | undefined {
  const words = wordsOf(text);
  for (const [index, word] of words.entries()) {
    const unit = unitsByWord.get(word);
    if (!unit) continue;
    const before = words[index - 1] ?? '';
    if (!AMOUNT.test(before) || before === '1') return measureOf(unit);
    return unit === 'kg' && Number(before) > 0 ? Number(before) : undefined;
  }
  return undefined;
}

/** What a title or a note says that prices are for, as in "Rs. per bag" or "Mandi rates (20 kg)". */
export function findPriceUnitText(note: string): string | undefined {
  return (UNIT_AFTER_PER.exec(note) ?? KILOS_AFTER_PRICE.exec(note))?.[1];
}

/** As `findMeasure`, for text that must say nothing else. */
export function readMeasure(text: string): Measure | undefined {
  return wordsOf(text).every(isUnitWord) ? findMeasure(text) : undefined;
}
