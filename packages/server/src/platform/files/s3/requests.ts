import type { Settings } from '#platform/settings';

import { AwsClient } from 'aws4fetch';
import { DomUtils, parseDocument } from 'htmlparser2';

const TIMEOUT_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 250;

/** `address` is what follows the bucket's own: a key, a query or both. */
export type S3Request = (method: string, address: string, body?: Uint8Array<ArrayBuffer> | string) => Promise<Response>;

export function textsIn(xml: string, tag: string): string[] {
  return DomUtils.getElementsByTagName(tag, parseDocument(xml, { xmlMode: true })).map(DomUtils.textContent);
}

export class S3Error extends Error {
  /** Such as NoSuchKey or NoSuchBucket, which share a status. */
  readonly reason: string | undefined;

  constructor(
    readonly status: number,
    xml: string,
  ) {
    const [reason] = textsIn(xml, 'Code');
    super(`The file store answered ${status} ${reason ?? 'with no reason'}`);
    this.reason = reason;
  }
}

export function nullIfNoSuchKey(error: unknown): null {
  if (error instanceof S3Error && error.reason === 'NoSuchKey') return null;
  throw error;
}

/** `bucketUrl` is the bucket's own address, in path or host style. */
export function requestsTo(bucketUrl: string, settings: Settings): S3Request {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });

  return async (method, address, body) => {
    const signal = AbortSignal.timeout(TIMEOUT_MS + Math.ceil((body?.length ?? 0) / SLOWEST_BYTES_PER_MS));
    const response = await client.fetch(`${bucketUrl.replace(/\/$/, '')}/${address}`, { method, body, signal });
    if (!response.ok) throw new S3Error(response.status, await response.text());
    return response;
  };
}
