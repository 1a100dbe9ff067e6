import type { Rupees } from '@tarazu/domain/money';
import type { PostKey } from './postOnce';

import * as z from 'zod';

import { tradeInputSchema } from '@tarazu/domain/trades';
import { userStore } from '#state';
import { $unanswered } from '../shared/unanswered';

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

export const $draftKey: PostKey = {
  get: () => $unanswered.get().draftKey,
  set: (draftKey) => $unanswered.set({ ...$unanswered.get(), draftKey }),
};

const TYPED_FIELDS = [
  'quantity',
  'pricePerUnit',
  'variety',
  'grade',
  'moisturePct',
  'foreignMatterPct',
  'specsNote',
  'onBehalfOf',
] as const;

/** A draft with nothing typed in it is none, and must not override the side or commodity that the form is opened for. */
export function readDraft(): z.infer<typeof draftSchema> | null {
  const draft = $draft.get();
  return TYPED_FIELDS.some((field) => (draft?.[field] ?? '') !== '') ? draft : null;
}
