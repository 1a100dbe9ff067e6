import type { HttpContext } from './context';

import { CompressionStream, ReadableStream as WebStream } from 'node:stream/web';

type Pieces = AsyncIterable<string | Uint8Array>;

async function* bytesOf(c: HttpContext, pieces: Pieces): AsyncGenerator<Buffer<ArrayBuffer>> {
  try {
    for await (const piece of pieces) yield Buffer.from(piece);
  } catch (err) {
    c.var.platform.log.error({ err, requestId: c.var.requestId }, 'reply failed');
    // The status has gone out, so only a broken connection can say that the reply is not whole.
    c.env.outgoing.destroy();
  }
}

/** Makes each piece only as the client reads. */
export function streamReply(c: HttpContext, pieces: Pieces, given: Record<string, string>): Response {
  const plain = WebStream.from(bytesOf(c, pieces));
  const zipped = c.req.header('accept-encoding')?.includes('gzip') && plain.pipeThrough(new CompressionStream('gzip'));
  const headers = { ...given, Vary: 'Accept-Encoding', ...(zipped && { 'Content-Encoding': 'gzip' }) };
  return new Response((zipped || plain) as ReadableStream, { headers });
}
