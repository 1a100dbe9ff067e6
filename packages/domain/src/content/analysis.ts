import type { Paise } from '../money';

import * as z from 'zod';

import { idField, pageQuerySchema, priceField, rupeesSchema } from '../input';
import { rule } from '../messages';
import { PRICE_UNITS } from '../units';
import { FORECAST_DIRECTIONS, MAX_HORIZON_DAYS } from './forecastRules';
import { publishedShape, sendingShape, teaserSchema, writingSchema } from './writing';

export const ANALYSIS_KINDS = ['fundamental', 'forecast'] as const;
export type AnalysisKind = (typeof ANALYSIS_KINDS)[number];

const direction = z.enum(FORECAST_DIRECTIONS);
export const horizonField = z.number().int().min(1).max(MAX_HORIZON_DAYS);

/** Without a language it is taken to be in its author's. */
const analysisFields = writingSchema.partial({ language: true }).extend({ commodityId: idField });

/** What a forecast is scored on. The range is for a quintal (or litre), of the all-India 7-day level. */
const callSchema = z.object({
  forecastDirection: direction,
  forecastLow: priceField,
  forecastHigh: priceField,
  horizonDays: horizonField,
});
export const CALL_FIELDS = callSchema.keyof().options;
export type CallField = (typeof CALL_FIELDS)[number];

export function isRangeInOrder(call: { forecastLow: Paise; forecastHigh: Paise }): boolean {
  return call.forecastLow <= call.forecastHigh;
}

export const newNoteSchema = analysisFields.extend({ ...sendingShape, kind: z.literal('fundamental') });

export const newForecastSchema = analysisFields
  .extend({ ...sendingShape, ...callSchema.shape, kind: z.literal('forecast') })
  .refine(isRangeInOrder, { ...rule('forecast_range_reversed'), path: ['forecastHigh'] });

export const newAnalysisSchema = z.discriminatedUnion('kind', [newNoteSchema, newForecastSchema]);
export type NewAnalysis = z.infer<typeof newAnalysisSchema>;

export const analysisChangeSchema = analysisFields.extend(callSchema.shape).partial().extend(publishedShape);
export type AnalysisChange = z.infer<typeof analysisChangeSchema>;

export const analysesQuerySchema = pageQuerySchema.extend({
  commodityId: idField.optional(),
  kind: z.enum(ANALYSIS_KINDS).optional(),
});
export type AnalysesQuery = z.infer<typeof analysesQuerySchema>;

const noteTeaserSchema = teaserSchema.extend({ kind: z.literal('fundamental'), commodityId: z.string() });

export const forecastTeaserSchema = noteTeaserSchema.extend({
  kind: z.literal('forecast'),
  forecastDirection: direction,
  forecastLow: rupeesSchema,
  forecastHigh: rupeesSchema,
  unit: z.enum(PRICE_UNITS),
  horizonDays: z.number(),
  dueOn: z.iso.date(),
  horizonPassed: z.boolean(),
  /** Whether the commodity, direction, range and horizon can no longer be corrected. */
  callLocked: z.boolean(),
  /** The level when it was published. */
  startLevel: rupeesSchema.nullable(),
  score: z.object({ endLevel: rupeesSchema, inRange: z.boolean(), actualDirection: direction.nullable() }).nullable(),
});
export type ForecastTeaser = z.infer<typeof forecastTeaserSchema>;

export const analysisTeaserSchema = z.discriminatedUnion('kind', [noteTeaserSchema, forecastTeaserSchema]);
export type AnalysisTeaser = z.infer<typeof analysisTeaserSchema>;

const bodyShape = { body: z.string() };
export const analysisSchema = z.discriminatedUnion('kind', [
  noteTeaserSchema.extend(bodyShape),
  forecastTeaserSchema.extend(bodyShape),
]);
export type Analysis = z.infer<typeof analysisSchema>;
export type Forecast = Extract<Analysis, { kind: 'forecast' }>;

export const trackRecordSchema = z.object({
  scored: z.number(),
  inRange: z.number(),
  /** Those of `scored` that had a level to start from. */
  directionsScored: z.number(),
  directionsRight: z.number(),
  /** The ranges' mean reach either side of their middle, in percent. A wide range is easy to hit. */
  rangePercent: z.number().nullable(),
  /** Past their horizon, with no prices yet to score them against. */
  awaitingPrices: z.number(),
});
export type TrackRecord = z.infer<typeof trackRecordSchema>;
