import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';

import { useServer } from '#test/useServer';
import { userChannel } from '../events';
import { sqlStateOf } from '.';

const UNIQUE_VIOLATION = '23505';

describe.each(['postgres', 'embedded'])('transactions on %s', (database) => {
  const server = useServer({ database });
  const rows = async (query) => (await server.platform.db.execute(query)).rows;
  beforeAll(() => rows(sql`create table marks (mark int primary key)`));

  test('a failed statement rolls back its transaction and leaves the connection in step', async () => {
    for (let round = 0; round < 20; round++) {
      const failure = await server.platform
        .transaction(async (tx) => {
          await tx.execute(sql`insert into marks values (${round})`);
          await tx.execute(sql`insert into marks values (${round})`);
        })
        .catch((error) => error);
      expect(sqlStateOf(failure)).toBe(UNIQUE_VIOLATION);
      await expect(rows(sql`select 1 / ${0}::int`)).rejects.toThrow();
      expect(await rows(sql`select ${round}::int as round, count(*)::int from marks`)).toEqual([{ round, count: 0 }]);
    }
  });

  test('a connection dropped in mid-transaction leaves nothing for the next one', async () => {
    const client = await server.platform.engine.pool.connect();
    await client.query('begin; insert into marks values (99)');
    client.release(true);
    expect(await rows(sql`select * from marks`)).toEqual([]);
  });

  test('events leave only on commit, in order, whatever their size', async () => {
    const user = await server.addUser();
    const socket = await user.socket();
    const publish = (tx, event) => tx.publish([userChannel(user.id)], event);
    const long = { type: 'long', text: 'भाव'.repeat(9000) };

    const undone = server.platform.transaction(async (tx) => {
      publish(tx, { type: 'undone' });
      throw new Error('changed my mind');
    });
    await expect(undone).rejects.toThrow('changed my mind');
    await server.platform.transaction(async (tx) => [long, { type: 'last' }].forEach((event) => publish(tx, event)));

    await socket.next('last');
    expect(socket.events).toEqual([long, { type: 'last' }]);
  });
});
