import type { NewPost, NewsQuery, Post, PostChange, PostTeaser } from '@tarazu/domain/content';
import type { Language } from '@tarazu/domain/format';
import type { Page, PageQuery } from '@tarazu/domain/input';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Caller } from '#platform/http';
import type { PostRow } from '#schema/content';

import { randomUUID } from 'node:crypto';

import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit, uniq } from 'es-toolkit';

import { isStaff } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { onlyRow } from '#platform/db';
import { pagedByTime } from '#platform/http';
import { newsPosts } from '#schema/content';
import { summarise } from './summary';
import { alterations, deedOf, refuseIfEditedSince, revision, toTeaser, toTeaserPage } from './writing';

const teaserColumns = omit(getTableColumns(newsPosts), ['body']);

function toPostTeaser(row: Omit<PostRow, 'body'>): PostTeaser {
  return { ...toTeaser(row), category: row.category };
}

function toPost(row: PostRow): Post {
  return { ...toPostTeaser(row), body: row.body, authorId: row.authorId };
}

async function newestTeasers(
  db: Database,
  where: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<PostTeaser[]> {
  const { after, order } = pagedByTime('newest', cursor, newsPosts.publishedAt, newsPosts.id);
  const rows = await db
    .select(teaserColumns)
    .from(newsPosts)
    .where(and(where, after))
    .orderBy(...order)
    .limit(limit + 1);
  return rows.map(toPostTeaser);
}

/** All the posts of one language, newest first, and then those of the next. A cursor starts with its language. */
export async function listNews(db: Database, query: NewsQuery, readerLanguage: Language): Promise<Page<PostTeaser>> {
  const languages = uniq([query.language ?? readerLanguage, ...LANGUAGES]);
  const reached = query.cursor ? languages.findIndex((language) => query.cursor?.startsWith(language)) : 0;
  if (reached < 0) throw new Refusal('invalid', 'cursor_invalid', { field: 'cursor' });

  const teasers: PostTeaser[] = [];
  for (const [step, language] of languages.slice(reached).entries()) {
    const where = and(
      eq(newsPosts.published, true),
      eq(newsPosts.language, language),
      query.category && eq(newsPosts.category, query.category),
    );
    const cursor = step === 0 ? query.cursor?.slice(language.length) : undefined;
    teasers.push(...(await newestTeasers(db, where, { cursor, limit: query.limit - teasers.length })));
    if (teasers.length > query.limit) break;
  }
  const { items, nextCursor } = toTeaserPage(teasers, query.limit);
  return { items, nextCursor: nextCursor && items.at(-1)?.language + nextCursor };
}

export async function listNewsForStaff(db: Database, query: PageQuery): Promise<Page<PostTeaser>> {
  return toTeaserPage(await newestTeasers(db, undefined, query), query.limit);
}

export async function getPost(db: Database, id: string, reader: Caller): Promise<Post> {
  const isVisible = isStaff(reader) ? undefined : eq(newsPosts.published, true);
  const [row] = await db
    .select()
    .from(newsPosts)
    .where(and(eq(newsPosts.id, id), isVisible));
  return toPost(orNotFound(row));
}

export async function findPublishedPost(db: Database, id: string): Promise<Post | undefined> {
  const [row] = await db
    .select()
    .from(newsPosts)
    .where(and(eq(newsPosts.id, id), eq(newsPosts.published, true)));
  return row && toPost(row);
}

export function changePost(
  platform: Platform,
  editor: Caller,
  id: string,
  change: PostChange,
  seenEditedAt?: string | null,
): Promise<Post> {
  const now = platform.now();
  return platform.transaction(async (tx) => {
    const [found] = await tx.select().from(newsPosts).where(eq(newsPosts.id, id)).for('update');
    const stored = orNotFound(found);
    const altered = alterations(stored, change);
    if (Object.keys(altered).length === 0) return toPost(stored);
    refuseIfEditedSince(stored, seenEditedAt);

    await recordStaffAction(tx, { action: `news_${deedOf(altered)}`, actorId: editor.id, at: now, newsPostId: id });
    return toPost(
      onlyRow(await tx.update(newsPosts).set(revision(altered, now)).where(eq(newsPosts.id, id)).returning()),
    );
  });
}

/** Sent again under the same id, it becomes an edit of the first. */
export async function publishPost(
  platform: Platform,
  author: Caller,
  { id = randomUUID(), seenEditedAt, ...post }: NewPost,
): Promise<Post> {
  const now = platform.now();
  const created = await platform.transaction(async (tx) => {
    const [row] = await tx
      .insert(newsPosts)
      .values({ ...post, id, summary: summarise(post.body), authorId: author.id, publishedAt: now })
      .onConflictDoNothing()
      .returning();
    if (row) await recordStaffAction(tx, { action: 'news_published', actorId: author.id, at: now, newsPostId: id });
    return row;
  });
  return created ? toPost(created) : changePost(platform, author, id, post, seenEditedAt);
}
