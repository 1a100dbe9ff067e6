import type { Day } from '../days';

import { addDays, toDayNumber } from '../days';

export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_HOLIDAY_DAYS = 60;
export const MAX_CALENDARS = 50;

export interface Holiday {
  name: string;
  nameHi: string | null;
  from: Day;
  to: Day;
}

/** When a mandi is closed. */
export interface Calendar {
  mandiId: string;
  weekdays: Weekday[];
  holidays: Holiday[];
}

export function weekdayOf(day: Day): Weekday {
  return WEEKDAYS.at((toDayNumber(day) + WEEKDAYS.indexOf('thursday')) % WEEKDAYS.length) ?? 'thursday';
}

export function holidayOn({ holidays }: Calendar, day: Day): Holiday | undefined {
  return holidays.find(({ from, to }) => from <= day && day <= to);
}

export function isClosedOn(calendar: Calendar, day: Day): boolean {
  return calendar.weekdays.includes(weekdayOf(day)) || holidayOn(calendar, day) !== undefined;
}

/** The first day after this one on which the mandi is open. */
export function reopensOn(calendar: Calendar, day: Day): Day {
  let next = addDays(day, 1);
  while (isClosedOn(calendar, next)) next = addDays(next, 1);
  return next;
}
