import type { Settings } from '../settings';
import type { FileStore } from './types';

import { AwsClient } from 'aws4fetch';

const TIMEOUT_MS = 30_000;

/** Any S3-compatible store. `bucketUrl` is the bucket's own address, in path or host style. */
export function createS3Store(bucketUrl: string, settings: Settings): FileStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID ?? '',
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY ?? '',
    retries: 2,
  });

  // The reply is read whole, so that the time limit never cuts off a slow phone's download.
  async function request(method: string, key: string, body?: Uint8Array<ArrayBuffer>): Promise<Blob | null> {
    const url = `${bucketUrl.replace(/\/$/, '')}/${key}`;
    const response = await client.fetch(url, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const reply = await response.blob();
    if (response.ok) return reply;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`The file store answered ${method} with ${response.status}`);
  }

  return {
    put: async (key, bytes) => void (await request('PUT', key, bytes)),
    get: async (key) => (await request('GET', key))?.stream() ?? null,
    remove: async (key) => void (await request('DELETE', key)),
  };
}
