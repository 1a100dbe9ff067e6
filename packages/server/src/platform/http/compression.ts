import type { MiddlewareHandler } from 'hono';

import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const WORTH_COMPRESSING_BYTES = 1024;
const gzipAsync = promisify(gzip);

/** Hono's `compress` cannot see a JSON reply's length, so it would stream even the smallest through zlib. */
export const compressReplies: MiddlewareHandler = async (c, next) => {
  await next();
  // A reply that varies has chosen its own encoding. Node's headers are asked first, as building the reply's is slow.
  if (c.env.outgoing.hasHeader('vary') || !c.req.header('accept-encoding')?.includes('gzip')) return;
  const { headers, status } = c.res;
  if (headers.has('vary') || !headers.get('content-type')?.startsWith('application/json')) return;

  const plain = Buffer.from(await c.res.arrayBuffer());
  const worthIt = plain.length >= WORTH_COMPRESSING_BYTES;
  headers.set('vary', 'Accept-Encoding');
  headers.delete('content-length');
  if (worthIt) headers.set('content-encoding', 'gzip');
  c.res = undefined;
  c.res = new Response(worthIt ? await gzipAsync(plain) : plain, { status, headers });
};
