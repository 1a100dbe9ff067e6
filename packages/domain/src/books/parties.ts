import type { Paise } from '../money';
import type { Act, Book, BookReader, BookRule, Kind } from './engine/kind';

import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import {
  idField,
  MAX_AMOUNT_RUPEES,
  MAX_NAME_LENGTH,
  moneyBetween,
  nameField,
  paiseFrom,
  rupeesSchema,
  textField,
  toLatinDigits,
} from '../input';
import { orNotFound, Refusal, rule } from '../messages';
import { addPaise, subtractPaise, ZERO_PAISE } from '../money';
import { gstNumberText } from '../organisations';
import { checked } from './engine/kind';
import { BEFORE_ALL, doubleEntry } from './engine/postings';
import { derivedId, headSchema, partyNameKey, saysTheSame } from './engine/records';
import { repeatableSchema, versionedSchema } from './versions';

const MAX_PARTIES = 10_000;

/** Checked even while other fields are wrong, so that a form marks all that is missing at once. */
export const PARTY_NEEDED = { ...rule('party_needed'), when: ({ value }: { value: unknown }) => isPlainObject(value) };

const PHONE_NUMBER = /^(\+?(\d[ -]?){6,15})?$/;

export function refuseTooManyParties(count: number): void {
  if (count > MAX_PARTIES) throw new Refusal('invalid', 'parties_too_many', { params: { limit: MAX_PARTIES } });
}

export const partyFieldsSchema = z.object({
  name: nameField.refine((name) => partyNameKey(name) !== '', rule('value_required')),
  phone: textField(24).overwrite(toLatinDigits).regex(PHONE_NUMBER, rule('party_phone_invalid')).nullish(),
  village: textField(MAX_NAME_LENGTH).nullish(),
  address: textField(300).nullish(),
  gstin: gstNumberText.nullish(),
  /** Positive when the party owed the user before the first entry. */
  openingBalance: moneyBetween(-MAX_AMOUNT_RUPEES, MAX_AMOUNT_RUPEES),
});
export type PartyFields = z.infer<typeof partyFieldsSchema>;

const PARTICULARS = partyFieldsSchema.keyof().exclude(['name', 'openingBalance']).options;

const typedPartySchema = partyFieldsSchema.extend({
  /** Says that a second party of this name is meant. */
  namesake: z.boolean().optional(),
});

export const newPartySchema = typedPartySchema.extend({
  id: idField,
  openingBalance: partyFieldsSchema.shape.openingBalance.default(ZERO_PAISE),
});

export const partyEditSchema = partyFieldsSchema.extend(versionedSchema.shape);

export const partyMergeSchema = repeatableSchema.extend({ intoId: idField });

const partyContentSchema = partyFieldsSchema.extend({
  /** A merged party's id goes on standing for the party it joined. */
  mergedIntoId: idField.nullish(),
  /** How much merges have added to the opening balance, or taken from it. */
  mergedOpening: paiseFrom(rupeesSchema).nullish(),
  /** The user behind the party, once a deal with them is in the books. */
  accountId: idField.nullish(),
  /** The change that brought it in from a file. */
  importId: idField.nullish(),
});
type PartyContent = z.infer<typeof partyContentSchema>;

export const partySchema = partyContentSchema.extend(headSchema.shape);
export type Party = z.infer<typeof partySchema>;

export const partyWithBalanceSchema = partySchema.extend({ balance: paiseFrom(rupeesSchema) });

/** Neither merged nor deleted. */
export function isListedParty({ mergedIntoId, voided }: Party): boolean {
  return !mergedIntoId && !voided;
}

/** Whether adding `wanted` would only repeat what is known of the party that already has its name. */
export function addsNothingTo(known: PartyFields, wanted: PartyFields): boolean {
  const fields = [...PARTICULARS, 'openingBalance' as const];
  return fields.every((field) => !wanted[field] || saysTheSame(wanted[field], known[field]));
}

const ownOpening = ({ openingBalance, mergedOpening }: PartyContent): Paise =>
  subtractPaise(openingBalance, mergedOpening ?? ZERO_PAISE);

function withOpening(party: Party, openingBalance: Paise): Party {
  return { ...party, openingBalance, mergedOpening: subtractPaise(openingBalance, ownOpening(party)) };
}

/** The party that an id stands for today, through any merges. */
export async function findParty(book: BookReader, id: string): Promise<Party | undefined> {
  const party = await book.get(partyKind, id);
  return party?.mergedIntoId ? findParty(book, party.mergedIntoId) : party;
}

async function partiesNamed(book: BookReader, name: string): Promise<Party[]> {
  return (await book.named(partyKind, name)).filter(isListedParty);
}

async function isUsed(book: BookReader, { id }: Party): Promise<boolean> {
  return (await book.ofParty(id)).some(({ kind }) => kind !== partyKind.name);
}

export const partyKind: Kind<z.infer<typeof typedPartySchema>, PartyContent> = {
  name: 'party',
  fields: typedPartySchema,
  content: partyContentSchema,
  resident: true,

  postings: ({ id, openingBalance: amount }) =>
    doubleEntry(`party:${id}`, 'capital:opening', { amount, date: BEFORE_ALL, type: 'opening' }),
  parties: ({ mergedIntoId }) => [mergedIntoId],

  async write(book, { namesake, ...fields }, earlier) {
    const [match, another] = earlier || namesake ? [] : await partiesNamed(book, fields.name);
    if (another || (match && !addsNothingTo(match, fields)))
      throw new Refusal('conflict', 'party_name_taken', { field: 'name' });
    return match ? { ...fields, openingBalance: ZERO_PAISE, mergedIntoId: match.id } : fields;
  },

  async afterWrite(book, party) {
    if (party.voided && (party.mergedIntoId || (await isUsed(book, party))))
      throw new Refusal('conflict', 'party_in_use');
  },

  check({ id, mergedIntoId }) {
    if (id === mergedIntoId) throw new Refusal('invalid', 'party_merge_itself', { field: 'intoId' });
  },

  // An edit speaks only for the part of the opening balance that its author could see.
  async rebase(book, { current: named, base, fields }) {
    const current = orNotFound(await findParty(book, named.id));
    const unseen = subtractPaise(current.openingBalance, addPaise(ownOpening(named), base.mergedOpening ?? ZERO_PAISE));
    return {
      current,
      base: { ...base, openingBalance: addPaise(base.openingBalance, unseen) },
      fields: { ...fields, openingBalance: addPaise(fields.openingBalance, unseen) },
    };
  },
};

