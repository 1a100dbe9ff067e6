import type { Rupees } from '@tarazu/domain/money';

import * as z from 'zod';

import { tradeInputSchema } from '@tarazu/domain/trades';
import { userStore } from '#state';

const anyText = z.string().nullish();

/** A number box holds its text for as long as that is not a number. */
function anyFigure<Figure extends number>(): z.ZodCustom<Figure> {
  return z.custom<Figure>((typed) => typeof typed === 'number' || typeof typed === 'string');
}

/** What was chosen must be valid. What was typed is kept as it stands, for the form to find fault with. */
const draftSchema = tradeInputSchema
  .extend({
    quantity: anyFigure(),
    pricePerUnit: anyFigure<Rupees>(),
    moisturePct: anyFigure().nullish(),
    foreignMatterPct: anyFigure().nullish(),
    minQuantity: anyFigure().nullish(),
    tolerancePct: anyFigure().nullish(),
    creditDays: anyFigure().nullish(),
    cashDiscountPct: anyFigure().nullish(),
    variety: anyText,
    grade: anyText,
    specsNote: anyText,
    paymentTerms: anyText,
    onBehalfOf: anyText,
  })
  .partial();

export const $draft = userStore('tradeDraft', { schema: draftSchema.nullable(), initial: null });
