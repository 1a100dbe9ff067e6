import * as z from 'zod';

import { mandiSchema } from '../catalogue';
import { QUOTED_UNITS } from '../desk';
import { pageOf, rupeesSchema } from '../input';
import { COLUMN_ROLES, importAnswersSchema, QUESTIONS } from './answers';

export const IMPORT_STATUSES = ['draft', 'queued', 'saving', 'saved', 'interrupted', 'undoing', 'undone'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** None of the file's prices are stored, and it can be answered for and saved. */
export const OPEN_STATUSES: ImportStatus[] = ['draft', 'interrupted'];
export const BUSY_STATUSES: ImportStatus[] = ['queued', 'saving', 'undoing'];

export const LISTED_OUTCOMES = ['added', 'replaced', 'typed', 'repeated', 'held', 'rejected'] as const;
export type ListedOutcome = (typeof LISTED_OUTCOMES)[number];

export const importReportSchema = z.object({
  /** The sum of the next four. */
  rows: z.number(),
  saved: z.number(),
  repeated: z.number(),
  held: z.number(),
  rejected: z.number(),
  /** These three add up to `saved`. */
  added: z.number(),
  replaced: z.number(),
  unchanged: z.number(),
  /** Implausible rows that are saved because staff released them. */
  released: z.number(),
  /** Rows that differ from a typed price. They count as unchanged, unless `replaceTyped` is chosen. */
  typed: z.number(),
  /** Rows with another grade than the price stored for their day. */
  regraded: z.number(),
  /** Rows converted from the unit that their mandi is known to quote in. */
  converted: z.number(),
  /** Rows with a good modal beside a zero min or max, whether accepted or rejected. */
  zeroBounds: z.number(),
  /** Rows whose modal stands in for a min or max that the file does not give. Older reports lack these two. */
  modalOnly: z.number().optional(),
  /** Rows kept without their arrivals, which were a spreadsheet's error. */
  lostArrivals: z.number().optional(),
  unknownNames: z.number(),
  rememberedNames: z.number(),
  createdCommodities: z.number(),
  createdMandis: z.number(),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

const figuresSchema = z.object({ minPrice: rupeesSchema, modalPrice: rupeesSchema, maxPrice: rupeesSchema });
const namedSchema = z.object({ name: z.string(), nameHi: z.string().nullable() });

export const filePriceSchema = figuresSchema.extend({
  commodity: namedSchema,
  mandi: namedSchema,
  variety: z.string(),
  grade: z.string(),
  date: z.string(),
});
export type FilePrice = z.infer<typeof filePriceSchema>;

export const listedRowSchema = z.object({
  line: z.number(),
  /** Null where the row could not be read as a price. */
  price: filePriceSchema.nullable(),
  /** A rejected row as the file has it. */
  text: z.string().nullable(),
  code: z.string().nullable(),
  message: z.string().nullable(),
});
export type ListedRow = z.infer<typeof listedRowSchema>;

export const priceImportSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  status: z.enum(IMPORT_STATUSES),
  /** Null for the command line. */
  authorName: z.string().nullable(),
  createdAt: z.string(),
  /** While saving: the share that is done, from 0 to 1. */
  progress: z.number(),
  /** Null while a question is open. */
  report: importReportSchema.nullable(),
});
export type PriceImport = z.infer<typeof priceImportSchema>;

/** How the file was understood, and what is still to be asked. */
export const fileReadingSchema = z.object({
  questions: z.array(z.enum(QUESTIONS)),
  /** Likely answers, for the analyst to confirm. */
  proposed: importAnswersSchema,
  sheets: z.array(z.string()),
  titles: z.array(z.string()),
  columns: z.array(z.object({ heading: z.string(), role: z.enum(COLUMN_ROLES), examples: z.array(z.string()) })),
});
export type FileReading = z.infer<typeof fileReadingSchema>;

export const priceImportDetailSchema = priceImportSchema.extend({
  answers: importAnswersSchema,
  reading: fileReadingSchema,
  /** Why the first question is asked. */
  doubt: z.string().nullable(),
  /** Uploads are kept for a month. */
  hasFile: z.boolean(),
});
export type PriceImportDetail = z.infer<typeof priceImportDetailSchema>;

export const NAME_KINDS = ['state', 'commodity', 'mandi'] as const;
export type NameKind = (typeof NAME_KINDS)[number];

const nameTargetSchema = namedSchema.extend({
  id: z.string(),
  state: z.string().optional(),
  district: z.string().optional(),
});
export type NameTarget = z.infer<typeof nameTargetSchema>;

/** A name in a file that the catalogue does not know. */
export const fileNameSchema = z.object({
  key: z.string(),
  kind: z.enum(NAME_KINDS),
  written: z.string(),
  /** Where the file puts a mandi. Either may be empty. */
  state: z.string(),
  district: z.string(),
  rows: z.number(),
  decision: z.enum(['none', 'create', 'skip', 'map']),
  target: nameTargetSchema.nullable(),
  variety: z.string(),
  suggestions: z.array(nameTargetSchema),
});
export type FileName = z.infer<typeof fileNameSchema>;

export function isRemembered({ decision }: Pick<FileName, 'decision'>): boolean {
  return decision === 'map' || decision === 'skip';
}

export const bulkReportSchema = importReportSchema.extend({
  /** Null for a dry run. */
  importId: z.string().nullable(),
  rejectedRows: z.array(listedRowSchema),
  typedRows: z.array(listedRowSchema),
  heldRows: z.array(listedRowSchema),
  repeatedRows: z.array(listedRowSchema),
  ignoredColumns: z.array(z.string()),
  unmatchedNames: z.array(z.string()),
});
export type BulkReport = z.infer<typeof bulkReportSchema>;

export const heldPriceSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  line: z.number(),
  price: filePriceSchema,
  /** The price that it was judged against. */
  usualPrice: rupeesSchema,
  /** The units that would explain it. */
  likelyUnits: z.array(z.enum(QUOTED_UNITS)),
  /** What readers see for that series and day meanwhile. */
  standing: z.object({ modalPrice: rupeesSchema, isTyped: z.boolean() }).nullable(),
});
export type HeldPrice = z.infer<typeof heldPriceSchema>;

export const heldOutcomeSchema = z.object({
  done: z.literal(true),
  saved: z.number(),
  discarded: z.number(),
  /** Confirmed rows that gave way to a typed price. */
  typedStanding: z.number(),
});
export type HeldOutcome = z.infer<typeof heldOutcomeSchema>;

export const deskCountsSchema = z.object({
  heldPrices: z.number(),
  unsavedImports: z.number(),
  missingMandis: z.number(),
  openJoins: z.number(),
});
export type DeskCounts = z.infer<typeof deskCountsSchema>;

const missingMandiSchema = z.object({ mandi: mandiSchema, daysReported: z.number(), lastDate: z.string() });
export type MissingMandi = z.infer<typeof missingMandiSchema>;

/** The usual reporters that are closed on the day count only as closed. */
const countsShape = { usualCount: z.number(), closedCount: z.number(), missingCount: z.number() };
export const missingMandisPageSchema = pageOf(missingMandiSchema).extend(countsShape);
export type MissingMandisPage = z.infer<typeof missingMandisPageSchema>;
