import * as z from 'zod';

import { partyFieldsSchema } from '../books';
import { MAX_IMPORT_COLUMNS } from '../imports';
import { idField, nameField, paiseFrom, rupeesSchema } from '../input';
import { rule } from '../messages';

export const MAX_PARTY_LIST_MEGABYTES = 20;
export const MAX_PARTY_LIST_BYTES = MAX_PARTY_LIST_MEGABYTES * 1024 * 1024;

/** A party's balance is `balance` plus `toGet` less `toGive`. `side` holds Dr or Cr, and `group` Customer or Supplier. */
export const PARTY_COLUMNS = ['name', 'phone', 'balance', 'toGet', 'toGive', 'side', 'group', 'ignore'] as const;
export type PartyColumn = (typeof PARTY_COLUMNS)[number];

const REPEATABLE: PartyColumn[] = ['phone', 'ignore'];

/** What a balance with no minus, Dr or Cr means. With `byGroup`, customers owe it and suppliers are owed it. */
export const PLAIN_SIDES = ['get', 'give', 'byGroup'] as const;
export type PlainSide = (typeof PLAIN_SIDES)[number];

export const partyListAnswersSchema = z
  .object({
    sheet: nameField,
    columns: z
      .array(z.enum(PARTY_COLUMNS))
      .max(MAX_IMPORT_COLUMNS)
      .refine((roles) => roles.includes('name'), rule('party_columns_unnamed'))
      .refine(
        (roles) => roles.every((role, column) => REPEATABLE.includes(role) || roles.indexOf(role) === column),
        rule('party_columns_doubled'),
      ),
    side: z.enum(PLAIN_SIDES),
  })
  .partial();
export type PartyListAnswers = z.infer<typeof partyListAnswersSchema>;

/** In the order in which they are asked. Each is named after the answer that settles it. */
export const PARTY_LIST_QUESTIONS = partyListAnswersSchema.keyof().options;
export type PartyListQuestion = keyof PartyListAnswers;

/** How the file was understood. Where a question is open, its likely answer was used. */
export const partyListReadingSchema = z.object({
  questions: z.array(partyListAnswersSchema.keyof()),
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ heading: z.string(), role: z.enum(PARTY_COLUMNS), examples: z.array(z.string()) })),
  /** The first balance that does not say its own side, and how such are read. Null where every one says its own side. */
  plain: z
    .object({
      side: z.enum(PLAIN_SIDES),
      name: z.string(),
      figure: z.string(),
      isNegative: z.boolean(),
      hasGroups: z.boolean(),
    })
    .nullable(),
});
export type PartyListReading = z.infer<typeof partyListReadingSchema>;

export const partyListReportSchema = z.object({
  /** For undoing it. A preview has none. */
  importId: idField.optional(),
  added: z.array(partyFieldsSchema),
  skipped: z.array(z.object({ line: z.int(), name: z.string(), code: z.string(), message: z.string() })),
  /** Of the parties in `added`. */
  totals: z.object({ toGet: paiseFrom(rupeesSchema), toGive: paiseFrom(rupeesSchema) }),
  reading: partyListReadingSchema,
});
export type PartyListReport = z.infer<typeof partyListReportSchema>;
