import * as z from 'zod';

import { LANGUAGES } from '#format';
import { dayField } from '#input';
import { priceSelectionSchema } from '#prices';
import { MAX_SHARED_RATES } from './limits';

export const pagesSwitchSchema = z.object({ isOpen: z.boolean() });
export type PagesSwitch = z.infer<typeof pagesSwitchSchema>;

export const tradeLinkSchema = z.object({
  url: z.string().nullable().describe('Null until the trade is shared.'),
  canShare: z.boolean().describe('Whether a link would open now: the trade is live and the public pages are open.'),
});
export type TradeLink = z.infer<typeof tradeLinkSchema>;

/** It names a rate, and the server supplies the figures. With no mandi, it is all India's 7-day level. */
const sharedRateSchema = priceSelectionSchema.extend({
  date: dayField.optional().describe("Picks one day of a mandi's variety. Leave out for the latest."),
});

export const rateCardInputSchema = z.object({
  language: z.enum(LANGUAGES),
  rates: z.array(sharedRateSchema).min(1).max(MAX_SHARED_RATES),
});
export type RateCardInput = z.infer<typeof rateCardInputSchema>;

export const rateCardSchema = z.object({ picture: z.string().describe('A PNG, in base64.'), url: z.string() });
export type RateCard = z.infer<typeof rateCardSchema>;
