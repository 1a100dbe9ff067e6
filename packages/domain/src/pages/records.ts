import * as z from 'zod';

import { LANGUAGES } from '#format';
import { dayField, idField, rupeesSchema, textField } from '#input';
import { MAX_SHARED_RATES } from './limits';

/** A variety is longer in Hindi than as it was entered. */
const MAX_VARIETY_NAME_LENGTH = 200;

export const pagesSwitchSchema = z.object({ isOpen: z.boolean() });
export type PagesSwitch = z.infer<typeof pagesSwitchSchema>;

export const tradeLinkSchema = z.object({
  url: z.string().nullable().describe('Null until the trade is shared.'),
  canShare: z.boolean().describe('Whether a link would open now: the trade is live and the public pages are open.'),
});
export type TradeLink = z.infer<typeof tradeLinkSchema>;

const sharedRateSchema = z.object({
  commodityId: idField,
  mandiId: idField.optional().describe("Leave out for all India's 7-day level."),
  variety: textField(MAX_VARIETY_NAME_LENGTH).nullable(),
  date: dayField,
  price: rupeesSchema,
  change: rupeesSchema.nullable(),
});

export const rateCardInputSchema = z.object({
  language: z.enum(LANGUAGES),
  rates: z.array(sharedRateSchema).min(1).max(MAX_SHARED_RATES),
});
export type RateCardInput = z.infer<typeof rateCardInputSchema>;

export const rateCardSchema = z.object({ picture: z.string().describe('A PNG, in base64.'), url: z.string() });
export type RateCard = z.infer<typeof rateCardSchema>;
