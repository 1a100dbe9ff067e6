import type { Day } from '@tarazu/domain/days';
import type { DateOrder } from '@tarazu/domain/imports';

import { partition, uniq } from 'es-toolkit';

import { dayInIndia, fromDayNumber } from '@tarazu/domain/days';
import { dayField, toLatinDigits } from '@tarazu/domain/input';
import { nameWords } from '@tarazu/domain/search';
import { wordsOf } from './measures';

/** What a date cell means in either order. The two agree where the spelling leaves no choice. */
export type DayReadings = Partial<Record<DateOrder, Day>>;

const MONTH_SPELLINGS = [
  'jan january जनवरी',
  'feb february फ़रवरी',
  'mar march मार्च',
  'apr april अप्रैल अप्रेल',
  'may मई',
  'jun june जून',
  'jul july जुलाई',
  'aug august अगस्त',
  'sep sept september सितंबर',
  'oct october अक्टूबर अक्तूबर',
  'nov november नवंबर',
  'dec december दिसंबर',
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
