import type { Day } from '@tarazu/domain/days';

import { minBy } from 'es-toolkit';

import { addDays, daysBetween } from '@tarazu/domain/days';
import { dayField, toLatinDigits } from '@tarazu/domain/input';

const DAYS_AWAY = /^[+-]\d{1,3}$/;
const DAY_FIRST = /^(\d{1,2})(?:[ ./-](\d{1,2})(?:[ ./-](\d{2}|\d{4}))?)?[ ./-]?$/;

/** Reads "5", "5/1", "5-1-27" or "+7". What is left out is taken from `near`, and a year is the one closest to it. */
export function readTypedDay(typed: string, near: Day): Day | undefined {
  const text = toLatinDigits(typed).trim();
  if (DAYS_AWAY.test(text)) return addDays(near, Number(text));

  const [nearYear, nearMonth = ''] = near.split('-');
  const [, day, month = nearMonth, year] = DAY_FIRST.exec(text) ?? [];
  if (!day) return undefined;
  const years = year ? [year.padStart(4, '20')] : [-1, 0, 1].map((step) => Number(nearYear) + step);
  const days = years.map((each) => [each, month.padStart(2, '0'), day.padStart(2, '0')].join('-'));
  return minBy(
    days.filter((each) => dayField.safeParse(each).success),
    (each) => Math.abs(daysBetween(near, each)),
  );
}
