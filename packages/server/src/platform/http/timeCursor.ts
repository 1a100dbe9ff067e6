import type { SQL, SQLWrapper } from 'drizzle-orm';

import { asc, desc, sql } from 'drizzle-orm';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { readCursor } from './cursor';

// PostgreSQL has no year 0.
const instantSchema = z.iso.datetime().refine((instant) => instant >= '1970');

/** The condition and order of a list that is paged by `[instant, id]`. */
export function pagedByTime(
  first: 'newest' | 'oldest',
  cursor: string | undefined,
  instant: SQLWrapper,
  id: SQLWrapper,
  idSchema: z.ZodType = idField,
): { after: SQL | undefined; order: SQL[] } {
  const last = readCursor(cursor, z.tuple([instantSchema, idSchema]));
  const [beyond, direction] = first === 'newest' ? [sql`<`, desc] : [sql`>`, asc];
  return {
    after: last && sql`(${instant}, ${id}) ${beyond} (${last[0]}, ${last[1]})`,
    order: [direction(instant), direction(id)],
  };
}
