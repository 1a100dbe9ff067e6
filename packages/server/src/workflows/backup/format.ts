import * as z from 'zod';

// A backup is a gzipped tar: the manifest, then `tables/<table>/<n>.json`, then `documents/<file key>`.
// Each table file is a list of rows in PostgreSQL's own text form, which keeps every value exactly.
export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';
export const DOCUMENTS = 'documents';

export const manifestSchema = z.object({
  format: z.literal(1),
  /** Its name on the list of deletions. Release 0.1.0 kept no list. */
  id: z.uuid().optional(),
  createdAt: z.iso.datetime(),
  /** How many migrations had run, which fixes the shape of every table. */
  migrations: z.int().positive(),
  rows: z.int(),
  documents: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The share of rows and documents done, from 0 to 1. */
export type OnProgress = (share: number) => void;
