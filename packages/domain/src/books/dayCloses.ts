import type { Day } from '#days';
import type { Paise } from '#money';
import type { BookReader, Kind } from './engine/kind';
import type { Stored } from './engine/records';

import * as z from 'zod';

import { dayField, MAX_AMOUNT_RUPEES, moneyBetween, noteField, paiseFrom, rupeesSchema } from '#input';
import { Refusal } from '#messages';
import { subtractPaise } from '#money';
import { doubleEntry } from './engine/postings';
import { compareByDate, derivedId } from './engine/records';
import { CASH } from './moneyAccounts';

/** Every close is linked to it. There are too many of them to keep in memory, and few enough to read at once. */
const ALL_CLOSES = derivedId('dayCloses');

export const dayCloseFieldsSchema = z.object({
  date: dayField,
  counted: moneyBetween(0, MAX_AMOUNT_RUPEES),
  note: noteField.nullish(),
});
export type DayCloseFields = z.infer<typeof dayCloseFieldsSchema>;

const dayCloseContentSchema = dayCloseFieldsSchema.extend({
  /** What the books said that the cash box held. */
  expected: paiseFrom(rupeesSchema),
});
export type DayCloseContent = z.infer<typeof dayCloseContentSchema>;
export type DayClose = Stored<DayCloseContent>;

export function dayCloseId(day: Day): string {
  return derivedId('dayClose', day);
}

/** Negative for a shortage. */
export function excessOf({ counted, expected }: Pick<DayClose, 'counted' | 'expected'>): Paise {
  return subtractPaise(counted, expected);
}

/** Oldest first, without those that were reopened. */
export async function closedDays(book: BookReader): Promise<DayClose[]> {
  return (await book.linked(dayCloseKind, ALL_CLOSES)).filter(({ voided }) => !voided).sort(compareByDate);
}

/** The cash at the end of a day, before that day's own shortage or excess. */
export async function expectedCash(book: BookReader, day: Day, close: DayClose | undefined): Promise<Paise> {
  const balance = await book.balance(CASH, day);
  return close && !close.voided ? subtractPaise(balance, excessOf(close)) : balance;
}

export const dayCloseKind: Kind<DayCloseFields, DayCloseContent> = {
  name: 'dayClose',
  fields: dayCloseFieldsSchema,
  content: dayCloseContentSchema,

  postings: (close) =>
    doubleEntry(CASH, 'expense:cashDifference', { amount: excessOf(close), date: close.date, type: 'day_close' }),
  links: () => [ALL_CLOSES],

  write: async (book, fields, earlier) => ({ ...fields, expected: await expectedCash(book, fields.date, earlier) }),

  async afterWrite(book, close, earlier) {
    const reopens = earlier && !earlier.voided && (close.voided || close.counted !== earlier.counted);
    if (reopens && book.author.role !== 'owner') throw new Refusal('forbidden', 'books_owner_only');
    if ((await closedDays(book)).some(({ date }) => date > close.date))
      throw new Refusal('conflict', 'later_day_closed');
  },

  check({ id, date }) {
    if (id !== dayCloseId(date)) throw new Refusal('invalid', 'books_change_unknown');
  },
};
