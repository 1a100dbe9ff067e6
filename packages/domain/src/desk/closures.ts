import type { Day } from '../days';

import * as z from 'zod';

import { addDays, daysBetween, toDayNumber } from '../days';
import { dayField, idField, MAX_NAME_LENGTH, nameField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { stateField } from '../places';

export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MAX_HOLIDAY_DAYS = 60;
export const MAX_CALENDARS = 50;

export function weekdayOf(day: Day): Weekday {
  return WEEKDAYS.at((toDayNumber(day) + WEEKDAYS.indexOf('thursday')) % WEEKDAYS.length) ?? 'thursday';
}

/** One mandi, or else all those of a state, or else all of India's. */
const placeShape = { mandiId: idField.nullish(), state: stateField.nullish() };

export const weeklyClosingSchema = z.object({
  ...placeShape,
  weekdays: z
    .array(z.enum(WEEKDAYS))
    .max(WEEKDAYS.length)
    .refine((days) => new Set(days).size < WEEKDAYS.length, rule('closed_all_week'))
    .describe("Empty for a mandi that stays open on its state's closing days."),
});
export type WeeklyClosing = z.infer<typeof weeklyClosingSchema>;

export const holidayInputSchema = z
  .object({
    ...placeShape,
    name: nameField,
    nameHi: textField(MAX_NAME_LENGTH).nullish(),
    from: dayField,
    to: dayField,
  })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_HOLIDAY_DAYS, {
    ...rule('holiday_span_invalid', { limit: MAX_HOLIDAY_DAYS }),
    path: ['to'],
  });
export type HolidayInput = z.infer<typeof holidayInputSchema>;

const holidaySchema = z.object({ name: z.string(), nameHi: z.string().nullable(), from: z.string(), to: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;

/** It has either weekdays or a holiday. */
export const closureSchema = z.object({
  id: z.string(),
  mandi: z.object({ id: z.string(), name: z.string(), nameHi: z.string().nullable() }).nullable(),
  state: z.string().nullable(),
  weekdays: z.array(z.enum(WEEKDAYS)).nullable(),
  holiday: holidaySchema.nullable(),
});
export type Closure = z.infer<typeof closureSchema>;

export const closuresQuerySchema = pageQuerySchema.extend({ state: stateField.optional() });
export type ClosuresQuery = z.infer<typeof closuresQuerySchema>;

export const calendarSchema = z.object({
  mandiId: z.string(),
  weekdays: z.array(z.enum(WEEKDAYS)),
  holidays: z.array(holidaySchema),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const calendarsQuerySchema = z.object({
  mandiIds: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(idField).max(MAX_CALENDARS))
    .describe('With commas between.'),
});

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
