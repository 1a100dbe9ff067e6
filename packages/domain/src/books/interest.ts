import type { Day } from '#days';
import type { Paise } from '#money';
import type { Kind } from './engine/kind';
import type { Posting } from './engine/postings';

import Big from 'big.js';
import { groupBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { addDays, daysBetween } from '#days';
import { dayField, idField, MAX_AMOUNT_RUPEES, moneyBetween, noteField, percentField } from '#input';
import { nearestPaise, roundToPaise } from '#money';
import { doubleEntry } from './engine/postings';
import { placeParty } from './parties';

export const INTEREST_PERIODS = ['month', 'year'] as const;
const DAYS_IN = { month: 30, year: 365 };

export const interestTermsSchema = z.object({
  /** In percent. */
  rate: percentField,
  per: z.enum(INTEREST_PERIODS),
  graceDays: z.int().min(0).max(DAYS_IN.year).nullish(),
});
export type InterestTerms = z.infer<typeof interestTermsSchema>;

/** A run of days over which the same sum bore interest. */
export interface InterestSpell {
  from: Day;
  to: Day;
  principal: Paise;
}

export interface InterestWorking {
  amount: Paise;
  spells: InterestSpell[];
}

type Movement = Pick<Posting, 'date' | 'amount' | 'type'>;

/** What bears interest from each day on which that changes. Interest that was charged bears none, and is paid first. */
function principalByDay(movements: readonly Movement[], graceDays: number): [Day, Paise][] {
  const loans = movements.filter(({ amount, type }) => amount > 0 && type !== 'interest');
  const [made, matured] = [
    groupBy(movements, ({ date }) => date),
    groupBy(loans, ({ date }) => addDays(date, graceDays)),
  ];
  let [balance, unpaidInterest, inGrace] = [0, 0, 0];

  return uniq([...Object.keys(made), ...Object.keys(matured)])
    .sort()
    .map((day) => {
      for (const { amount, type } of made[day] ?? []) {
        balance += amount;
        if (amount < 0 || type === 'interest') unpaidInterest += amount;
        else inGrace += amount;
      }
      for (const { amount } of matured[day] ?? []) inGrace -= amount;
      unpaidInterest = Math.max(0, Math.min(unpaidInterest, balance));
      return [day, nearestPaise(Math.max(0, balance - unpaidInterest - inGrace))];
    });
}

/** Simple interest on a party's running balance, rounded once. `movements` are all of its postings, debits positive. */
export function interestOn(
  movements: readonly Movement[],
  { rate, per, graceDays }: InterestTerms,
  { from: since = '', to: until }: { from?: Day; to: Day },
): InterestWorking {
  const spells: InterestSpell[] = [];
  const changes = principalByDay(movements, graceDays ?? 0).filter(([day]) => day < until);
  for (const [index, [day, principal]] of changes.entries()) {
    const [from, to, last] = [day < since ? since : day, changes[index + 1]?.[0] ?? until, spells.at(-1)];
    if (principal === 0 || to <= from) continue;
    if (last?.to === from && last.principal === principal) last.to = to;
    else spells.push({ from, to, principal });
  }
  const paiseDays = spells.reduce(
    (sum, spell) => sum.plus(Big(spell.principal).times(daysBetween(spell.from, spell.to))),
    Big(0),
  );
  return { spells, amount: roundToPaise(paiseDays.times(rate).div(100 * DAYS_IN[per])) };
}

/** The terms that were last typed. Tarazu ships no rate. */
export const interestTermsKind: Kind<InterestTerms> = {
  name: 'interestTerms',
  fields: interestTermsSchema,
  content: interestTermsSchema,
  resident: true,
};

export const interestSchema = z.object({
  partyId: idField,
  /** The day up to which it settles interest. */
  date: dayField,
  from: dayField.nullish(),
  terms: interestTermsSchema,
  /** Zero where it was waived. */
  amount: moneyBetween(0, MAX_AMOUNT_RUPEES),
  note: noteField.nullish(),
});
export type InterestFields = z.infer<typeof interestSchema>;

export const interestKind: Kind<InterestFields> = {
  name: 'interest',
  fields: interestSchema,
  content: interestSchema,
  together: [['date', 'from', 'terms', 'amount']],

  postings: ({ partyId, amount, date }) =>
    doubleEntry(`party:${partyId}`, 'income:interest', { amount, date, type: 'interest' }),
  parties: ({ partyId }) => [partyId],

  write: async (book, fields) => ({ ...fields, partyId: (await placeParty(book, 'partyId', fields.partyId)).id }),
};
