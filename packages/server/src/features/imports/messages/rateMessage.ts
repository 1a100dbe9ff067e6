import type { TableRow } from '@tarazu/domain/delimited';
import type { ColumnRole } from '@tarazu/domain/imports';
import type { Catalogue } from '#features/catalogue';
import type { Quote } from './quotes';

import { tidyCell } from '@tarazu/domain/delimited';
import { columnName } from '@tarazu/domain/imports';
import { toLatinDigits } from '@tarazu/domain/input';
import { findDayText } from '../cells/days';
import { findPriceUnitText } from '../cells/measures';
import { figuresOf, hasPrice, readQuote } from './quotes';
import { mandiNameIn } from './titles';
import { wholeWords } from './words';

/** What the titles so far say of the quotes below them. */
interface Heading {
  date: string;
  mandi: string;
  unit: string;
}

interface Entry extends Heading {
  line: number;
  quote: Quote;
}

const COLUMNS: ColumnRole[] = ['date', 'mandi', 'commodity', 'min', 'modal', 'max', 'arrivals', 'priceUnit'];
const MAX_LINE_LENGTH = 300;

/** WhatsApp puts the time and the sender before each message when several are copied. */
const CHAT_STAMP = /^(\[[\d/.,: apm-]{8,}\]|[\d/.]{6,10}, [\d:]{4,8}( [ap]m)? -) [^:]{1,50}:/i;
const DECORATION = /[*_~`#•|=]|\p{So}|\p{Sk}|\p{Cf}|\ufe0f|\u20e3/gu;
const CONTACT = /(\+91 ?)?\b[6-9]\d{4}[ -]?\d{5}\b|\d{10}|https?:|www\./;
const TIME_OF_DAY = /\b\d\d?[:.]\d\d ?([ap]m|बजे)|\b\d\d? ?([ap]m\b|बजे)|\b\d\d?:\d\d\b/gi;
/** A notice names days and mandis that are not those of the prices. */
const NOTICE_WORD = wholeWords('closed|holiday|बंद रहे(गी|गा|ंगे)|अवकाश|छुट्टी');

const has = (text: string, pattern: RegExp): boolean => text.search(pattern) >= 0;

function cleanLine(line: string): string {
  const text = tidyCell(toLatinDigits(line.slice(0, MAX_LINE_LENGTH).normalize('NFC'))).replace(CHAT_STAMP, '');
  return tidyCell(text.replace(DECORATION, ' ').replace(TIME_OF_DAY, ' '));
}

function readEntries(message: string, catalogue: Catalogue): Entry[] {
  const heading: Heading = { date: '', mandi: '', unit: '' };
  const entries: Entry[] = [];

  for (const [index, written] of message.split(/\r\n|\r|\n/).entries()) {
    const text = cleanLine(written);
    if (has(text, CONTACT) || has(text, NOTICE_WORD)) continue;
    const date = findDayText(text);
    const unit = findPriceUnitText(text);
    const undated = text.replace(date ?? '', '');
    const title = undated.replace(unit ?? '', '');
    const isTitle = !hasPrice(readQuote(title));
    const mandi = isTitle ? mandiNameIn(title, catalogue) : undefined;
    heading.date = date ?? heading.date;
    heading.mandi = mandi ?? heading.mandi;
    if (isTitle && unit) heading.unit = unit;
    if (isTitle && (date ?? mandi ?? unit)) continue;

    const { name, bare, ...labelled } = readQuote(undated);
    const above = entries.at(-1)?.quote;
    // A commodity's figures may each have a line of their own below its name.
    const goesOn =
      above &&
      !name &&
      !(bare.length > 0 && hasPrice(above)) &&
      !Object.keys(labelled).some((key) => key !== 'unit' && key in above);
    if (goesOn) Object.assign(above, labelled, { bare: [...above.bare, ...bare] });
    else entries.push({ ...heading, line: index + 1, quote: { name, bare, ...labelled } });
  }

  // Some sign off with the mandi, the day or the unit instead of beginning with it.
  const priced = entries.filter(({ quote }) => hasPrice(quote));
  for (const key of ['date', 'mandi', 'unit'] as const) {
    if (priced.every((entry) => !entry[key])) for (const entry of priced) entry[key] = heading[key];
  }
  return priced;
}

/** A mandi's rates as people pass them on in a chat, made into a table. Empty if the text quotes no price. */
export function readRateMessage(message: string, catalogue: Catalogue): TableRow[] {
  const entries = readEntries(message, catalogue);
  const namesCommodity = ({ quote: { name } }: Entry): boolean =>
    [name, ...name.split(' ')].some((word) => catalogue.commodityNamed(word));
  if (!entries.some((entry) => entry.mandi || namesCommodity(entry))) return [];
  const usualUnit = entries.some(({ unit, quote }) => unit || quote.unit) ? 'quintal' : '';
  const rows = entries.map(({ line, date, mandi, unit, quote }) => ({
    line,
    cells: [date, mandi, quote.name, ...figuresOf(quote), quote.arrivals ?? '', quote.unit ?? (unit || usualUnit)],
  }));
  const isUsed = COLUMNS.map((role, column) => role === 'modal' || rows.some(({ cells }) => cells[column]));
  return [{ line: 0, cells: COLUMNS.map((role) => columnName(role, 'en')) }, ...rows].map(({ line, cells }) => ({
    line,
    cells: cells.filter((_, column) => isUsed[column]),
  }));
}
