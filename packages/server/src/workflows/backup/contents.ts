import type { MigrationMeta } from 'drizzle-orm/migrator';
import type pg from 'pg';
import type { Platform } from '#platform';

import { readMigrationFiles } from 'drizzle-orm/migrator';

import { createDatabase } from '#platform/db';
import { tradeDocuments } from '#schema/trades';

export interface Table {
  name: string;
  /** Quoted for SQL. */
  identifier: string;
  /** Quoted and joined for SQL, without the columns that the database computes. */
  storedColumns: string;
}

const OBJECT_NAMED =
  /\b(?:create (?:or replace |unlogged )?(table|(?:materialized )?view|function|type|domain|sequence)(?: if not exists)?|rename to)\s+(?:"?public"?\.)?"?(\w+)/gi;

export function readMigrations({ layout }: Platform): MigrationMeta[] {
  return readMigrationFiles({ migrationsFolder: layout.migrations });
}

/** All that our migrations have ever made, so that nothing can be forgotten and an operator's own is left alone. */
export function listObjects(platform: Platform): { kind: string; name: string }[] {
  const statements = readMigrations(platform).flatMap(({ sql }) => sql);
  return Array.from(statements.join().matchAll(OBJECT_NAMED), ([, kind = 'table', name = '']) => ({
    kind: kind.toLowerCase(),
    name,
  }));
}

export async function listTables(platform: Platform, client: pg.PoolClient): Promise<Table[]> {
  const ours = listObjects(platform).map(({ name }) => name);
  const { rows } = await client.query<Table>(`
    select relname as name, quote_ident(relname) as identifier, string_agg(quote_ident(attname), ', ') as "storedColumns"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
  return rows.filter(({ name }) => ours.includes(name));
}

export async function listFileKeys(client: pg.PoolClient): Promise<string[]> {
  const rows = await createDatabase(client).selectDistinct({ key: tradeDocuments.fileKey }).from(tradeDocuments);
  return rows.map(({ key }) => key);
}
