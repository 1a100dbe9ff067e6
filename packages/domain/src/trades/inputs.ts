import type { Rupees } from '../money';

import * as z from 'zod';

import { FINAL_WEIGHTS, fulfilmentTermsSchema } from '../deliveries';
import {
  dayField,
  idField,
  inRupees,
  MAX_NAME_LENGTH,
  MAX_PRICE_RUPEES,
  MAX_QUANTITY,
  noteField,
  pageQuerySchema,
  paiseFrom,
  priceField,
  quantityField,
  textField,
} from '../input';
import { rule } from '../messages';
import { districtField, stateField } from '../places';
import { UNITS } from '../units';
import { DELIVERY_TERMS, MARKET_SORTS, TRADE_SIDES } from './vocabulary';

export const MAX_STARS = 5;

const { moisturePct, foreignMatterPct, ...furtherTerms } = fulfilmentTermsSchema.shape;
const shortTextField = textField(MAX_NAME_LENGTH);

/** Only side, commodity, quantity and price are needed. In an edit, null or empty text clears a field. */
export const tradeInputSchema = z.object({
  side: z.enum(TRADE_SIDES),
  commodityId: idField,
  quantity: quantityField,
  pricePerUnit: priceField,
  unit: z.enum(UNITS).optional(),
  variety: shortTextField.nullish(),
  moisturePct,
  foreignMatterPct,
  grade: shortTextField.nullish(),
  specsNote: noteField.nullish(),
  deliveryTerms: z.enum(DELIVERY_TERMS).optional(),
  state: stateField.optional(),
  district: districtField.optional(),
  paymentTerms: shortTextField.nullish(),
  validUntil: dayField.optional(),
  onBehalfOf: shortTextField.nullish(),
  ...furtherTerms,
  finalWeight: z.enum(FINAL_WEIGHTS).optional(),
  inParts: z.boolean().optional().describe('Each acceptance splits off a deal, and the rest stays listed.'),
  minQuantity: quantityField.nullish().describe('The least that an offer on a trade in parts may be for.'),
});
export type TradeInput = z.infer<typeof tradeInputSchema>;
/** As a form holds it and a request sends it, in rupees. */
export type TradeValues = z.input<typeof tradeInputSchema>;

export const TRADE_FIELDS = tradeInputSchema.keyof().options;

export const tradeEditSchema = tradeInputSchema.partial();
export type TradeEdit = z.infer<typeof tradeEditSchema>;

const entrySchema = z.object({
  price: priceField.nullish(),
  quantity: quantityField.nullish(),
  message: noteField.nullish(),
  /** The owner has many threads and must name one. Anyone else continues their own, or starts one. */
  negotiationId: idField.nullish(),
  onBehalfOf: shortTextField.nullish(),
  /** The version of the trade that the bidder has read. An offer on terms edited since then is refused. */
  termsVersion: z.int32().optional(),
});

export const offerInputSchema = entrySchema.refine(
  ({ price, quantity, message }) => price != null || quantity != null || Boolean(message),
  {
    ...rule('offer_empty'),
    path: ['price'],
  },
);
export type OfferInput = z.infer<typeof offerInputSchema>;

// The app's forms send what they show, so in them a blank is a mistake and not a default.
export const offerFormSchema = entrySchema.extend({ price: priceField, quantity: quantityField });
export const messageFormSchema = entrySchema.extend({ message: noteField.min(1) });
export const tradeFormSchema = tradeInputSchema.refine(({ district }) => district, {
  ...rule('value_required'),
  path: ['district'],
});

export const ratingInputSchema = z.object({
  tradeId: idField,
  stars: z.number(rule('stars_invalid')).int(rule('stars_invalid')).min(1).max(MAX_STARS),
  comment: noteField.nullish(),
});
export type RatingInput = z.infer<typeof ratingInputSchema>;

export type Range<Figure> = { min?: Figure; max?: Figure };
export type RangeSchema<Figure> = z.ZodType<Range<Figure>, Range<Figure>>;

function rangeOf<Figure extends number>(figure: z.ZodType<Figure, Figure>): RangeSchema<Figure> {
  const end = figure.optional();
  return z
    .object({ min: end, max: end })
    .refine(({ min = 0, max = Infinity }) => min <= max, { ...rule('range_reversed'), path: ['max'] });
}

export const quantityRangeSchema = rangeOf(z.number().min(0).max(MAX_QUANTITY));
export const priceRangeSchema = rangeOf(inRupees(z.number().min(0).max(MAX_PRICE_RUPEES)));

const rangeEnd = z.coerce.number<number | string>().min(0);
const priceRangeEnd = paiseFrom(inRupees(rangeEnd.max(MAX_PRICE_RUPEES) as z.ZodNumber));

export const marketQuerySchema = pageQuerySchema.extend({
  side: z.enum(TRADE_SIDES).optional(),
  q: shortTextField.optional(),
  commodityId: idField.optional(),
  ownerId: idField.optional(),
  state: stateField.optional(),
  district: districtField.optional(),
  minQuantity: rangeEnd.max(MAX_QUANTITY).optional(),
  maxQuantity: rangeEnd.max(MAX_QUANTITY).optional(),
  minPrice: priceRangeEnd.optional(),
  maxPrice: priceRangeEnd.optional(),
  unit: z
    .enum(UNITS)
    .optional()
    .describe("The unit of both ranges: quintals by default, or a litre commodity's litres."),
  sort: z.enum(MARKET_SORTS).default('newest'),
});
export type MarketQuery = z.infer<typeof marketQuerySchema>;
type PriceBound = 'minPrice' | 'maxPrice';
/** As the app holds and sends them, in rupees. */
export type MarketFilters = Partial<Omit<MarketQuery, 'cursor' | PriceBound> & Record<PriceBound, Rupees>>;

export const DEAL_STAGES = ['current', 'past'] as const;
export type DealStage = (typeof DEAL_STAGES)[number];

export const myDealsQuerySchema = pageQuerySchema.extend({ stage: z.enum(DEAL_STAGES).default('current') });
export type MyDealsQuery = z.infer<typeof myDealsQuerySchema>;
