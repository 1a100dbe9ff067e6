import type { Paise } from '../money';

import * as z from 'zod';

import { FORECAST_DIRECTIONS } from '../content';
import { rupeesSchema } from '../input';

export const OUTLOOK_HORIZONS = [7, 30] as const;

/** A series needs this many reports before the one that an outlook starts from. */
export const OUTLOOK_MIN_REPORTS = 60;

/** Totals, so that scores add up. */
export interface OutlookScore {
  forecasts: number;
  inRange: number;
  miss: Paise;
  lastPriceMiss: Paise;
}

/** `lastPriceMiss` is what "the price stays the same" missed by on the same days. */
export const outlookRecordSchema = z.object({
  forecasts: z.number(),
  inRange: z.number(),
  averageMiss: rupeesSchema,
  lastPriceMiss: rupeesSchema,
});
export type OutlookRecord = z.infer<typeof outlookRecordSchema>;

export const outlookSchema = z.object({
  horizonDays: z.number(),
  /** Null for the all-India level, and for a series that has no variety. */
  variety: z.string().nullable(),
  baseDate: z.iso.date(),
  basePrice: rupeesSchema,
  targetDate: z.iso.date(),
  low: rupeesSchema,
  middle: rupeesSchema,
  high: rupeesSchema,
  /** `flat` also where no direction has earned a mention. */
  direction: z.enum(FORECAST_DIRECTIONS),
  /** False where the model has not beaten the last price on this commodity's past, so the middle is the last price. */
  modelled: z.boolean(),
  /** How the method did on past prices that neither its middle nor its range had seen. Null with too short a past. */
  trial: outlookRecordSchema.nullable(),
  /** How the outlooks that users really saw have done, at all of the commodity's mandis or for its level. Null until the first is scored. */
  record: outlookRecordSchema.nullable(),
});
export type Outlook = z.infer<typeof outlookSchema>;
