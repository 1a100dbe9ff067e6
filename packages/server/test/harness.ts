import type { Me } from '@tarazu/domain/accounts';
import type { Log } from '#platform/log';
import type { UserRow } from '#schema/accounts';
import type { Platform } from '../src';
import type { Inbox } from './inbox';

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dayInIndia } from '@tarazu/domain/days';
import { startSession } from '#features/accounts';
import { users } from '#schema/accounts';
import { openInstall, readSettings, serve } from '../src';
import { ApiClient } from './client';
import { startInbox } from './inbox';
import { SOURCE_LAYOUT } from './layout';
import { freePort } from './ports';
import { createDatabase } from './postgres';

export type TestUser = ApiClient & { id: string; user: Me };

export interface TestServer {
  url: string;
  platform: Platform;
  /** This server's settings, for a command or a second process on the same install. */
  environment: Record<string, string>;
  inbox: Inbox;
  /** A client that is not signed in. */
  visitor: ApiClient;
  /** A new signed-in trader in Indore, unless the fields say otherwise. */
  addUser(fields?: Partial<UserRow>): Promise<TestUser>;
  /** Moves the server's clock, which runs on from there. With no instant, back to the real time. */
  setTime(instant?: Date | string): void;
  today(): string;
  close(): Promise<void>;
}

export interface TestServerOptions {
  database?: 'postgres' | 'embedded';
  environment?: Record<string, string>;
  log?: Log;
}

export function temporaryFolder(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'tarazu-'));
}

export async function addUser(platform: Platform, url: string, fields: Partial<UserRow> = {}): Promise<TestUser> {
  const now = platform.now();
  const profile = { name: 'Test Trader', roleType: 'trader', state: 'Madhya Pradesh', district: 'Indore' } as const;
  const { token, user } = await platform.transaction(async (tx) => {
    const [row] = await tx
      .insert(users)
      .values({ contact: `${randomUUID()}@example.com`, ...profile, termsAcceptedAt: now, createdAt: now, ...fields })
      .returning();
    return startSession(tx, row!, null, now);
  });
  return Object.assign(new ApiClient(url, token), { id: user.id, user });
}

/** The real server on loopback, with a database of its own. Queued jobs run; call a scheduled job's `run` yourself. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const [inbox, folder, port] = await Promise.all([startInbox(), temporaryFolder(), freePort()]);
  const environment = {
    ...inbox.environment,
    DATA_DIR: folder,
    DATABASE_URL: options.environment?.DATABASE_URL ?? (options.database === 'embedded' ? '' : await createDatabase()),
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '100000000',
    ...options.environment,
  };

  let clockShift = 0;
  const now = () => new Date(Date.now() + clockShift);
  const settings = readSettings({ PORT: String(port), ...environment });
  const platform = await openInstall({ settings, layout: SOURCE_LAYOUT, now, log: options.log });
  await platform.jobs.startWorkers(platform);
  const stop = await serve(platform);
  const url = `http://localhost:${settings.PORT}`;

  return {
    url,
    platform,
    environment,
    inbox,
    visitor: new ApiClient(url),
    addUser: (fields) => addUser(platform, url, fields),
    setTime: (instant) => void (clockShift = instant ? new Date(instant).getTime() - Date.now() : 0),
    today: () => dayInIndia(now()),
    async close() {
      await stop();
      await platform.close();
      await Promise.all([inbox.close(), rm(folder, { recursive: true })]);
    },
  };
}
