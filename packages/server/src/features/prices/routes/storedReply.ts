import type { TypedResponse } from 'hono';
import type { Database } from '#platform/db';
import type { HttpContext } from '#platform/http';
import type { Board } from '../read/board';

import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { perPlatform } from '#platform';
import { sha256 } from '#platform/hash';
import { currentBoard, stampOf } from '../read/board';

/** The embedded database shares this process's memory. */
const MAX_STORED_BYTES = { postgres: 16 * 2 ** 20, embedded: 6 * 2 ** 20 };
const BOOKKEEPING_BYTES = 500;
const TAG_LENGTH = 22;
/** A third of the usual level's time, for 7% more bytes. */
const GZIP_LEVEL = 3;

interface Stored {
  gzipped: Uint8Array<ArrayBuffer>;
  /** Of the content, not the version, so that a list which a write did not touch still revalidates. */
  tag: string;
}

/** A reply must be the same for every user. */
interface Dependence {
  /** Without one, a write to any commodity makes the reply stale. */
  commodityId?: string;
  /** Whatever it depends on besides its address and the prices. */
  variant?: string;
}

type Content = string | Buffer;
type JsonReply<Body> = Promise<Response & TypedResponse<Body, 200, 'json'>>;
type Compute<Body> = (board: Board, db: Database) => Body | Promise<Body>;

const gzipAsync = promisify(gzip);

async function pack(content: Content): Promise<Stored> {
  const gzipped = await gzipAsync(content, { level: GZIP_LEVEL });
  // Copied, because zlib's result is a view that would keep its whole work buffer alive.
  return { gzipped: new Uint8Array(gzipped), tag: `W/"${sha256(gzipped).slice(0, TAG_LENGTH)}"` };
}

/** A promise stands in for a reply while it is made. The cache's own `fetch` would add a twentieth to a list's time. */
const storeOf = perPlatform(({ engine }) => {
  const replies = new LRUCache<string, Stored | Promise<Stored>>({
    maxSize: MAX_STORED_BYTES[engine.kind],
    sizeCalculation: (reply, key) =>
      (reply instanceof Promise ? 0 : reply.gzipped.length) + key.length + BOOKKEEPING_BYTES,
  });
  return (key: string, make: () => Promise<Stored>) => {
    const kept = replies.get(key);
    if (kept) return kept;
    const making = make();
    replies.set(key, making);
    making.then(
      (stored) => replies.set(key, stored),
      () => replies.delete(key),
    );
    return making;
  };
});

/** Answers with text that is worked out and compressed once for each address and version of the prices behind it. */
export async function storedText(
  c: HttpContext,
  { commodityId, variant = '' }: Dependence,
  contentType: string,
  compute: Compute<Content>,
): Promise<Response> {
  const platform = c.get('platform');
  const board = await currentBoard(platform);
  const key = `${stampOf(board, commodityId)} ${variant} ${c.env.incoming.url}`;
  const { gzipped, tag } = await storeOf(platform)(key, async () => pack(await compute(board, platform.db)));

  c.env.outgoing.setHeader('Vary', 'Accept-Encoding');
  const asked = c.env.incoming.headers;
  const headers: Record<string, string> = { ETag: tag, 'Cache-Control': 'private, no-cache' };
  if (asked['if-none-match']?.includes(tag)) return new Response(null, { status: 304, headers });
  headers['Content-Type'] = contentType;
  if (!asked['accept-encoding']?.includes('gzip')) return new Response(gunzipSync(gzipped), { headers });
  headers['Content-Encoding'] = 'gzip';
  return new Response(gzipped, { headers });
}

/** For a body that is JSON already. */
export function storedJson(c: HttpContext, dependence: Dependence, compute: Compute<Content>): JsonReply<never> {
  return storedText(c, dependence, 'application/json', compute) as JsonReply<never>;
}

export function storedReply<Body>(c: HttpContext, dependence: Dependence, compute: Compute<Body>): JsonReply<Body> {
  return storedJson(c, dependence, async (board, db) => JSON.stringify(await compute(board, db)));
}
