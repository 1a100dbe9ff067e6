import type { Day } from '@tarazu/domain/days';
import type PgBoss from 'pg-boss';
import type { Database, Engine, RunTransaction, Transaction } from './db';
import type { EventBus } from './events';
import type { FileStore } from './files';
import type { Layout } from './layout';
import type { Limits } from './limits';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { PushSender } from './push';
import type { Settings } from './settings';
import type { SmsSender } from './sms';

import { dayInIndia } from '@tarazu/domain/days';

/** A job can run again after a crash, so running it twice must do no harm. Its data holds ids, never people's text. */
export interface Job<Data extends object = object> {
  name: string;
  /** A cron line, in India's time. */
  schedule?: string;
  run(platform: Platform, data: Data): Promise<unknown>;
}

export interface JobQueue {
  /** The job exists only if the transaction commits. */
  enqueue<Data extends object>(
    tx: Transaction,
    job: Job<Data>,
    data: Data,
    options?: PgBoss.SendOptions,
  ): Promise<void>;
  startWorkers(platform: Platform): Promise<void>;
  startSchedules(): Promise<void>;
  close(): Promise<void>;
}

/** Everything outside the process that a feature may use. */
export interface Platform {
  settings: Settings;
  layout: Layout;
  log: Log;
  now(): Date;
  engine: Engine;
  /** Never use this inside `transaction`: the embedded database has one connection, and the transaction holds it. */
  db: Database;
  transaction: RunTransaction;
  events: EventBus;
  jobs: JobQueue;
  files: FileStore;
  limits: Limits;
  mail: Mailer | null;
  sms: SmsSender | null;
  push: PushSender;
  close(): Promise<void>;
}

export function todayOn(platform: Platform): Day {
  return dayInIndia(platform.now());
}

/** Makes something once for each platform, such as a prepared query or a cache. */
export function perPlatform<Made extends object>(make: (platform: Platform) => Made): (platform: Platform) => Made {
  const made = new WeakMap<Platform, Made>();
  return (platform) => {
    let value = made.get(platform);
    if (!value) made.set(platform, (value = make(platform)));
    return value;
  };
}
