/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Post, PostTeaser } from '@tarazu/domain/content';
import type { Page, PageFinder, Visit } from '../page';

import { idField } from '@tarazu/domain/input';
import { findPublishedPost, listNews } from '#features/content';
import { sha256 } from '#platform/hash';
import { Title } from '../parts/blocks';
import { Posts, publishedOn } from '../parts/lists';
import { drawMarkdown } from '../parts/markdown';
import { postPath } from '../paths';

const LISTED_POSTS = 30;
const ID_LENGTH = 36;

function composeNews(visit: Visit, posts: PostTeaser[]): Page {
  const { t } = visit;
  const [title, description] = [t('pages.news.title'), t('pages.news.description')];
  return {
    title,
    description,
    card: { title, subtitle: description, text: posts[0]?.title },
    trail: [],
    action: { screen: 'news', label: t('pages.news.action') },
    body: (
      <>
        <Title title={title} subtitle={description} />
        {posts.length > 0 ? <Posts visit={visit} items={posts} /> : <p class="note">{t('pages.news.empty')}</p>}
      </>
    ),
  };
}

export const findNews: PageFinder = async (visit) => {
  const { items } = await listNews(visit.platform.db, { limit: LISTED_POSTS }, visit.language);
  return { path: '/news', stamp: sha256(JSON.stringify(items)), compose: () => composeNews(visit, items) };
};

function composePost(visit: Visit, post: Post): Page {
  const { t } = visit;
  return {
    title: post.title,
    description: post.summary || post.title,
    card: { title: t('pages.news.title'), subtitle: publishedOn(visit, post), text: post.title },
    trail: [{ label: t('pages.news.short'), path: '/news' }],
    action: { screen: `news/${post.id}`, label: t('pages.news.action') },
    body: (
      <article>
        <h1 lang={post.language}>{post.title}</h1>
        <p class="hint">{publishedOn(visit, post)}</p>
        <div class="prose" lang={post.language}>
          {drawMarkdown(post.body)}
        </div>
      </article>
    ),
  };
}

export const findPost: PageFinder = async (visit, params) => {
  const id = idField.safeParse(params.post?.slice(-ID_LENGTH)).data;
  const post = id && (await findPublishedPost(visit.platform.db, id));
  if (!post) return undefined;
  return { path: postPath(post), stamp: sha256(JSON.stringify(post)), compose: () => composePost(visit, post) };
};
