import type { BookRecord } from './engine/records';

import * as z from 'zod';

import { idField, pageQuerySchema } from '../input';
import { chargesKind, savedChargesSchema } from './charges';
import { ofKind } from './engine/kind';
import { BOOK_ROLES, headSchema } from './engine/records';
import { changeSchema } from './engine/steps';
import { entryKind, entrySchema } from './entries';
import { partyKind, partySchema } from './parties';
import { saudaKind, saudaSchema } from './saudas';

export const MAX_CHANGES_PER_SYNC = 250;
export const MAX_SYNC_BYTES = 1_048_576;

export const syncRequestSchema = pageQuerySchema.pick({ cursor: true }).extend({
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_SYNC),
  /** The device's series of paper numbers, or null to be given one. */
  series: z.int().min(1).max(10_000).nullish(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const positionSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor was not from the book as it is now, as after a restore. This is its first page, and no change was made. */
  restarted: z.boolean(),
});

export const changeRefusalSchema = z.object({ code: z.string(), message: z.string() });

/** Unlike the rest of the API, it holds records as they are stored, in paise, so that a device can keep any of them. */
export const syncReplySchema = positionSchema.extend({
  records: z.array(headSchema.loose() as z.ZodType<BookRecord, BookRecord>),
  /** By change. The others are made. */
  refusals: z.record(z.string(), changeRefusalSchema),
  role: z.enum(BOOK_ROLES),
  series: z.int().nullish(),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const bookRecordsSchema = z.object({
  parties: z.array(partySchema),
  entries: z.array(entrySchema),
  saudas: z.array(saudaSchema),
  charges: savedChargesSchema.optional(),
});

export function sortedIntoLists(records: BookRecord[]): z.infer<typeof bookRecordsSchema> {
  return {
    parties: ofKind(partyKind, records),
    entries: ofKind(entryKind, records),
    saudas: ofKind(saudaKind, records),
    charges: ofKind(chargesKind, records)[0],
  };
}

/** The records that changed after a cursor, each as it stands now. */
export const bookChangesSchema = bookRecordsSchema.extend(positionSchema.shape);

/** Tells the devices that hold a book to fetch its records, or else their list of books and invitations. */
export type BooksEvent = { type: 'books.changed'; bookId: string; changeId: string } | { type: 'books.listChanged' };

/** Without it, a route means the caller's own book. */
export const bookChoiceSchema = z.object({ bookId: idField.optional() });

export const earlierVersionSchema = z.object({ replacedAt: z.iso.datetime(), record: headSchema.loose() });
export type EarlierVersion = z.infer<typeof earlierVersionSchema>;
