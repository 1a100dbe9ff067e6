import type pg from 'pg';
import type { Job, JobQueue, Platform } from '..';
import type { Log } from '../log';

import { throttle } from 'es-toolkit';
import PgBoss from 'pg-boss';

export type { Job } from '..';

const QUEUE_OPTIONS = { retryDelay: 10, retryBackoff: true, expireInSeconds: 3600 };
// Each wait doubles. A scheduled job comes round again anyway; any other must outlast days without mail or files.
const RETRIES = { scheduled: 5, queued: 15 };

// India's. Under the zone's name, each look at the schedules would stop the process twice as long.
const TIME_ZONE = 'UTC+5:30';

function executorOn(client: pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

export async function openJobQueue(pool: pg.Pool, jobs: Job[], log: Log): Promise<JobQueue> {
  const workerIds = new Map<string, string>();
  const reportFault = throttle((err: unknown) => log.warn({ err }, 'job queue fault'), 10_000, { edges: ['leading'] });
  // A worker does not await the record of a job's end, so a rejection would end the process. It takes null for "no job
  // changed", and that job runs again once it has expired.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    pool.query(text, values).catch((error: unknown) => {
      if (workerIds.size === 0) throw error;
      reportFault(error);
      return null as never;
    });

  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', reportFault);
  await boss.start();
  for (const { name, schedule } of jobs) {
    await boss.createQueue(name, { name, ...QUEUE_OPTIONS, retryLimit: schedule ? RETRIES.scheduled : RETRIES.queued });
  }

  async function runLogged(job: Job, platform: Platform, { id, data }: PgBoss.Job): Promise<void> {
    try {
      await job.run(platform, data);
      log.info({ job: job.name, id }, 'job done');
    } catch (err) {
      log.error({ err, job: job.name, id }, 'job failed');
      // eslint-disable-next-line preserve-caught-error -- pg-boss stores the error, whose cause may quote people's data.
      throw new Error('See the server log');
    }
  }

  return {
    async enqueue(tx, job, data, options) {
      // pg-boss drops a job for an unknown queue without a word.
      if (!jobs.some(({ name }) => name === job.name)) throw new Error(`The job ${job.name} is not registered`);
      await boss.send(job.name, data, { ...options, db: executorOn(tx.client) });
      const workerId = workerIds.get(job.name);
      if (workerId) tx.afterCommit(() => boss.notifyWorker(workerId));
    },
    async startWorkers(platform) {
      for (const job of jobs) {
        const id = await boss.work<object>(job.name, async ([queued]) => queued && runLogged(job, platform, queued));
        workerIds.set(job.name, id);
      }
    },
    async startSchedules() {
      // An earlier release may have scheduled a job that is gone.
      for (const { name } of await boss.getSchedules()) {
        if (!jobs.some((job) => job.name === name)) await boss.unschedule(name);
      }
      for (const { name, schedule } of jobs) {
        if (schedule) await boss.schedule(name, schedule, {}, { tz: TIME_ZONE });
      }
    },
    close: () => boss.stop({ graceful: workerIds.size > 0, timeout: 10_000 }),
  };
}
