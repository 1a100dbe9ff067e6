import * as z from 'zod';

import { QUOTED_UNITS } from '../desk';
import { dayField, idField, nameField, pageQuerySchema, textField } from '../input';
import { rule } from '../messages';
import { stateField } from '../places';
import { MAX_VARIETY_LENGTH } from '../prices';
import { UNITS } from '../units';

export const MAX_IMPORT_MEGABYTES = 100;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 1_000_000;
export const MAX_IMPORT_COLUMNS = 100;
export const MAX_RATE_MESSAGE_LENGTH = 20_000;
/** How many rows of each outcome a review lists. The counts and the file of rejected rows are always complete. */
export const MAX_LISTED_ROWS = 500;

export const COLUMN_ROLES = [
  'date',
  'state',
  'district',
  'mandi',
  'commodity',
  'variety',
  'grade',
  'min',
  'modal',
  'max',
  'arrivals',
  'unit',
  'priceUnit',
  'arrivalsUnit',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const USUAL_ROLES: ColumnRole[] = ['date', 'mandi', 'min', 'modal', 'max'];

/** A modal is enough, since the day and the mandi can be asked for. Of a table without one, all that it lacks is named. */
export function missingRoles(columns: readonly ColumnRole[]): ColumnRole[] {
  return columns.includes('modal') ? [] : USUAL_ROLES.filter((role) => !columns.includes(role));
}

export function doubledRoles(columns: readonly ColumnRole[]): ColumnRole[] {
  return COLUMN_ROLES.filter((role) => role !== 'ignore' && columns.indexOf(role) !== columns.lastIndexOf(role));
}

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a row does to the price stored for its day under another grade. */
export const OTHER_GRADES = ['replace', 'add'] as const;

/** What a row's figures cover. Monthly ones are refused, since they are no day's price. */
export const PRICE_PERIODS = ['monthly', 'daily'] as const;

export const ARRIVALS_UNITS = ['tonne', 'quintal', 'kg'] as const;

/** The answer for a file that has no state column and mandis all over the country. */
export const SEVERAL_STATES = 'several';

/** What a file did not say, and what the analyst decided in the preview. */
export const importAnswersSchema = z
  .object({
    sheet: nameField,
    columns: z.array(z.enum(COLUMN_ROLES)).max(MAX_IMPORT_COLUMNS),
    priceUnit: z.enum(UNITS),
    arrivalsUnit: z.enum(ARRIVALS_UNITS),
    commodityId: idField,
    mandiId: idField,
    date: dayField,
    state: z.enum([...stateField.options, SEVERAL_STATES]),
    dateOrder: z.enum(DATE_ORDERS),
    period: z.enum(PRICE_PERIODS),
    modalForZero: z.boolean(),
    createMissing: z.boolean(),
    otherGrades: z.enum(OTHER_GRADES),
    replaceTyped: z.boolean(),
    releaseAll: z.boolean(),
    releasedLines: z.array(z.int().min(1)).max(MAX_LISTED_ROWS),
  })
  .partial();
export type ImportAnswers = z.infer<typeof importAnswersSchema>;

/** Each is named after the answer that settles it. */
export const QUESTIONS = [
  'sheet',
  'columns',
  'priceUnit',
  'arrivalsUnit',
  'commodityId',
  'mandiId',
  'state',
  'date',
  'dateOrder',
  'period',
  'otherGrades',
] as const;
export type Question = (typeof QUESTIONS)[number];

export const rateMessageSchema = z.object({
  text: z.string().max(MAX_RATE_MESSAGE_LENGTH).regex(/\S/, rule('value_required')),
});
export type RateMessage = z.infer<typeof rateMessageSchema>;

const MAX_CHOICES = 500;
const nameKeyField = textField(1000);

export const nameChoiceSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('map'),
    key: nameKeyField,
    /** A commodity's or mandi's id, or a state's name. */
    target: nameField,
    /** For a name that also carries the variety, as "YEOLA (UNHALI)" does. */
    variety: textField(MAX_VARIETY_LENGTH).optional(),
  }),
  z.object({ action: z.enum(['skip', 'forget']), key: nameKeyField }),
]);
export type NameChoice = z.infer<typeof nameChoiceSchema>;

export const nameChoicesSchema = z.object({ choices: z.array(nameChoiceSchema).min(1).max(MAX_CHOICES) });

const heldShape = {
  ids: z.array(idField).min(1).max(MAX_CHOICES),
  replaceTyped: z.boolean().optional().describe('Otherwise a price that staff typed for the same day stands.'),
};

export const heldDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ ...heldShape, decision: z.literal('confirm') }),
  z.object({ ...heldShape, decision: z.literal('discard') }),
  z.object({ ...heldShape, decision: z.literal('unit'), unit: z.enum(QUOTED_UNITS) }),
]);
export type HeldDecision = z.infer<typeof heldDecisionSchema>;

export const missingMandisQuerySchema = pageQuerySchema.extend({
  date: dayField.optional(),
  state: stateField.optional(),
});
export type MissingMandisQuery = z.infer<typeof missingMandisQuerySchema>;
