import type { Page, PageQuery } from '@tarazu/domain/input';

import * as z from 'zod';

import { Refusal } from '@tarazu/domain/messages';

/** A cursor is the sort key of the last row sent. It comes back from outside, so it is checked like any input. */
export function readCursor<Key>(cursor: string | undefined, keySchema: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid', 'cursor_invalid', { field: 'cursor' });
  }
}

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Takes the rows of a query that asked for `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last === undefined ? null : writeCursor(keyOf(last)),
  };
}

/** For a list that is too short to need pages. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** For a list that is already whole in memory, such as ranked search results. */
export function pageOfList<Item>(items: Item[], { limit, cursor }: PageQuery): Page<Item> {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  return toPage(items.slice(start, start + limit + 1), limit, () => start + limit);
}
