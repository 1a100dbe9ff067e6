import type { Platform } from '.';
import type { Job } from './jobs';
import type { Layout } from './layout';
import type { Log } from './log';
import type { Settings } from './settings';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { createDatabase, createTransactionRunner } from './db';
import { openEmbeddedEngine } from './db/embedded';
import { openPostgresEngine } from './db/postgres';
import { sweepScratch } from './disk';
import { createInProcessBus } from './events/inProcess';
import { createPostgresBus } from './events/postgres';
import { openFileStore } from './files';
import { openJobQueue } from './jobs';
import { loadLanguages } from './languages';
import { createLimits } from './limits';
import { createLog } from './log';
import { createMailer } from './mail';
import { socketPushSender } from './push/socket';
import { createKannelSender } from './sms/kannel';

export interface PlatformOptions {
  settings: Settings;
  layout: Layout;
  log?: Log;
  now?: () => Date;
}

/** Connects and migrates. It serves nothing and runs no job. */
export async function openPlatform(options: PlatformOptions, knownJobs: Job[]): Promise<Platform> {
  await loadLanguages();
  const { settings, layout, log = createLog(settings.LOG_LEVEL), now = () => new Date() } = options;
  const { DATABASE_URL } = settings;
  await sweepScratch(settings);
  const files = await openFileStore(settings, log);
  const engine = DATABASE_URL
    ? await openPostgresEngine(DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : await openEmbeddedEngine(settings.DATA_DIR, layout, log);
  const events = DATABASE_URL ? createPostgresBus(DATABASE_URL, log) : createInProcessBus();
  const db = createDatabase(engine.pool);

  const jobs = await engine
    .alone(async () => {
      await migrate(db, { migrationsFolder: layout.migrations });
      return openJobQueue(engine.pool, knownJobs, log);
    })
    .catch(async (error: unknown) => {
      await engine.close();
      throw error;
    });

  return {
    settings,
    layout,
    log,
    now,
    engine,
    db,
    transaction: createTransactionRunner(engine.pool, events),
    events,
    jobs,
    files,
    limits: createLimits(engine.pool, settings),
    mail: createMailer(settings),
    sms: createKannelSender(settings),
    push: socketPushSender,
    async close() {
      await jobs.close();
      await engine.close();
    },
  };
}
