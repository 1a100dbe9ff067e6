import type { FileContent } from '../types';
import type { S3Request } from './requests';

import { noop } from 'es-toolkit';

import { S3Error, textsIn } from './requests';

// S3 takes 5 GB at once, or 10,000 parts.
const PART_BYTES = 32 * 2 ** 20;

type Parts = AsyncGenerator<Buffer<ArrayBuffer>, undefined>;

async function* inParts(content: FileContent): Parts {
  let [chunks, length]: [Uint8Array[], number] = [[], 0];
  for await (const chunk of content instanceof Uint8Array ? [content] : content) {
    chunks.push(chunk);
    length += chunk.length;
    if (length < PART_BYTES) continue;
    yield Buffer.concat(chunks);
    [chunks, length] = [[], 0];
  }
  if (length > 0) yield Buffer.concat(chunks);
}

async function putInParts(request: S3Request, key: string, first: Buffer<ArrayBuffer>, rest: Parts): Promise<void> {
  const [uploadId = ''] = textsIn(await (await request('POST', `${key}?uploads`)).text(), 'UploadId');
  const upload = `${key}?${new URLSearchParams({ uploadId })}`;
  const receipts: string[] = [];

  async function send(part: Buffer<ArrayBuffer>): Promise<void> {
    const number = receipts.length + 1;
    const { headers } = await request('PUT', `${upload}&partNumber=${number}`, part);
    receipts.push(`<Part><PartNumber>${number}</PartNumber><ETag>${headers.get('etag')}</ETag></Part>`);
  }

  try {
    await send(first);
    for await (const part of rest) await send(part);
    const reply = await request(
      'POST',
      upload,
      `<CompleteMultipartUpload>${receipts.join('')}</CompleteMultipartUpload>`,
    );
    // S3 answers 200 before it has joined the parts, and tells of a failure in the body.
    const outcome = await reply.text();
    if (textsIn(outcome, 'Error').length > 0) throw new S3Error(reply.status, outcome);
  } catch (error) {
    await request('DELETE', upload).catch(noop);
    throw error;
  }
}

export async function putObject(request: S3Request, key: string, content: FileContent): Promise<void> {
  const parts = inParts(content);
  try {
    const { value: first = Buffer.alloc(0) } = await parts.next();
    await (first.length < PART_BYTES ? request('PUT', key, first) : putInParts(request, key, first, parts));
  } finally {
    await parts.return(undefined);
  }
}
