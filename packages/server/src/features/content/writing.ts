import type { AnalysisChange, CallField, PostChange, Teaser } from '@tarazu/domain/content';
import type { Page } from '@tarazu/domain/input';
import type { AnalysisRow, PostRow } from '#schema/content';

import { pickBy } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { toPage } from '#platform/http';
import { summarise } from './summary';

type WritingRow = Omit<PostRow | AnalysisRow, 'body'>;

/** What staff put in their own words. A new field counts as such until it is named here. */
export type Words = Exclude<keyof (PostChange & AnalysisChange), CallField | Filing>;
type Filing = 'language' | 'category' | 'commodityId' | 'published';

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
export function alterations<Edit extends object>(stored: Record<keyof Edit, unknown>, change: Edit): Partial<Edit> {
  return pickBy(change, (value, name) => value !== undefined && value !== stored[name as keyof Edit]);
}

export function refuseIfEditedSince({ editedAt }: WritingRow, seen: string | null | undefined): void {
  if (seen === undefined || !editedAt) return;
  if (!seen || editedAt > new Date(seen)) throw new Refusal('conflict', 'edited_meanwhile');
}

/** What to store for those alterations. Readers are told of an edit, and not of a spell out of view. */
export function revision<Edit extends { body?: string; published?: boolean }>(
  altered: Edit,
  now: Date,
): Edit & { summary?: string; editedAt?: Date } {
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

export function toTeaserPage<Item extends Teaser>(teasers: Item[], limit: number): Page<Item> {
  return toPage(teasers, limit, ({ publishedAt, id }) => [publishedAt, id]);
}
