import type { HttpContext } from '#platform/http';
import type { LaneRules } from './lane';

import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { perPlatform } from '#platform';
import { sha256 } from '#platform/hash';
import { clientAddress } from '#platform/http';
import { createLane } from './lane';

const MAX_KEPT_BYTES = 16 * 1024 * 1024;
const BOOKKEEPING_BYTES = 500;

const TEXT_LANE: LaneRules = { share: 0.2, maxWaiting: 500, maxWaitingEach: 50 };
export const PICTURE_LANE: LaneRules = { share: 0.2, maxWaiting: 30, maxWaitingEach: 6 };

export const HTML = 'text/html; charset=utf-8';

const compress = promisify(gzip);
const expand = promisify(gunzip);

interface Kept {
  bytes: Uint8Array<ArrayBuffer>;
  tag: string;
}

type Shelf = (c: HttpContext, key: string, make: () => Promise<Buffer>) => Kept | Promise<Kept>;

/** What is kept is sent at once. Anything else is made in a lane, so that strangers get only a share of the server. */
function createShelf(rules: LaneRules): Shelf {
  const lane = createLane(rules);
  const kept = new LRUCache<string, Kept, () => Promise<Buffer>>({
    maxSize: MAX_KEPT_BYTES,
    sizeCalculation: ({ bytes }, key) => bytes.length + key.length + BOOKKEEPING_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: make }) {
      const made = await make();
      return { bytes: new Uint8Array(made), tag: `W/"${sha256(made)}"` };
    },
  });
  return (c, key, make) => kept.get(key) ?? kept.forceFetch(key, { context: () => lane(clientAddress(c), make) });
}

const shelvesOf = perPlatform(() => ({ texts: createShelf(TEXT_LANE), pictures: createShelf(PICTURE_LANE) }));

/** A cache has to ask each time, so that a link which is taken back, or a site that is closed, is gone at once. */
function headersOf({ tag }: Kept, contentType: string): Record<string, string> {
  return { ETag: tag, 'Cache-Control': 'no-cache', 'Content-Type': contentType };
}

function ifUnchanged(c: HttpContext, { tag }: Kept, headers: Record<string, string>): Response | undefined {
  const isUnchanged = c.env.incoming.headers['if-none-match']?.includes(tag);
  return isUnchanged ? new Response(null, { status: 304, headers }) : undefined;
}

export async function textReply(
  c: HttpContext,
  key: string,
  contentType: string,
  write: () => Promise<string>,
  status = 200,
): Promise<Response> {
  const kept = await shelvesOf(c.var.platform).texts(c, key, async () => compress(await write()));
  const headers = headersOf(kept, contentType);
  c.env.outgoing.setHeader('Vary', 'Accept-Encoding');
  const unchanged = status === 200 && ifUnchanged(c, kept, headers);
  if (unchanged) return unchanged;
  return c.env.incoming.headers['accept-encoding']?.includes('gzip')
    ? new Response(kept.bytes, { status, headers: { ...headers, 'Content-Encoding': 'gzip' } })
    : new Response(await expand(kept.bytes), { status, headers });
}

export async function pictureReply(c: HttpContext, key: string, draw: () => Promise<Buffer>): Promise<Response> {
  const kept = await shelvesOf(c.var.platform).pictures(c, key, draw);
  const headers = headersOf(kept, 'image/png');
  return ifUnchanged(c, kept, headers) ?? new Response(kept.bytes, { headers });
}
