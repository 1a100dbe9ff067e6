import type { Log } from '#platform/log';
import type { Settings } from '#platform/settings';
import type { FileStore } from '../types';

import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import pLimit from 'p-limit';

import { withScratchFile } from '#platform/disk';
import { OperatorError } from '#platform/operatorError';
import { openAsStream } from '../disk';
import { putObject } from './putObject';
import { nullIfNoSuchKey, requestsTo, S3Error, textsIn } from './requests';

// Each holds its file, or one part of it, in memory so that it can be sent again.
const PUTS_AT_ONCE = 3;

/** Any S3-compatible store. */
export function createS3Store(bucketUrl: string, settings: Settings): FileStore {
  const request = requestsTo(bucketUrl, settings);
  const inTurn = pLimit(PUTS_AT_ONCE);

  return {
    put: (key, content) => inTurn(putObject, request, key, content),
    async get(key) {
      const response = await request('GET', key).catch(nullIfNoSuchKey);
      if (!response) return null;
      // A slow phone then holds neither memory nor the store's connection. An open file outlives its name.
      return withScratchFile(settings, async (file) => {
        await writeFile(file, response.body ?? '');
        return openAsStream(file);
      });
    },
    remove: async (key) => void (await request('DELETE', key).catch(nullIfNoSuchKey)),
    list: async (prefix) => textsIn(await (await request('GET', `?list-type=2&prefix=${prefix}`)).text(), 'Key'),
  };
}

function wrongSetting(error: unknown): string | undefined {
  if (!(error instanceof S3Error)) {
    const { cause } = error as { cause?: NodeJS.ErrnoException };
    return cause?.code === 'ENOTFOUND' ? 'S3_URL: There is no such host' : undefined;
  }
  if (error.status >= 500) return undefined;
  return error.status === 403
    ? `S3_ACCESS_KEY_ID: The keys are wrong, or may not list and read the bucket of S3_URL (${error.message})`
    : `S3_URL: There is no such bucket there, or not in S3_REGION (${error.message})`;
}

/**
 * Keys that may not list the bucket get 403 for a missing file, which could then never be told from a refused one.
 * A store that is merely down stops no start, since all but the documents work without it.
 */
export async function checkBucket(bucket: FileStore, log: Log): Promise<void> {
  const absent = randomUUID();
  try {
    await bucket.list(absent);
    await bucket.get(absent);
  } catch (err) {
    const cause = wrongSetting(err);
    if (cause) throw new OperatorError(cause);
    log.error({ err }, 'the file store of S3_URL does not answer');
  }
}
