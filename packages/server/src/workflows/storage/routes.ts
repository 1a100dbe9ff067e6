import type { Storage } from '@tarazu/domain/storage';
import type { Platform } from '#platform';

import { storageSchema } from '@tarazu/domain/storage';
import { backupPlaceOf } from '#platform/disk';
import { allow, createRouter, jsonReply, route } from '#platform/http';
import { readRuns, requestBackup } from '../backup';
import { listDisks } from './disks';

async function readStorage({ db, settings }: Platform): Promise<Storage> {
  return {
    disks: listDisks(settings),
    place: backupPlaceOf(settings),
    kept: settings.BACKUPS_KEPT,
    ...(await readRuns(db)),
  };
}

export const storageRoutes = createRouter()
  .openapi(
    route('get', '/staff/storage', allow('admin'), {
      summary: 'Recent backups, and the space left on the server’s disks',
      responses: jsonReply(storageSchema),
    }),
    async (c) => c.json(await readStorage(c.var.platform), 200),
  )
  .openapi(
    route('post', '/staff/backups', allow('admin'), {
      summary: 'Start a backup now, unless one is under way. It replaces today’s',
      responses: jsonReply(storageSchema),
    }),
    async (c) => {
      await requestBackup(c.var.platform);
      return c.json(await readStorage(c.var.platform), 200);
    },
  );
