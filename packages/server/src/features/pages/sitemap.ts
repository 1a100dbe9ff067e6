import type { Day } from '@tarazu/domain/days';
import type { Visit } from './page';

import { eq, sql } from 'drizzle-orm';
import { chunk, escape } from 'es-toolkit';

import { dayInIndia } from '@tarazu/domain/days';
import { LANGUAGES } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { newsPosts } from '#schema/content';
import { urlOf } from './addresses';
import { cropsOf } from './listed';
import { cropPath, mandiPath, postPath, pricePath, statePath } from './paths';

/** The protocol allows 50,000 and 50 MB. A smaller file holds the server up for less time. */
const MAX_URLS = 10_000;

/** A path, and the day on which its page last changed. */
type Entry = [path: string, changedOn: Day];

async function listEntries(visit: Visit): Promise<Entry[]> {
  const entries = new Map(['/', '/crops', '/news'].map((path) => [path, visit.today]));
  function add(path: string, day: Day): void {
    if (day > (entries.get(path) ?? '')) entries.set(path, day);
  }

  const { id, title, publishedAt, editedAt, published } = newsPosts;
  const posts = await visit.platform.db
    .select({ id, title, publishedAt, editedAt })
    .from(newsPosts)
    .where(eq(published, true))
    .orderBy(publishedAt, id);
  for (const post of posts) add(postPath(post), dayInIndia(post.editedAt ?? post.publishedAt));

  for (const { commodity, byState } of cropsOf(visit.board)) {
    for (const [state, series] of byState) {
      const newest = series[0]?.latestDate ?? '';
      for (const path of [cropPath(visit, commodity), cropPath(visit, commodity, state), statePath(state)])
        add(path, newest);
      for (const one of series) {
        add(mandiPath(visit, one.mandi), one.latestDate);
        add(pricePath(visit, one), one.latestDate);
      }
    }
  }
  return [...entries];
}

/** Changes with the prices, and with any post however old. */
export async function sitemapStamp({ platform, board }: Visit): Promise<string> {
  const { id, title, editedAt, published } = newsPosts;
  const [posts] = await platform.db
    .select({ digest: sql<string | null>`md5(string_agg(concat(${id}, ${title}, ${editedAt}), '' order by ${id}))` })
    .from(newsPosts)
    .where(eq(published, true));
  return `${board.version} ${posts?.digest}`;
}

function xmlFile(root: string, children: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">\n${children.join('\n')}\n</${root}>\n`;
}

/** One part, counted from 1. With none named, the whole sitemap if it fits one file, or else the index of its parts. */
export async function sitemapXml(visit: Visit, part?: number): Promise<string> {
  const { platform } = visit;
  const parts = chunk(await listEntries(visit), Math.floor(MAX_URLS / LANGUAGES.length));
  if (part === undefined && parts.length > 1) {
    const files = parts.map((_, index) => `${platform.settings.PUBLIC_URL}/sitemap-${index + 1}.xml`);
    return xmlFile(
      'sitemapindex',
      files.map((url) => `<sitemap><loc>${escape(url)}</loc></sitemap>`),
    );
  }
  const urls = orNotFound(parts[(part ?? 1) - 1]).flatMap(([path, day]) =>
    LANGUAGES.map(
      (language) => `<url><loc>${escape(urlOf({ platform, language }, path))}</loc><lastmod>${day}</lastmod></url>`,
    ),
  );
  return xmlFile('urlset', urls);
}

/** A trade's page is allowed, so that a crawler can read its "noindex" and a chat can preview it. */
export function robotsText({ directory, platform }: Visit): string {
  if (!directory.isOpen) return 'User-agent: *\nDisallow: /\n';
  return [
    'User-agent: *',
    ...LANGUAGES.flatMap((language) => [`Disallow: /${language}/search`, `Allow: /${language}/`]),
    'Allow: /sitemap',
    'Disallow: /',
    `\nSitemap: ${platform.settings.PUBLIC_URL}/sitemap.xml\n`,
  ].join('\n');
}
