import type pg from 'pg';
import type { Table } from './contents';

async function statementsFrom(client: pg.PoolClient, query: string): Promise<string> {
  const { rows } = await client.query<[string]>({ text: query, rowMode: 'array' });
  return rows.join(';');
}

/**
 * Without foreign keys, tables load in any order and each reference is checked once at the end. Without triggers or
 * the rows that a migration starts them with, they get the backup's rows and no others.
 */
export async function withBareTables(client: pg.PoolClient, tables: Table[], load: () => Promise<void>): Promise<void> {
  const keys = `from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;
  const dropKeys = `select format('alter table %s drop constraint %I', conrelid::regclass, conname) ${keys}`;
  const addKeys = await statementsFrom(
    client,
    `select format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) ${keys}`,
  );
  await client.query(await statementsFrom(client, dropKeys));
  for (const { identifier } of tables)
    await client.query(`alter table ${identifier} disable trigger user; delete from ${identifier}`);
  await load();
  for (const { identifier } of tables) await client.query(`alter table ${identifier} enable trigger user`);
  await client.query(addKeys);
}

export async function insertRows(
  client: pg.PoolClient,
  { identifier, storedColumns }: Table,
  lines: string[],
): Promise<void> {
  await client.query(
    `insert into ${identifier} (${storedColumns}) overriding system value
     select ${storedColumns} from unnest($1::public.${identifier}[])`,
    [lines],
  );
}

export async function continueSequences(client: pg.PoolClient): Promise<void> {
  await client.query(
    await statementsFrom(
      client,
      `select format('select setval(%L, max(%I)) from %I', pg_get_serial_sequence(quote_ident(table_name), column_name), column_name, table_name)
       from information_schema.columns
       where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval(%')`,
    ),
  );
}
