import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { ApiClient } from '#test/client';
import { startTestServer } from '#test/harness';
import { startInbox } from '#test/inbox';
import { freePort } from '#test/ports';
import { outcomeOf, postTrade, uploadDocument } from '#test/trades';
import { pruneSignInsJob } from './features/accounts';
import { createLog } from './platform/log';

async function start(environment = {}) {
  const lines = [];
  const server = await startTestServer({ environment, log: createLog('info', { write: (line) => lines.push(line) }) });
  onTestFinished(() => server.close());
  return { ...server, logged: () => lines.join('') };
}

test('replies carry an id and security headers, and metrics have a port of their own', async () => {
  const METRICS_PORT = String(await freePort());
  const { visitor, logged } = await start({ METRICS_PORT });
  const { headers } = await visitor.request('GET', '/ready');
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(logged()).toContain(headers.get('x-request-id'));

  expect(await outcomeOf(visitor.request('GET', '/metrics'))).toBe('404 not_found');
  const metrics = await new ApiClient(`http://127.0.0.1:${METRICS_PORT}`).get('/metrics');
  expect(String(metrics)).toContain('tarazu_request_seconds_count{method="GET",route="/ready",status="200"} 1');
});

test('a database fault puts nothing personal in the reply or the log', async () => {
  const { addUser, platform, logged } = await start();
  const user = await addUser();
  await platform.db.execute(sql`alter table users add check (length(name) < 12)`);
  const reply = await user.request('PATCH', '/me?who=Private', { name: 'Private Person' });
  expect(reply).toMatchObject({ status: 500, body: { code: 'server_fault' } });
  expect(logged()).toContain('23514');
  for (const secret of ['Private', user.token, user.user.contact])
    expect(logged() + reply.body.message).not.toContain(secret);
});

test.each([
  ['0', '429 too_many_requests'],
  ['1', '200'],
  ['', '200'],
])('with "%s" trusted proxies, a new forwarded address after the limit gets %s', async (TRUSTED_PROXIES, outcome) => {
  const { visitor } = await start({ TRUSTED_PROXIES, REQUESTS_PER_MINUTE: '1' });
  const from = (forwarded) => outcomeOf(visitor.request('GET', '/config', undefined, { 'x-forwarded-for': forwarded }));
  expect(await from('127.0.0.2')).toBe('200');
  expect(await from('127.0.0.9, 127.0.0.2')).toBe('429 too_many_requests');
  expect(await from('127.0.0.3')).toBe(outcome);
});

test('the limits for a shared address can be set apart from those for a user', async () => {
  const { visitor } = await start({ REQUESTS_PER_MINUTE: '1', REQUESTS_PER_ADDRESS: '4', CODES_PER_ADDRESS: '2' });
  const outcomes = [];
  for (const name of ['a', 'b', 'c']) {
    outcomes.push((await visitor.request('POST', '/auth/code', { contact: `${name}@example.com` })).status);
  }
  for (let read = 0; read < 2; read++) outcomes.push((await visitor.request('GET', '/config')).status);
  expect(outcomes).toEqual([200, 200, 429, 200, 429]);
});

test('a socket that sends nonsense, or too much, is closed', async () => {
  const user = await (await start()).addUser();
  for (const [message, code] of [
    [{ type: 'shout' }, 1008],
    ['x'.repeat(2000), 1009],
  ]) {
    const socket = await user.socket();
    socket.send(message);
    expect(await socket.closed).toBe(code);
  }
});

test('a dead mail server gives a clear error, and codes flow again when it is back', async () => {
  const smtpPort = await freePort();
  const { visitor } = await start({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
  const ask = () => outcomeOf(visitor.request('POST', '/auth/code', { contact: 'mill@example.com' }));
  expect(await ask()).toBe('503 code_not_sent');

  const inbox = await startInbox({ smtpPort });
  onTestFinished(inbox.close);
  expect(await ask()).toBe('200');
  expect(inbox.messages).toHaveLength(1);
});

test('a file store that refuses writes gives a clear error, keeps no half document, and recovers', async () => {
  const { addUser, environment } = await start();
  const owner = await addUser();
  const trade = await postTrade(owner);
  const obstacle = path.join(environment.DATA_DIR, 'documents');
  await writeFile(obstacle, '');
  expect(await outcomeOf(uploadDocument(owner, trade))).toBe('503 files_unavailable');

  await rm(obstacle);
  expect(await outcomeOf(uploadDocument(owner, trade))).toBe('200');
  expect((await owner.get(`/trades/${trade.id}`)).documents).toHaveLength(1);
});

test('a job whose end cannot be recorded does not end the process', async () => {
  const { platform, logged } = await start();
  await platform.db.execute(sql`alter table pgboss.job add check (state <> 'completed') not valid`);
  await platform.transaction((tx) => platform.jobs.enqueue(tx, pruneSignInsJob, {}));
  await expect.poll(logged).toContain('job queue fault');
});

test('stopping lets a request that is under way finish', async () => {
  const server = await startTestServer();
  const user = await server.addUser();
  const blocker = await server.platform.engine.pool.connect();
  await blocker.query('begin; select from users for update');
  const slow = user.patch('/me', { name: 'Late Change' });
  await expect
    .poll(
      async () =>
        (await blocker.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))')).rowCount,
    )
    .toBeGreaterThan(0);

  const stopped = server.close();
  blocker.release(true);
  expect(await slow).toMatchObject({ name: 'Late Change' });
  await stopped;
});
