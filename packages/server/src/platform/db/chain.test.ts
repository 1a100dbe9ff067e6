import { expect, test } from 'vitest';

import { useServer } from '#test/useServer';
import { inChainedTransactions } from './chain';

const server = useServer();

test.each([
  ['just before', 0],
  ['just after', 3],
])('when every connection is cut %s the first commit, %i of three parts are saved', async (moment, saved) => {
  const { engine, transaction } = server.platform;
  await engine.pool.query('drop table if exists parts; create table parts (n int)');

  const cutShort = inChainedTransactions(transaction, 3, async (chain) => {
    for (const { client } of chain) await client.query('insert into parts values (1)');
    const { client } = chain.at(-1);
    const query = client.query.bind(client);
    client.query = async (statement, values) => {
      if (statement.text !== 'commit') return query(statement, values);
      if (moment === 'just after') await query(statement);
      for (const each of chain) each.client.connection.stream.destroy();
      throw new Error('Killed');
    };
  });
  await expect(cutShort).rejects.toThrow();

  // The lock waits for the abandoned transactions to end.
  const [, { rowCount }] = await engine.pool.query('lock parts; select from parts');
  expect(rowCount).toBe(saved);
});
