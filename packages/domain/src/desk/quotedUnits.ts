import type { Paise } from '../money';
import type { PriceFigures } from '../prices';

import * as z from 'zod';

import { idField, pageQuerySchema } from '../input';
import { nearestPaise } from '../money';
import { convertPrice } from '../units';
import { timesApart } from './plausibility';

/** What a mandi's figures for a commodity may really be for, under a heading that says quintal. */
export const QUOTED_UNITS = ['kg', 'tonne', 'piece'] as const;
export type QuotedUnit = (typeof QUOTED_UNITS)[number];

export interface QuotingHabit {
  unit: QuotedUnit;
  /** The figure of which staff said so, and what a quintal cost then. */
  quotedPrice: Paise;
  quintalPrice: Paise;
}

export function perQuintal(price: Paise, unit: Exclude<QuotedUnit, 'piece'>): Paise {
  return nearestPaise(Math.max(1, convertPrice(price, unit, 'quintal')));
}

export function habitOf(unit: QuotedUnit, quotedPrice: Paise, usualPrice: Paise): QuotingHabit {
  return { unit, quotedPrice, quintalPrice: unit === 'piece' ? usualPrice : perQuintal(quotedPrice, unit) };
}

/** The units that would explain why a price is so far from the usual one. */
export function likelyUnits(modalPrice: Paise, usualPrice: Paise): QuotedUnit[] {
  return QUOTED_UNITS.filter((unit) =>
    unit === 'piece'
      ? modalPrice < usualPrice
      : timesApart(perQuintal(modalPrice, unit), usualPrice) < timesApart(modalPrice, usualPrice),
  );
}

/** Mandis mend their ways without notice, so a figure that looks like a quintal's price is taken as one. */
export function followsHabit(modalPrice: Paise, { quotedPrice, quintalPrice }: QuotingHabit): boolean {
  return timesApart(modalPrice, quotedPrice) < timesApart(modalPrice, quintalPrice);
}

export function inQuintals<Figures extends PriceFigures>(
  figures: Figures,
  unit: Exclude<QuotedUnit, 'piece'>,
): Figures {
  return {
    ...figures,
    minPrice: perQuintal(figures.minPrice, unit),
    modalPrice: perQuintal(figures.modalPrice, unit),
    maxPrice: perQuintal(figures.maxPrice, unit),
  };
}

const namedSchema = z.object({ id: z.string(), name: z.string(), nameHi: z.string().nullable() });

export const rememberedUnitSchema = z.object({
  id: z.string(),
  mandi: namedSchema,
  commodity: namedSchema,
  unit: z.enum(QUOTED_UNITS),
  createdAt: z.string(),
});
export type RememberedUnit = z.infer<typeof rememberedUnitSchema>;

export const rememberedUnitsQuerySchema = pageQuerySchema.extend({ mandiId: idField.optional() });
export type RememberedUnitsQuery = z.infer<typeof rememberedUnitsQuerySchema>;
