import type { TypedResponse } from 'hono';
import type { Database } from '../../../platform/db';
import type { HttpContext } from '../../../platform/http';
import type { Board } from '../read/board';

import { gunzipSync, gzipSync } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import { perPlatform } from '../../../platform';
import { sha256 } from '../../../platform/hash';
import { boardAt, stampOf } from '../read/board';

const MAX_STORED_BYTES = 32 * 1024 * 1024;
const BOOKKEEPING_BYTES = 500;

interface Stored {
  gzipped: Uint8Array<ArrayBuffer>;
  /** Of the content, not the version, so that a list which a write did not touch still revalidates. */
  tag: string;
}

const repliesOf = perPlatform(
  () =>
    new LRUCache<string, Stored, () => unknown>({
      maxSize: MAX_STORED_BYTES,
      sizeCalculation: ({ gzipped }, key) => gzipped.length + key.length + BOOKKEEPING_BYTES,
      ignoreFetchAbort: true,
      async fetchMethod(_key, _stale, { context: compute }) {
        // Copied, because zlib's result is a view that would keep its whole work buffer alive.
        const gzipped = gzipSync(JSON.stringify(await compute()));
        return { gzipped: new Uint8Array(gzipped), tag: `W/"${sha256(gzipped).slice(0, 22)}"` };
      },
    }),
);

export function boardFor(c: HttpContext): Promise<Board> {
  return boardAt(c.get('platform'), c.get('user').priceVersion);
}

/**
 * Answers with JSON that is worked out once for each address and version of its commodity, or of all prices if it has
 * none. The version came with the session, so a write in any process shows on the next request. The reply must be the
 * same for every user; `variant` names anything else that it depends on.
 */
export async function storedReply<Body>(
  c: HttpContext,
  { commodityId, variant = '' }: { commodityId?: string; variant?: string },
  compute: (board: Board, db: Database) => Body | Promise<Body>,
): Promise<Response & TypedResponse<Body, 200, 'json'>> {
  const board = await boardFor(c);
  const replies = repliesOf(c.get('platform'));
  const key = `${stampOf(board, commodityId)} ${variant} ${c.env.incoming.url}`;
  const { gzipped, tag } =
    replies.get(key) ?? (await replies.forceFetch(key, { context: () => compute(board, c.get('platform').db) }));

  const headers = { ETag: tag, 'Cache-Control': 'private, no-cache', Vary: 'Accept-Encoding' };
  const json = { ...headers, 'Content-Type': 'application/json' };
  let response: Response;
  if (c.req.header('if-none-match')?.includes(tag)) response = new Response(null, { status: 304, headers });
  else if (c.req.header('accept-encoding')?.includes('gzip'))
    response = new Response(gzipped, { headers: { ...json, 'Content-Encoding': 'gzip' } });
  else response = new Response(gunzipSync(gzipped), { headers: json });
  return response as Response & TypedResponse<Body, 200, 'json'>;
}
