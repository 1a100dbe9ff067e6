import { tidyCell } from '@tarazu/domain/delimited';
import { readTypedNumber } from '@tarazu/domain/input';
import { findPriceUnitText, readMeasure } from '../cells/measures';
import { wholeWords } from './words';

const LABELS = {
  min: wholeWords('minimum|min|lowest|low|न्यूनतम|न्यून|निम्नतम|नीचे|नीचा|कम से कम|कमीत कमी|किमान'),
  max: wholeWords('maximum|max|highest|high|अधिकतम|उच्चतम|ऊपर|ऊंचा|ऊँचा|जास्तीत जास्त|कमाल'),
  // Mandi reporters call the modal their "average".
  modal: wholeWords('modal|model|average|avg|मॉडल|मोडल|माडल|औसत|प्रचलित|सर्वसाधारण|सरासरी'),
  arrivals: wholeWords('arrivals?|aa?[vw]ak|आवक'),
};
type Label = keyof typeof LABELS;
const LABEL_NAMES = Object.keys(LABELS) as Label[];

/** What a message says of one commodity, still as written. */
export interface Quote extends Partial<Record<Label | 'unit', string>> {
  name: string;
  /** Figures that no word explains. */
  bare: string[];
}

const FIGURE = /(\d+(?:,\d{2,3}(?!\d))*(?:\.\d+)?)/;
const MOVEMENT = '(?:तेज़?ी?|मंदी|मंदा|मन्दी|गिरावट|\\btej[i]?\\b|\\bup\\b|\\bdown\\b)';
/** "(+50)", "तेजी 50" and "50 मंदी" are changes since the last day, not prices. */
const CHANGE = new RegExp(`\\( ?[+-] ?\\d+ ?\\)|\\+ ?\\d+|${MOVEMENT} ?\\d{1,3}$|\\b\\d{1,3} ?${MOVEMENT}`, 'giu');
const LIST_NUMBER = /^\d{1,2}[.)] ?(?=\p{L})/u;
const FILLER = wholeWords('rs|inr|rupees|rates?|prices?|bhaa?v|to|se|रु|रू|रुपये|रुपए|भाव|दर|से|तक|ते|में');
const EDGES = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N})]+$/gu;
const PER = /(?:\/|\bper\b|प्रति) ?(\d* ?\p{L}[\p{L}\p{M}]*)[ .)]*$/iu;

const plainWords = (text: string): string => tidyCell(text.replace(FILLER, ' ')).replace(EDGES, '');

function findLabel(text: string): { label: Label; at: number } | undefined {
  return LABEL_NAMES.map((label) => ({ label, at: text.search(LABELS[label]) })).find(({ at }) => at >= 0);
}

/** Reads "गेहूं: न्यूनतम ₹2,450, अधिकतम ₹2,900, औसत ₹2,650" and "Wheat 2450-2900 modal 2650, arrivals 900 qtl". */
export function readQuote(line: string): Quote {
  const whole = line.replace(LIST_NUMBER, '').replace(CHANGE, ' ');
  const per = /\d/.test(whole) ? PER.exec(whole) : null;
  const parts = whole.slice(0, per?.index).split(FIGURE);
  const beforeLabel = (text = ''): string => text.slice(0, findLabel(text)?.at);
  const quote: Quote = { name: plainWords(beforeLabel(parts[0])), bare: [], ...(per && { unit: per[1] }) };

  for (let index = 1; index < parts.length; index += 2) {
    const [before = '', figure = '', after] = parts.slice(index - 1, index + 2);
    const label = findLabel(before)?.label;
    const unit = plainWords(beforeLabel(after));
    if (label === 'arrivals') {
      // Bags have no weight, and a bare count may well be bags.
      quote.arrivals = readMeasure(unit) ? `${figure} ${unit}` : '';
      continue;
    }
    if (label && !quote[label]) quote[label] = figure;
    else quote.bare.push(figure);
    const stated = readMeasure(unit) ? unit : findPriceUnitText(beforeLabel(after));
    if (stated) quote.unit = stated;
  }
  return quote;
}

export function hasPrice({ min, modal, max, bare }: Quote): boolean {
  return !!(min ?? modal ?? max ?? bare[0]);
}

function valueOf(figure: string): number {
  const reading = readTypedNumber(figure);
  return 'value' in reading ? reading.value : NaN;
}

const isRising = (figures: string[]): boolean =>
  figures.every((figure, index) => valueOf(figure) >= valueOf(figures[index - 1] ?? figure));

/**
 * Min, modal and max. One bare figure is the modal, two are a range, and of three the modal is second or last. A range
 * is given no modal, and figures that fit no pattern are left together, so that the row is rejected and shows them.
 */
export function figuresOf({ min = '', modal = '', max = '', bare }: Quote): string[] {
  const [first = '', second = '', third = ''] = bare;
  const hasRange = !!(min || max);
  if (bare.length === 0) return [min, modal, max];
  if (bare.length === 1 && !modal) return [min, first, max];
  if (bare.length === 2 && !hasRange) return [first, modal, second];
  if (bare.length === 3 && !hasRange && !modal) return isRising(bare) ? bare : [first, third, second];
  return [min, [...bare, modal].filter(Boolean).join(' · '), max];
}
