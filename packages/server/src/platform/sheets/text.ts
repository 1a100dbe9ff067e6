import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';

import { DecodeStream } from 'encoding-sniffer';

const OPENING_BYTES = 16 * 1024;

export function readText(path: string, maxBytes = Infinity): AsyncIterable<string> {
  const bytes = createReadStream(path, { end: maxBytes - 1 });
  // A failure reaches whoever reads the text.
  return pipeline(bytes, new DecodeStream({ defaultEncoding: 'utf-8' }), () => undefined);
}

export function readOpening(path: string, maxBytes = OPENING_BYTES): Promise<string> {
  return text(readText(path, maxBytes));
}
