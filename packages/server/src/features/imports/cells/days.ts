import type { Day } from '@tarazu/domain/days';
import type { DateOrder } from '@tarazu/domain/imports';

import { partition, uniq } from 'es-toolkit';

import { addDays, dayInIndia, daysBetween, fromDayNumber } from '@tarazu/domain/days';
import { dayField, toLatinDigits } from '@tarazu/domain/input';
import { nameWords } from '@tarazu/domain/search';
import { wordsOf } from './measures';

/** What a date cell means in either order. The two agree where the spelling leaves no choice. */
export type DayReadings = Partial<Record<DateOrder, Day>>;

const MONTH_SPELLINGS = [
  'jan january जनवरी जानेवारी',
  'feb february फ़रवरी फेब्रुवारी',
  'mar march मार्च',
  'apr april अप्रैल अप्रेल एप्रिल',
  'may मई मे',
  'jun june जून',
  'jul july जुलाई जुलै',
  'aug august अगस्त ऑगस्ट',
  'sep sept september सितंबर सप्टेंबर',
  'oct october अक्टूबर अक्तूबर ऑक्टोबर',
  'nov november नवंबर नोव्हेंबर',
  'dec december दिसंबर डिसेंबर',
];
const months = new Map(
  MONTH_SPELLINGS.flatMap((names, index) => nameWords(names).map((name) => [name, String(index + 1)])),
);

const NEEDLESS_WORD = /^(st|nd|rd|th|of|(mon|tue|wed|thu|fri|sat|sun)[a-z]*|.+वार)$/;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /(T|,? (at )?)\d\d?:\d\d.*$/i;
const COMPACT_ISO = /^(19\d\d|20\d\d)(\d\d)(\d\d)$/;
/** A spreadsheet's count of days, from 1982 to 2064. */
const SERIAL = /^[345]\d{4}(\.\d+)?$/;
const SERIAL_OF_1970 = 25569;

