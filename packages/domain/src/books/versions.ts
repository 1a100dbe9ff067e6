import * as z from 'zod';

import { idField } from '../input';

/** A write that is sent again under the same `changeId` is carried out once. */
export const repeatableSchema = z.object({ changeId: idField.optional() });

/** An edit names the version that it started from. */
export const versionedSchema = repeatableSchema.extend({ version: idField });
