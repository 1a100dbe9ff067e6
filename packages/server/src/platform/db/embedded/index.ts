import type { Layout } from '#platform/layout';
import type { Log } from '#platform/log';
import type { Engine } from '../engine';

import { mkdir, realpath, rm } from 'node:fs/promises';
import path from 'node:path';

import { inReadTransaction } from '../engine';
import { copyWhileRunning, sizeOf } from './folder';
import { lockFolder } from './folderLock';
import { giveWay } from './giveWay';
import { clearWorkshop } from './rewrite';
import { rewriteTables, startFreshLog } from './scrub';
import { startThread } from './thread';
import { createUpkeep } from './upkeep';

const TIDY_EVERY_MS = 60_000;
const MEASURE_LOG_EVERY_MS = 3000;

export const databaseFolderIn = (dataDir: string): string => path.join(dataDir, 'database');

export async function openEmbeddedEngine(dataDir: string, layout: Layout, log: Log): Promise<Engine> {
  const named = databaseFolderIn(dataDir);
  await mkdir(named, { recursive: true, mode: 0o700 });
  const folder = await realpath(named);
  const copy = `${folder}.snapshot`;
  const removeCopy = (): Promise<void> => rm(copy, { recursive: true, force: true });

  const unlock = await lockFolder(folder);
  await removeCopy();
  const { pool, stop, died } = await startThread({ folder, durable: true }, layout, log);
  await clearWorkshop(pool);
  const upkeep = createUpkeep(pool, folder);
  const every = (ms: number, task: () => Promise<void>): NodeJS.Timeout =>
    setInterval(() => task().catch((err: unknown) => pool.ending || log.error({ err }, 'database upkeep failed')), ms);
  const timers = [every(TIDY_EVERY_MS, upkeep.tidy), every(MEASURE_LOG_EVERY_MS, upkeep.checkpointIfDue)];

  return {
    kind: 'embedded',
    pool,
    died,
    giveWay: () => giveWay(pool),
    tidy: upkeep.tidy,
    async scrub(scrubbing) {
      await rewriteTables(pool, scrubbing);
      await upkeep.afterCheckpoint(() => startFreshLog(pool, folder));
    },
    alone: (work) => work(),
    // A long read would hold the only connection, so it reads a copy.
    async readSnapshot(read, requireRoom) {
      try {
        await upkeep.afterCheckpoint(async () => {
          requireRoom(await sizeOf(folder));
          await copyWhileRunning(folder, copy);
        });
        const snapshot = await startThread({ folder: copy, durable: false }, layout, log);
        return await inReadTransaction(snapshot.pool, read).finally(snapshot.stop);
      } finally {
        await removeCopy();
      }
    },
    async close() {
      timers.forEach(clearInterval);
      await stop();
      await unlock();
    },
  };
}
