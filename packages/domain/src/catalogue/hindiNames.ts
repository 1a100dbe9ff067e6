import * as z from 'zod';

import { idField, MAX_NAME_LENGTH, MAX_PAGE_SIZE, nameField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { stateField } from '../places';

export const HINDI_NAME_KINDS = ['mandi', 'variety', 'commodity'] as const;
/** Guessed from the English name's sound, shipped and model-written, or given by staff. */
export const HINDI_NAME_SOURCES = ['sound', 'model', 'staff'] as const;

export const hindiNameEntrySchema = z.object({
  key: z.string().describe("A mandi's or commodity's id, or a variety's name without case and punctuation."),
  name: z.string(),
  nameHi: z.string(),
  source: z.enum(HINDI_NAME_SOURCES),
  state: z.string().nullable(),
  district: z.string().nullable(),
});
export type HindiNameEntry = z.infer<typeof hindiNameEntrySchema>;

export const hindiNamesQuerySchema = pageQuerySchema.extend({
  kind: z.enum(HINDI_NAME_KINDS).default('mandi'),
  q: textField(MAX_NAME_LENGTH).optional(),
  source: z.enum(HINDI_NAME_SOURCES).optional(),
  state: stateField.optional(),
});
export type HindiNamesQuery = z.infer<typeof hindiNamesQuerySchema>;

export const devanagariNameField = nameField.refine(
  (name) => name === '' || /[\u0900-\u097f]/.test(name),
  rule('name_not_in_hindi'),
);

const correctionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['mandi', 'commodity']), key: idField, nameHi: devanagariNameField }),
  z.object({ kind: z.literal('variety'), key: nameField, nameHi: devanagariNameField }),
]);
export type HindiCorrection = z.infer<typeof correctionSchema>;

export const hindiCorrectionsSchema = z.object({ names: z.array(correctionSchema).min(1).max(MAX_PAGE_SIZE) });
