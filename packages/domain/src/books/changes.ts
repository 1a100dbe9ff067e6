import * as z from 'zod';

import { savedChargesSchema } from './charges';
import { entrySchema } from './entries';
import { partySchema } from './parties';
import { saudaSchema } from './saudas';

export const bookRecordsSchema = z.object({
  parties: z.array(partySchema),
  entries: z.array(entrySchema),
  saudas: z.array(saudaSchema),
  charges: savedChargesSchema.optional(),
});

/** The records that changed after a cursor, each as it stands now. */
export const bookChangesSchema = bookRecordsSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor was not from these books as they are now, as after a restore, so this is their first page. */
  restarted: z.boolean(),
});
export type BookChanges = z.infer<typeof bookChangesSchema>;

/** Tells a user's other devices to fetch. */
export interface BooksEvent {
  type: 'books.changed';
  changeId: string;
}

export const earlierVersionSchema = z.object({
  replacedAt: z.iso.datetime(),
  record: z.union([entrySchema, saudaSchema]),
});
export type EarlierVersion = z.infer<typeof earlierVersionSchema>;