function toDay(year = '', month = '', day = ''): Day | undefined {
  const century = Number(year) < 70 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return dayField.safeParse(`${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

function certain(day: Day | undefined): DayReadings {
  return day ? { 'day-first': day, 'month-first': day } : {};
}

/** An instant with a zone becomes India's day; any other time of day is dropped. */
export function withoutTime(cell: string): string {
  if (!cell.includes(':')) return cell;
  const isInstant = ZONED_INSTANT.test(cell) && !Number.isNaN(Date.parse(cell));
  return isInstant ? dayInIndia(new Date(cell)) : cell.replace(TIME_OF_DAY, '');
}

export function readDay(cell: string): DayReadings {
  const text = toLatinDigits(withoutTime(cell));
  if (SERIAL.test(text)) return certain(fromDayNumber(parseInt(text) - SERIAL_OF_1970));

  const words = wordsOf(text.replace(COMPACT_ISO, '$1-$2-$3')).filter((word) => !NEEDLESS_WORD.test(word));
  const [first = '', second = '', third] = words;
  if (words.length !== 3) return {};
  if (months.has(first)) return certain(toDay(third, months.get(first), second));
  if (first.length === 4) return certain(toDay(first, months.get(second) ?? second, third));
  if (months.has(second)) return certain(toDay(third, months.get(second), first));
  return { 'day-first': toDay(third, second, first), 'month-first': toDay(third, first, second) };
}

/** A bare number does not count: out of its column it could as well be a price. */
export function looksLikeDay(cell: string): boolean {
  return !SERIAL.test(cell) && Object.values(readDay(cell)).some(Boolean);
}

const DAYS_IN_TEXT = [
  /\d{1,4} ?[-/.] ?(\d\d?|[\p{L}\p{M}]+) ?[-/.] ?\d{1,4}/u,
  /\d\d?(st|nd|rd|th)? ?[\p{L}\p{M}]+[ ,.]*(\d{4}|\d\d)/u,
  /[a-z]+\.? \d\d?(st|nd|rd|th)?[ ,]+\d{4}/u,
].map(({ source }) => new RegExp(`(?<!\\d)${source}(?!\\d)`, 'giu'));

/** The part of a title that is a date, as it is written. */
export function findDayText(text: string): string | undefined {
  return DAYS_IN_TEXT.flatMap((pattern) => toLatinDigits(text).match(pattern) ?? []).find(looksLikeDay);
}

/** A few month-first dates among this many day-first ones are slips, and are rejected by themselves. */
const ROWS_PER_SLIP = 20;
/** In a month-first file about three dates in five prove it, so one in five is no accident. */
const OPEN_ROWS_PER_PROOF = 4;

const MIN_DAYS_IN_RUN = 3;
const MONTHS_IN_YEAR = 12;

/** 3/1, 3/2 and 3/3 prove no order, yet are likelier three days of March than the third of three months. */
function isRunIfMonthFirst(readings: DayReadings[]): boolean {
  const days = uniq(readings.flatMap((reading) => reading['month-first'] ?? []));
  return days.length >= MIN_DAYS_IN_RUN && uniq(days.map((day) => day.slice(0, 7))).length === 1;
}

const MIN_ROWS_AROUND_SLIP = 3;
const DAYS_IN_WEEK = 7;

/** Read month first, they would be one day's rows and a stray one that is not even of that week. */
function isOneDayAndStray(readings: DayReadings[]): boolean {
  const [first, second, third] = uniq(readings.flatMap((reading) => reading['month-first'] ?? []));
  return !!first && !!second && !third && Math.abs(daysBetween(first, second)) > DAYS_IN_WEEK;
}

/** India writes the day first, so that is assumed unless the file shows otherwise. Nothing where it leaves a doubt. */
export function findDateOrder(dates: { readings: DayReadings; rows: number }[]): DateOrder | undefined {
  let [dayFirst, monthFirst, open] = [0, 0, 0];
  for (const { readings, rows } of dates) {
    if (readings['day-first'] === readings['month-first']) continue;
    if (!readings['month-first']) dayFirst += rows;
    else if (!readings['day-first']) monthFirst += rows;
    else open += rows;
  }
  if (dayFirst + monthFirst === 0 && open > 0 && isRunIfMonthFirst(dates.map(({ readings }) => readings)))
    return undefined;
  if (dayFirst >= monthFirst * (open > 0 ? ROWS_PER_SLIP : 1)) return 'day-first';
  // One row may be mistyped, and must not turn all the others into another day.
  if (monthFirst === 1 && open > 1) {
    const isSlip = open >= MIN_ROWS_AROUND_SLIP && isOneDayAndStray(dates.map(({ readings }) => readings));
    return isSlip ? 'day-first' : undefined;
  }
  const isProven = monthFirst >= dayFirst * ROWS_PER_SLIP && monthFirst * OPEN_ROWS_PER_PROOF >= open;
  return isProven ? 'month-first' : undefined;
}

/** Excel set to American dates makes a date cell of 03/04/2025, as 4 March, and leaves 25/04/2025 as text. */
export function looksSwappedByExcel(dates: { written: string; readings: DayReadings }[]): boolean {
  const days = dates.filter(({ readings }) => readings['day-first']);
  const [cells, texts] = partition(days, ({ written, readings }) => written === readings['day-first']);
  return (
    cells.length > 0 &&
    texts.length > 0 &&
    cells.every(({ written }) => Number(written.slice(-2)) <= MONTHS_IN_YEAR) &&
    texts.every(({ readings }) => !readings['month-first'])
  );
}

/** Monthly figures are dated on the first of each month, or on its last day. */
export function looksMonthly(days: Day[]): boolean {
  const beginsMonth = (day: Day): boolean => day.endsWith('-01');
  return uniq(days).length > 1 && (days.every(beginsMonth) || days.every((day) => beginsMonth(addDays(day, 1))));
}
