// All that can be read without a token. None of it is part of the API, and no route here ever learns who is asking.
import type { Language } from '@tarazu/domain/format';
import type { Handler } from 'hono';
import type { HttpContext, HttpEnv } from '#platform/http';
import type { FoundPage, PageFinder, Visit } from './page';

import { mapValues } from 'es-toolkit';
import { Hono } from 'hono';

import { BASE_LANGUAGE, LANGUAGES } from '@tarazu/domain/format';
import { orNotFound } from '@tarazu/domain/messages';
import { clientAddress } from '#platform/http';
import { cardPath, hrefOf } from './addresses';
import { drawCard } from './cards/drawCard';
import { startVisit } from './page';
import { renderDocument } from './parts/Document';
import { HTML, pictureReply, textReply } from './replies';
import { robotsText, sitemapStamp, sitemapXml } from './sitemap';
import { findCrop, findCropInState, findCrops } from './views/crop';
import { findFront } from './views/front';
import { missingPage } from './views/missing';
import { findNews, findPost } from './views/news';
import { findMandi, findState } from './views/place';
import { findPrice } from './views/price';
import { findSearch } from './views/search';
import { findTrade } from './views/trade';

const PAGES: Record<string, PageFinder> = {
  '/': findFront,
  '/search': findSearch,
  '/crops': findCrops,
  '/crop/:crop': findCrop,
  '/crop/:crop/:state': findCropInState,
  '/mandi/:state': findState,
  '/mandi/:state/:mandi': findMandi,
  '/mandi/:state/:mandi/:crop': findPrice,
  '/news': findNews,
  '/news/:post': findPost,
  '/trade/:key': findTrade,
};

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

async function admit(c: HttpContext, language: Language): Promise<Visit> {
  // Counted apart from sign-in, which a crawler would otherwise use up for everyone who shares its address.
  await c.var.platform.limits.spendVisit(`pages ${clientAddress(c)}`);
  return startVisit(c.var.platform, language);
}

function keyOf({ language, today, board }: Visit, { stamp, path, search }: Omit<FoundPage, 'compose'>): string {
  return [language, today, board.catalogue.version, stamp, path, search].join(' ');
}

function sendPage(c: HttpContext, visit: Visit, found: FoundPage, status?: number): Promise<Response> {
  c.env.outgoing.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  return textReply(
    c,
    keyOf(visit, found),
    HTML,
    async () => renderDocument(visit, found, await found.compose()),
    status,
  );
}

function lookUp(c: HttpContext, visit: Visit, find: PageFinder): ReturnType<PageFinder> {
  const slugs = mapValues(c.req.param(), (slug) => slug.toLowerCase());
  return visit.directory.isOpen ? find(visit, { ...slugs, q: c.req.query('q') }) : undefined;
}

function pageHandler(language: Language, find: PageFinder): Handler<HttpEnv> {
  return async (c) => {
    const visit = await admit(c, language);
    const found = await lookUp(c, visit, find);
    if (!found) return sendPage(c, visit, missingPage(visit, find === findTrade), 404);
    if (c.req.path !== `/${language}${found.path}`)
      return c.redirect(hrefOf(visit, found.path) + (found.search ?? ''), 301);
    return sendPage(c, visit, found);
  };
}

function cardHandler(language: Language, find: PageFinder): Handler<HttpEnv> {
  return async (c) => {
    const visit = await admit(c, language);
    const found = orNotFound(await lookUp(c, visit, find));
    c.env.outgoing.setHeader('X-Robots-Tag', 'noindex');
    return pictureReply(c, keyOf(visit, found), async () => drawCard(visit, orNotFound((await found.compose()).card)));
  };
}

async function sendSitemap(c: HttpContext, part?: number): Promise<Response> {
  const visit = await admit(c, BASE_LANGUAGE);
  if (!visit.directory.isOpen) return c.notFound();
  const key = keyOf(visit, { path: `sitemap ${part}`, stamp: await sitemapStamp(visit) });
  return textReply(c, key, 'application/xml', () => sitemapXml(visit, part));
}

export const siteRoutes = new Hono<HttpEnv>()
  .get('/robots.txt', async (c) => c.text(robotsText(await admit(c, BASE_LANGUAGE))))
  .get('/sitemap.xml', (c) => sendSitemap(c))
  .get('/:file{sitemap-\\d+\\.xml}', (c) => sendSitemap(c, Number(c.req.param('file').replace(/\D/g, ''))));

for (const language of LANGUAGES) {
  const pages = Object.entries(PAGES);
  for (const [path, find] of pages) siteRoutes.get(`/${language}${cardPath(path)}`, cardHandler(language, find));
  for (const [path, find] of pages)
    siteRoutes.on('GET', [`/${language}${path}`, `/${language}${path}/`], pageHandler(language, find));
  siteRoutes.get(`/${language}`, pageHandler(language, findFront));
  siteRoutes.get(
    `/${language}/*`,
    pageHandler(language, () => undefined),
  );
}
