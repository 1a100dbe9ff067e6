import * as z from 'zod';

import { daysBetween } from '../days';
import { dayField, idField, MAX_NAME_LENGTH, nameField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { stateField } from '../places';
import { MAX_CALENDARS, MAX_HOLIDAY_DAYS, WEEKDAYS } from './calendar';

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

export const calendarsQuerySchema = z.object({
  mandiIds: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(idField).max(MAX_CALENDARS))
    .optional()
    .describe("With commas between. The user's own mandi when left out."),
});
