// The service worker. It opens the app with no network, and fetches the rest of it while the link is spare.
import { chunk, difference } from 'es-toolkit';

import { holdLink, onSpareLink } from './link';

declare const self: ServiceWorkerGlobalScope & { __WB_MANIFEST: { url: string; revision: string | null }[] };

const RELEASE = self.__WB_MANIFEST;
const inScope = (path: string): string => self.registration.scope + path;

const PAGE = 'index.html';
const ICON = 'icon.svg';
const ASSETS = RELEASE.map(({ url }) => inScope(url)).filter((url) => url.startsWith(inScope('assets/')));
/** These run to megabytes, so they are kept only once used. */
const LARGE = /\/assets\/(large\/|.*pdf)/;
/** pdfkit and its font are fetched ahead only for those who print. */
const isForPapers = (url: string): boolean => /\/assets\/(paperPdf|NotoSans)/.test(url);
const AHEAD = ASSETS.filter((url) => url.endsWith('.js') && !LARGE.test(url) && !isForPapers(url));
const FOR_PAPERS = ASSETS.filter(isForPapers);
/** Of a browser's six connections. */
const FILES_AT_ONCE = 4;

const PAGE_CACHE = `page-${RELEASE.find(({ url }) => url === PAGE)?.revision}`;
/** Assets are named by their content, so a release downloads only those that it changed. */
const ASSET_CACHE = 'assets';
/** An empty cache, which exists until every screen can be opened offline. */
const INCOMPLETE = 'incomplete';

async function keptAssets(cache: Cache): Promise<string[]> {
  return (await cache.keys()).map(({ url }) => url);
}

async function fetchAhead(wanted: string[]): Promise<void> {
  const cache = await caches.open(ASSET_CACHE);
  for (const urls of chunk(difference(wanted, await keptAssets(cache)), FILES_AT_ONCE)) {
    await onSpareLink((signal) => cache.addAll(urls.map((url) => new Request(url, { signal, priority: 'low' }))));
  }
}

async function fetchWhatTheLastCopyHad(): Promise<void> {
  const hadPapers = (await keptAssets(await caches.open(ASSET_CACHE))).some(isForPapers);
  await fetchAhead(hadPapers ? [...AHEAD, ...FOR_PAPERS] : AHEAD);
}

async function install(): Promise<void> {
  await (await caches.open(PAGE_CACHE)).addAll([PAGE, ICON]);
  // A whole copy gives way only to another whole one. A first copy is of use at once.
  if (self.registration.active && !(await caches.has(INCOMPLETE))) await fetchWhatTheLastCopyHad();
  else await caches.open(INCOMPLETE);
  // The release is served from the next start on. An open page is never reloaded under its user.
  await self.skipWaiting();
}

async function takeOver(): Promise<void> {
  const cache = await caches.open(ASSET_CACHE);
  await Promise.all([
    ...difference(await caches.keys(), [PAGE_CACHE, ASSET_CACHE, INCOMPLETE]).map((name) => caches.delete(name)),
    ...difference(await keptAssets(cache), ASSETS).map((url) => cache.delete(url)),
    self.clients.claim(),
  ]);
}

/** A page asks for this at each lull, since the network can fail and the browser can stop its worker. */
async function completeCopy(): Promise<void> {
  await navigator.locks.request(PAGE_CACHE, { ifAvailable: true }, async (lock) => {
    if (!lock || !(await caches.has(INCOMPLETE))) return;
    await fetchAhead(AHEAD);
    await caches.delete(INCOMPLETE);
  });
}

async function keepPapers(): Promise<void> {
  await navigator.locks.request('papers', { ifAvailable: true }, (lock) => lock && fetchAhead(FOR_PAPERS));
}

async function serveAsset(event: FetchEvent): Promise<Response> {
  const cache = await caches.open(ASSET_CACHE);
  const kept = await cache.match(event.request.url);
  if (kept) return kept;

  const download = fetch(event.request);
  event.waitUntil(holdLink(download.then(async (reply) => reply.ok && cache.put(event.request.url, reply.clone()))));
  return download;
}

async function serveFromPageCache(path: string, request: Request): Promise<Response> {
  return (await caches.match(path, { cacheName: PAGE_CACHE })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('message', (event) =>
  event.waitUntil(event.data === 'keep-papers' ? keepPapers() : completeCopy()),
);
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.url.startsWith(inScope('assets/'))) event.respondWith(serveAsset(event));
  else if (request.url === inScope(ICON)) event.respondWith(serveFromPageCache(ICON, request));
  else if (request.mode === 'navigate') event.respondWith(serveFromPageCache(PAGE, request));
});
