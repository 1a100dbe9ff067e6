import type { BookChanges } from '@tarazu/domain/books';

import * as z from 'zod';

import {
  entryFieldsSchema,
  entrySchema,
  partyFieldsSchema,
  partySchema,
  saudaFieldsSchema,
  saudaSchema,
  savedChargesSchema,
} from '@tarazu/domain/books';
import { dayField, idField } from '@tarazu/domain/input';

// The shapes without the rules between fields: a change that breaks one is sent, and refused with a reason.
const entryFields = z.object(entryFieldsSchema.shape);
const saudaWrite = {
  fields: z.object({ ...saudaFieldsSchema.shape, sellerId: idField, buyerId: idField }),
  commodity: saudaSchema.shape.commodity,
};

/** What the user did. `base` is the record as they saw it then. */
const actSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('addEntry'), fields: entryFields }),
  z.object({ kind: z.literal('editEntry'), base: entrySchema, fields: entryFields }),
  z.object({ kind: z.literal('voidEntry'), base: entrySchema }),
  z.object({
    kind: z.literal('markReceived'),
    partyId: idField,
    entryIds: z.array(idField),
    receivedOn: dayField.nullable(),
  }),
  z.object({ kind: z.literal('addParty'), fields: partyFieldsSchema, namesake: z.boolean().optional() }),
  z.object({ kind: z.literal('editParty'), base: partySchema, fields: partyFieldsSchema }),
  z.object({ kind: z.literal('mergeParty'), base: partySchema, intoId: idField }),
  z.object({ kind: z.literal('addSauda'), number: z.int(), ...saudaWrite }),
  z.object({ kind: z.literal('editSauda'), base: saudaSchema, ...saudaWrite }),
  z.object({ kind: z.literal('voidSauda'), base: saudaSchema }),
  z.object({
    kind: z.literal('saveCharges'),
    base: savedChargesSchema,
    fields: savedChargesSchema.omit({ version: true }),
  }),
]);
export type Act = z.infer<typeof actSchema>;

/** The id is made on the phone. It is also the id of a record that the change adds, and the version of what it writes. */
export const changeSchema = actSchema.and(z.object({ id: idField }));
export type BookChange = z.infer<typeof changeSchema>;
export type ChangeOf<Kind extends BookChange['kind']> = Extract<BookChange, { kind: Kind }>;

/** Stored as it is sent, in rupees. This must go on reading whatever any release has queued. */
export const queuedChangeSchema = z.object({
  /** A release that reshapes a change writes the next number, so that earlier ones leave it alone. */
  format: z.literal(1).optional(),
  /** Its place in the queue. */
  position: z.int(),
  change: changeSchema,
  /** With this it needs attention, and is not sent again until the user says so. */
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

export interface Unsent {
  queue: QueuedChange[];
  /** How many stored changes this release cannot read. They stay on the device for one that can. */
  unreadable: number;
}

/** Both calls reject when the answer is unknown or may yet change, which only means "try again". */
export interface BooksServer {
  send(change: BookChange): Promise<QueuedChange['refusal']>;
  changesAfter(cursor: string | undefined): Promise<BookChanges>;
}
