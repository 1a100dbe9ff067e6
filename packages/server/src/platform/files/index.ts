import type { Log } from '../log';
import type { Settings } from '../settings';
import type { FileStore } from './types';

import path from 'node:path';

import { Refusal } from '@tarazu/domain/messages';
import { createDiskStore } from './disk';
import { createS3Store } from './s3';

export type { FileStore };

const SAFE_KEY = /^[\w-][\w.-]*$/;

export function createFileStore(settings: Settings, log: Log): FileStore {
  const store = settings.S3_URL
    ? createS3Store(settings.S3_URL, settings)
    : createDiskStore(path.join(settings.DATA_DIR, 'documents'));

  async function attempt<Result>(key: string, action: () => Promise<Result>): Promise<Result> {
    if (!SAFE_KEY.test(key)) throw new Refusal('missing', 'not_found');
    return action().catch((err: unknown) => {
      log.error({ err }, 'file store fault');
      throw new Refusal('unavailable', 'files_unavailable');
    });
  }

  return {
    put: (key, bytes) => attempt(key, () => store.put(key, bytes)),
    get: (key) => attempt(key, () => store.get(key)),
    remove: (key) => attempt(key, () => store.remove(key)),
  };
}
