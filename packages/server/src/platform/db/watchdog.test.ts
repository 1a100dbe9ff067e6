import { expect, onTestFinished, test, vi } from 'vitest';

import { createDatabase } from '#test/postgres';
import { startRelay } from '#test/relay';
import { createPostgresBus } from '../events/postgres';
import { createLog } from '../log';
import { openPostgresEngine } from './postgres';
import { createTransactionRunner } from './transaction';

const PATIENCE_MS = 1500;
const log = createLog('silent');

async function openThroughRelay() {
  const relay = await startRelay(await createDatabase());
  const engine = await openPostgresEngine(relay.url, 4, log, PATIENCE_MS);
  onTestFinished(() => engine.close().then(relay.close));
  return { relay, pool: engine.pool };
}

test('silent connections fail, give up their locks and are replaced, the idle ones too', async () => {
  const { relay, pool } = await openThroughRelay();
  const holder = await pool.connect();
  await holder.query('select pg_advisory_lock(1)');
  await Promise.all([1, 2, 3].map(() => pool.query('select 1')));

  relay.silence();
  await expect(holder.query('select 1')).rejects.toThrow('terminated');
  holder.release();
  expect((await pool.query('select pg_advisory_xact_lock(1)')).rowCount).toBe(1);
});

test('a long query is left alone, and so is a transaction that is idle meanwhile', async () => {
  const { pool } = await openThroughRelay();
  const idle = await pool.connect();
  await idle.query('begin');
  expect((await pool.query(`select pg_sleep(${(2 * PATIENCE_MS) / 1000})`)).rowCount).toBe(1);
  expect((await idle.query('commit')).command).toBe('COMMIT');
  idle.release();
});

test('a silent listener is replaced, and says that events may have been missed', async () => {
  const { relay } = await openThroughRelay();
  const bus = createPostgresBus(relay.url, log, PATIENCE_MS);
  const receiver = { receive: vi.fn(), missed: vi.fn() };
  onTestFinished(await bus.listen(receiver));
  relay.silence();
  await expect.poll(() => receiver.missed).toHaveBeenCalled();

  const { pool, close } = await openPostgresEngine(relay.url, 4, log);
  onTestFinished(close);
  const envelope = { channels: ['user:1'], event: { type: 'session.ended' } };
  await createTransactionRunner(pool, bus)(async (tx) => tx.publish(envelope.channels, envelope.event));
  await expect.poll(() => receiver.receive).toHaveBeenCalledWith([envelope]);
});
