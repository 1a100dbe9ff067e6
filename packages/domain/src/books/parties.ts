import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import {
  idField,
  MAX_AMOUNT_RUPEES,
  moneyBetween,
  nameField,
  paiseFrom,
  rupeesSchema,
  textField,
  toLatinDigits,
} from '../input';
import { Refusal, rule } from '../messages';
import { addPaise, ZERO_PAISE } from '../money';
import { repeatableSchema, versionedSchema } from './versions';

const MAX_PARTIES = 10_000;
export const MAX_PARTY_FILE_BYTES = 1_048_576;

/** Checked even while other fields are wrong, so that a form marks all that is missing at once. */
export const PARTY_NEEDED = { ...rule('party_needed'), when: ({ value }: { value: unknown }) => isPlainObject(value) };

const PHONE_NUMBER = /^(\+?(\d[ -]?){6,15})?$/;

/**
 * Two names with one key are one party: case, spacing and the encoding of Hindi letters do not count.
 * Search folds more, but here a wrong match would move money: "Shop 1/2" is not "Shop 12".
 */
export function partyNameKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200d]/g, '');
}

export function refuseTooManyParties(count: number): void {
  if (count > MAX_PARTIES) throw new Refusal('invalid', 'parties_too_many', { params: { limit: MAX_PARTIES } });
}

export const partyFieldsSchema = z.object({
  name: nameField.refine((name) => partyNameKey(name) !== '', rule('value_required')),
  phone: textField(24).overwrite(toLatinDigits).regex(PHONE_NUMBER, rule('party_phone_invalid')).nullish(),
  /** Positive when the party owed the user before the first entry. */
  openingBalance: moneyBetween(-MAX_AMOUNT_RUPEES, MAX_AMOUNT_RUPEES),
});
export type PartyFields = z.infer<typeof partyFieldsSchema>;
export const PARTY_FIELDS = partyFieldsSchema.keyof().options;

export const newPartySchema = partyFieldsSchema.extend({
  id: idField,
  openingBalance: partyFieldsSchema.shape.openingBalance.default(ZERO_PAISE),
  /** Says that a second party of this name is meant. */
  namesake: z.boolean().optional(),
});
export type NewParty = z.infer<typeof newPartySchema>;

export const partyEditSchema = partyFieldsSchema.extend(versionedSchema.shape);
export type PartyEdit = z.infer<typeof partyEditSchema>;

export const partyMergeSchema = repeatableSchema.extend({ intoId: idField });

export const partySchema = partyFieldsSchema.extend({
  id: idField,
  version: idField,
  /** A merged party's id goes on standing for the party it joined. */
  mergedIntoId: idField.nullish(),
  /** The user behind the party, once a deal with them is in the books. */
  accountId: idField.nullish(),
});
export type Party = z.infer<typeof partySchema>;

export const partyWithBalanceSchema = partySchema.extend({ balance: paiseFrom(rupeesSchema) });
export type PartyWithBalance = z.infer<typeof partyWithBalanceSchema>;

/** Whether adding `wanted` would only repeat what is known of the party that already has its name. */
export function addsNothingTo(known: PartyFields, wanted: PartyFields): boolean {
  const samePhone = !wanted.phone || wanted.phone === known.phone;
  return samePhone && (wanted.openingBalance === 0 || wanted.openingBalance === known.openingBalance);
}

/** Both parties as they stand once `source` has joined `target`. */
export function mergedParties(source: Party, target: Party, version: string): [source: Party, target: Party] {
  return [
    { ...source, version, openingBalance: ZERO_PAISE, accountId: null, mergedIntoId: target.id },
    {
      ...target,
      version,
      openingBalance: addPaise(target.openingBalance, source.openingBalance),
      phone: target.phone || source.phone,
      accountId: target.accountId ?? source.accountId,
    },
  ];
}

export const partyImportSchema = z.object({
  added: z.array(partyFieldsSchema),
  skipped: z.array(z.object({ line: z.int(), name: z.string(), code: z.string(), message: z.string() })),
});
export type PartyImport = z.infer<typeof partyImportSchema>;