/**
 * Finds the party that a record names by id, by name or by both, adding it if it is new. When two phones have each
 * made an id for one new name, the later id becomes another name for the earlier. `field` is blamed in a refusal.
 * With the `accountId` of a deal's other side, a namesake that stands for another user is passed over.
 */
export async function placeParty(
  book: Book,
  field: string,
  id?: string | null,
  name?: string | null,
  accountId?: string | null,
): Promise<Party> {
  const known = id && (await findParty(book, id));
  // It was deleted as unused while this record was on its way.
  if (known && known.voided) return book.put(partyKind, known.id, { ...known, openingBalance: ZERO_PAISE });
  if (known) return known;
  if (!name) throw new Refusal('invalid', 'party_unknown', { field });

  const named = await partiesNamed(book, name);
  const own = named.find((party) => accountId && party.accountId === accountId);
  const [match, namesake] = own ? [own] : named.filter((party) => !accountId || !party.accountId);
  if (namesake) throw new Refusal('conflict', 'party_name_shared', { field });
  if (match && !id) return match;
  const newId = id ?? derivedId(book.changeId, partyKind.name, partyNameKey(name));
  const content = { name, openingBalance: ZERO_PAISE, mergedIntoId: match?.id };
  const added = await book.put(partyKind, newId, content, { version: newId });
  return match ?? added;
}

export const mergeParty: Act<{ id: string; intoId: string }> = {
  name: 'mergeParty',
  input: z.object({ id: idField, intoId: idField }),
  async run(book, { id, intoId }) {
    if (book.author.role !== 'owner') throw new Refusal('forbidden', 'books_owner_only');
    const source = orNotFound(await findParty(book, id));
    const target = orNotFound(await findParty(book, intoId));
    if (id === intoId) throw new Refusal('invalid', 'party_merge_itself', { field: 'intoId' });
    // Another phone has joined the two already, one way round or the other.
    if (source.id === target.id) return;
    // It has joined some third party, which the user never asked to merge, or one of the two is deleted.
    if (source.id !== id || source.voided || target.voided) throw new Refusal('conflict', 'books_changed_elsewhere');

    const joined = withOpening(target, addPaise(target.openingBalance, source.openingBalance));
    for (const field of [...PARTICULARS, 'accountId' as const])
      Object.assign(joined, { [field]: target[field] || source[field] });
    await book.put(partyKind, target.id, checked(partyContentSchema, joined));
    await book.put(partyKind, id, { ...withOpening(source, ZERO_PAISE), accountId: null, mergedIntoId: target.id });
    // Writing a record points it at the party that its ids stand for.
    for (const record of await book.ofParty(id)) await book.amend(record);
  },
};

/** Passes over names that are in the book, so a second import doubles nothing. The parts of a long file share an `importId`. */
export const importParties: Act<{ parties: PartyFields[]; importId?: string }> = {
  name: 'importParties',
  input: z.object({ parties: z.array(partyFieldsSchema).max(MAX_PARTIES), importId: idField.optional() }),
  async run(book, { parties, importId = book.changeId }) {
    const held = new Set((await book.all(partyKind)).filter(isListedParty).map(({ name }) => partyNameKey(name)));
    for (const [index, fields] of parties.entries()) {
      const id = derivedId(book.changeId, String(index));
      if (!held.has(partyNameKey(fields.name))) await book.put(partyKind, id, { ...fields, importId });
    }
  },
};

/** Each party costs a search of the book, so a long file is undone by many changes. */
export const PARTIES_PER_UNDO = 100;

/** Deletes parties that a file brought in. One that has been used or merged since stays, less the file's balance. */
export const undoPartyImport: Act<{ importId: string; partyIds: string[] }> = {
  name: 'undoPartyImport',
  input: z.object({ importId: idField, partyIds: z.array(idField).max(PARTIES_PER_UNDO) }),
  async run(book, { importId, partyIds }) {
    for (const id of partyIds) {
      const party = await book.get(partyKind, id);
      if (party?.importId !== importId || party.voided) continue;
      if (party.mergedIntoId) {
        const heir = orNotFound(await findParty(book, id));
        await book.put(partyKind, heir.id, withOpening(heir, subtractPaise(heir.openingBalance, ownOpening(party))));
      }
      const openingBalance = (!party.mergedIntoId && party.mergedOpening) || ZERO_PAISE;
      const voided = !party.mergedIntoId && (await book.ofParty(id)).length === 0;
      await book.put(
        partyKind,
        id,
        { ...party, openingBalance, mergedOpening: openingBalance, importId: null },
        { voided },
      );
    }
  },
};

export const limitParties: BookRule = async (book, writes) => {
  const mayBeTooMany = writes.some(
    ({ record, earlier }) => !earlier && record.kind === partyKind.name && record.number > MAX_PARTIES,
  );
  if (mayBeTooMany) refuseTooManyParties((await book.all(partyKind)).filter(isListedParty).length);
  return undefined;
};
