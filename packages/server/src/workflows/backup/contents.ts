import type pg from 'pg';

import { createDatabase } from '../../platform/db';
import { tradeDocuments } from '../../schema/trades';

export interface Table {
  name: string;
  /** Quoted for SQL. */
  identifier: string;
  /** Quoted and joined for SQL, without the columns that the database computes. */
  storedColumns: string;
}

/** Asks the database itself, so that a table added later cannot be forgotten. */
export async function listTables(client: pg.PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select relname as name, quote_ident(relname) as identifier, string_agg(quote_ident(attname), ', ') as "storedColumns"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows;
}

export async function listFileKeys(client: pg.PoolClient): Promise<string[]> {
  const rows = await createDatabase(client).selectDistinct({ key: tradeDocuments.fileKey }).from(tradeDocuments);
  return rows.map(({ key }) => key);
}
