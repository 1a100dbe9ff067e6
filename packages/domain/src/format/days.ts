import type { Language } from './language';

import { inEveryLanguage, LOCALES } from './language';

/** A calendar day in India, as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string;

export const MS_PER_DAY = 86_400_000;

const MONTH_NAMES = inEveryLanguage((language) => LOCALES[language].months);

/** Days since 1 January 1970, for arithmetic and chart axes. */
export function toDayNumber(day: Day): number {
  'worklet';
  return Date.parse(day) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): Day {
  'worklet';
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** "Jul". Takes a day or a `YYYY-MM` month. */
export function formatMonth(day: Day, language: Language): string {
  'worklet';
  return MONTH_NAMES[language][Number(day.slice(5, 7)) - 1] ?? '';
}

/** "Jul 2026". Takes a day or a `YYYY-MM` month. */
export function formatMonthYear(day: Day, language: Language): string {
  'worklet';
  return `${formatMonth(day, language)} ${day.slice(0, 4)}`;
}

/** "24 Jul" */
export function formatDayMonth(day: Day, language: Language): string {
  'worklet';
  return `${Number(day.slice(8, 10))} ${formatMonth(day, language)}`;
}

/** "24 Jul 2026" */
export function formatDay(day: Day, language: Language): string {
  'worklet';
  return `${formatDayMonth(day, language)} ${day.slice(0, 4)}`;
}
