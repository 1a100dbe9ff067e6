import type { Log } from '../log';
import type { Settings } from '../settings';
import type { FileStore } from './types';

import path from 'node:path';

import { Refusal } from '@tarazu/domain/messages';
import { diskFullRefusal, isDiskFull } from '../disk';
import { createDiskStore } from './disk';
import { checkBucket, createS3Store } from './s3';

export type { FileStore };
export { contentOf, createDiskStore } from './disk';

const SAFE_KEY = /^[\w-][\w.-]*$/;

export async function openFileStore(settings: Settings, log: Log): Promise<FileStore> {
  const store = settings.S3_URL
    ? createS3Store(settings.S3_URL, settings)
    : createDiskStore(path.join(settings.DATA_DIR, 'documents'));
  if (settings.S3_URL) await checkBucket(store, log);

  async function attempt<Result>(key: string, action: () => Promise<Result>): Promise<Result> {
    if (!SAFE_KEY.test(key)) throw new Refusal('missing', 'not_found');
    return action().catch((err: unknown) => {
      if (isDiskFull(err)) throw diskFullRefusal(log, { err });
      log.error({ err }, 'file store fault');
      throw new Refusal('unavailable', 'files_unavailable');
    });
  }

  return {
    put: (key, content) => attempt(key, () => store.put(key, content)),
    get: (key) => attempt(key, () => store.get(key)),
    remove: (key) => attempt(key, () => store.remove(key)),
    list: (prefix) => attempt(prefix, () => store.list(prefix)),
  };
}
