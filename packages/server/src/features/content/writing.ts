import type { Teaser } from '@tarazu/domain/content';
import type { SQL } from 'drizzle-orm';
import type { analyses, AnalysisRow, newsPosts, PostRow } from '../../schema/content';

import { desc, sql } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import * as z from 'zod';

import { idField } from '@tarazu/domain/input';
import { summarise } from './summary';

type WritingTable = typeof newsPosts | typeof analyses;
type WritingRow = Omit<PostRow | AnalysisRow, 'body'>;

export function toTeaser({ id, language, title, summary, published, publishedAt, editedAt }: WritingRow): Teaser {
  return {
    id,
    language,
    title,
    summary,
    published,
    publishedAt: publishedAt.toISOString(),
    editedAt: editedAt?.toISOString() ?? null,
  };
}

/** The fields that a change really alters. An editor sends them all, altered or not. */
export function alterations<Change extends object>(
  stored: Record<keyof Change, unknown>,
  change: Change,
): Partial<Change> {
  return pickBy(change, (value, name) => value !== undefined && value !== stored[name as keyof Change]);
}

/** What to store for those alterations. Readers are told of an edit, and not of a spell out of view. */
export function revision<Change extends { body?: string; published?: boolean }>(
  altered: Change,
  now: Date,
): Change & { summary?: string; editedAt?: Date } {
  return {
    ...altered,
    summary: altered.body === undefined ? undefined : summarise(altered.body),
    editedAt: Object.keys(altered).some((name) => name !== 'published') ? now : undefined,
  };
}

/** How the staff log names those alterations. */
export function deedOf({ published }: { published?: boolean }): 'published' | 'removed' | 'edited' {
  if (published === undefined) return 'edited';
  return published ? 'published' : 'removed';
}

const LAST_INSTANT = Date.UTC(9999, 0);

/** Where a page of a newest-first list ended. */
export const placeSchema = z.object({ at: z.int().min(0).max(LAST_INSTANT), id: idField });
type Place = z.infer<typeof placeSchema>;

export function placeOf({ publishedAt, id }: Teaser): Place {
  return { at: Date.parse(publishedAt), id };
}

export function newestFirst(table: WritingTable): SQL[] {
  return [desc(table.publishedAt), desc(table.id)];
}

export function olderThan(table: WritingTable, place: Place | undefined): SQL | undefined {
  return place && sql`(${table.publishedAt}, ${table.id}) < (${new Date(place.at).toISOString()}, ${place.id})`;
}
