import * as z from 'zod';

import { dayField } from '../input';
import { rule } from '../messages';

export const periodSchema = z
  .object({ from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { ...rule('report_period_reversed'), path: ['to'] });
