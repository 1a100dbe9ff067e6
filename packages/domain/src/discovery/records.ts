import * as z from 'zod';

import { rupeesSchema } from '../input';
import { STANDARD_UNITS } from '../units';

/** Today and the six days before. */
export const DISCOVERY_DAYS = 7;

const spreadSchema = z
  .object({ low: rupeesSchema, lowerQuartile: rupeesSchema, upperQuartile: rupeesSchema, high: rupeesSchema })
  .nullable();

/** Every price is for one `unit`. */
export const discoverySchema = z.object({
  from: z.string(),
  to: z.string(),
  unit: z.enum(STANDARD_UNITS),
  mandiMedian: rupeesSchema.nullable().describe('Of all modal prices in these days.'),
  mandiPriceCount: z.number(),
  mandiCount: z.number(),
  mandiSpread: spreadSchema,
  dealMedian: rupeesSchema
    .nullable()
    .describe('Of deals agreed in these days, less those inside one organisation or struck.'),
  dealCount: z.number(),
  dealSpread: spreadSchema,
  bands: z
    .array(
      z.object({
        from: rupeesSchema.nullable(),
        to: rupeesSchema.nullable(),
        mandiPrices: z.number(),
        deals: z.number(),
      }),
    )
    .describe('How many prices are at least `from` and under `to`, cheapest first. A null end is open.'),
  states: z
    .array(z.object({ state: z.string(), median: rupeesSchema, mandiCount: z.number() }))
    .describe('The mandi side in each state, dearest first.'),
});
export type Discovery = z.infer<typeof discoverySchema>;
