import type { Day } from '../format';

import { fromDayNumber, MS_PER_DAY, toDayNumber } from '../format';

export type { Day };
export { fromDayNumber, MS_PER_DAY, toDayNumber };

export const INDIA_TIME_ZONE = 'Asia/Kolkata';

// India has one zone and no summer time, so a fixed offset is exact and needs no zone data on the phone.
export const INDIA_OFFSET_MS = 5.5 * 3_600_000;

function indiaTimestamp(instant: Date): string {
  return new Date(instant.getTime() + INDIA_OFFSET_MS).toISOString();
}

/** The day it is in India at that instant, whatever zone this device is in. */
export function dayInIndia(instant: Date): Day {
  return indiaTimestamp(instant).slice(0, 10);
}

/** The time on India's clocks at that instant, as `HH:mm`. */
export function timeInIndia(instant: Date): string {
  return indiaTimestamp(instant).slice(11, 16);
}

export function startOfDay(day: Day): Date {
  return new Date(toDayNumber(day) * MS_PER_DAY - INDIA_OFFSET_MS);
}

export function addDays(day: Day, count: number): Day {
  return fromDayNumber(toDayNumber(day) + count);
}

/** Positive when `to` is the later day. */
export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}

export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * MS_PER_DAY);
}

/** `YYYY-MM` */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

/** Both ends count, and a missing end is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

export function monthRange(month: Month): Required<DayRange> {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** A financial year runs from April to March, and goes by the calendar year it starts in. */
export function financialYearOf(day: Day | Month): number {
  return Number(day.slice(0, 4)) - (day.slice(5, 7) < '04' ? 1 : 0);
}

export function financialYearRange(year: number): Required<DayRange> {
  return { from: `${year}-04-01`, to: `${year + 1}-03-31` };
}

export function financialYearMonths(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-04`, index));
}

/** "2026–27" */
export function formatFinancialYear(year: number): string {
  return `${year}–${String(year + 1).slice(2)}`;
}

export const NAMED_PERIODS = [
  'today',
  'last_30_days',
  'this_month',
  'last_month',
  'this_financial_year',
  'last_financial_year',
] as const;

export function periodNamed(name: (typeof NAMED_PERIODS)[number], today: Day): Required<DayRange> {
  switch (name) {
    case 'today':
      return { from: today, to: today };
    case 'last_30_days':
      return { from: addDays(today, -29), to: today };
    case 'this_month':
      return monthRange(monthOf(today));
    case 'last_month':
      return monthRange(addMonths(monthOf(today), -1));
    case 'this_financial_year':
      return financialYearRange(financialYearOf(today));
    case 'last_financial_year':
      return financialYearRange(financialYearOf(today) - 1);
  }
}
