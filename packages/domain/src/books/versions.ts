import * as z from 'zod';

import { idField } from '../input';

/** A write that is sent again under the same `changeId` is carried out once. */
export const repeatableSchema = z.object({ changeId: idField.optional() });

/**
 * A record's version is the id of the change that last wrote it, and an edit names the version it started from.
 * A counter would not do: two phones that each edit version 1 offline would both call their result version 2.
 */
export const versionedSchema = repeatableSchema.extend({ version: idField });
export type Versioned = z.infer<typeof versionedSchema>;
