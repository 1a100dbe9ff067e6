import type { Database } from '#platform/db';
import type { Blanks } from '#schema/personalData';
import type { Words } from './writing';

import { eq } from 'drizzle-orm';

import { analyses, newsPosts } from '#schema/content';

type Piece = Words | 'id' | 'language' | 'summary' | 'published' | 'publishedAt' | 'editedAt';
type Call = 'kind' | 'commodityId' | `forecast${'Direction' | 'Low' | 'High'}` | 'unit' | 'horizonDays' | 'dueOn';
type Score = 'startLevel' | 'endLevel' | 'inRange' | 'actualDirection';
type Unsigned = Blanks<typeof newsPosts, Piece | 'category'> & Blanks<typeof analyses, Piece | Call | Score>;

/** What staff publish is the operator's and bears no name, so it stays and loses only the link to its author. */
export async function eraseContentOf(tx: Database, userId: string): Promise<void> {
  const unsigned: Unsigned = { authorId: null };
  for (const table of [newsPosts, analyses]) await tx.update(table).set(unsigned).where(eq(table.authorId, userId));
}

export async function exportContentOf(
  db: Database,
  userId: string,
): Promise<Record<'newsPosts' | 'analyses', object[]>> {
  const writtenIn = (table: typeof newsPosts | typeof analyses): Promise<Record<Words, string>[]> =>
    db
      .select({ id: table.id, title: table.title, body: table.body, publishedAt: table.publishedAt })
      .from(table)
      .where(eq(table.authorId, userId))
      .orderBy(table.publishedAt);
  return { newsPosts: await writtenIn(newsPosts), analyses: await writtenIn(analyses) };
}

export async function moveAnalysesToCommodity(tx: Database, fromId: string, toId: string): Promise<void> {
  await tx.update(analyses).set({ commodityId: toId }).where(eq(analyses.commodityId, fromId));
}
