import type { Day } from '../days';

import * as z from 'zod';

import { financialYearOf, financialYearRange, monthRange } from '../books';
import { addDays, addMonths, monthOf } from '../days';
import { dayField } from '../input';
import { rule } from '../messages';

export const periodSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { ...rule('report_period_reversed'), path: ['to'] });
export type Period = z.infer<typeof periodSchema>;

export const NAMED_PERIODS = [
  'last_30_days',
  'this_month',
  'last_month',
  'this_financial_year',
  'last_financial_year',
] as const;
export type NamedPeriod = (typeof NAMED_PERIODS)[number];

export function periodNamed(name: NamedPeriod, today: Day): Period {
  switch (name) {
    case 'last_30_days':
      return { from: addDays(today, -29), to: today };
    case 'this_month':
      return { ...monthRange(monthOf(today)), to: today };
    case 'last_month':
      return monthRange(addMonths(monthOf(today), -1));
    case 'this_financial_year':
      return { ...financialYearRange(financialYearOf(today)), to: today };
    case 'last_financial_year':
      return financialYearRange(financialYearOf(today) - 1);
  }
}
