// VACUUM FULL would hold the one connection for as long as a table is large. So a twin is filled a few pages at a time
// while a trigger notes the keys of rows that change, and one short transaction catches up and swaps the two.
import type pg from 'pg';

import { range } from 'es-toolkit';

import { onlyRow } from '../results';
import { queryWhenFree } from './giveWay';

export const WORKSHOP = 'rewriting';
const PAGES_PER_STEP = 32;

interface Shape {
  schema: string;
  twin: string;
  columns: string;
  key: string[];
  pages: number;
  addIndexes: string[];
  typeSequences: string[];
  addTriggers: string[];
  dropReferences: string[];
  addReferences: string[];
  continueSequences: string[];
}

// The foreign keys hold throughout, so `not valid` spares checking them again. They are enforced as before.
const SHAPE = `
  with ours as (
    select oid, oid::regclass::text as name, relnamespace::regnamespace::text as schema, '${WORKSHOP}.' || quote_ident(relname) as twin
    from pg_class where oid = $1::regclass
  ), attributes as (
    select * from pg_attribute where attrelid = $1::regclass and attnum > 0 and not attisdropped order by attnum
  ), keys as (
    select * from pg_constraint where conrelid = $1::regclass and contype in ('p', 'u', 'x')
  ), links as (
    select conrelid::regclass as owner, conname, pg_get_constraintdef(oid) as rule
    from pg_constraint where contype = 'f' and $1::regclass in (conrelid, confrelid) order by oid
  )
  select schema, twin, (pg_relation_size(oid) / current_setting('block_size')::int)::int as pages,
    (select string_agg(quote_ident(attname), ', ') from attributes where attgenerated = '') as columns,
    array(select quote_ident(attname) from attributes, keys where contype = 'p' and attnum = any(conkey)) as key,
    array(
      select format('alter table %s add constraint %I %s', twin, conname, pg_get_constraintdef(oid)) from keys
      union all
      select regexp_replace(pg_get_indexdef(indexrelid), ' ON \\S+', ' ON ' || twin)
      from pg_index where indrelid = ours.oid and indexrelid not in (select conindid from keys)
    ) as "addIndexes",
    array(
      select format('alter table %s alter %I type %s', twin, attname, atttypid::regtype) from attributes where attidentity <> ''
    ) as "typeSequences",
    array(select pg_get_triggerdef(oid) from pg_trigger where tgrelid = ours.oid and not tgisinternal) as "addTriggers",
    array(select format('alter table %s drop constraint %I', owner, conname) from links) as "dropReferences",
    array(select format('alter table %s add constraint %I %s not valid', owner, conname, rule) from links) as "addReferences",
    array(
      select format('select setval(pg_get_serial_sequence(%L, %L), nextval(%L), false)', twin, attname, pg_get_serial_sequence(name, attname))
      from attributes where attidentity <> ''
    ) as "continueSequences"
  from ours`;

/** Also clears what a kill left behind. */
export async function clearWorkshop(pool: pg.Pool): Promise<void> {
  await pool.query(`drop schema if exists ${WORKSHOP} cascade`);
}

/** Moves a table that has a primary key into new files, while others go on reading and writing it. */
export async function rewriteInSteps(pool: pg.Pool, table: string): Promise<void> {
  const { schema, twin, columns, key, pages, ...shape } = onlyRow((await pool.query<Shape>(SHAPE, [table])).rows);
  // Statements that are sent together make one transaction. An import's temporary views may take a table's name meanwhile.
  const step = (...statements: string[]): Promise<void> =>
    queryWhenFree(pool, ['set local search_path = public, pg_temp', ...statements].join(';'));
  const keyOf = (row: string): string => key.map((column) => `${row}.${column}`).join();
  const copyRows = `insert into ${twin} (${columns}) overriding system value select ${columns} from ${table}`;
  const hasChanged = `(${key.join()}) in (table ${WORKSHOP}.changed)`;

  try {
    await step(
      `create schema ${WORKSHOP}`,
      `create table ${twin} (like ${table} including all excluding indexes)`,
      // A copied sequence is always a bigint, whose old limit would outlast a migration that widens its column.
      ...shape.typeSequences,
      ...shape.addIndexes,
      `create table ${WORKSHOP}.changed as select ${key.join()} from ${table} with no data`,
      `create function ${WORKSHOP}.note_change() returns trigger language plpgsql as $$ begin
         insert into ${WORKSHOP}.changed values (${keyOf('old')}), (${keyOf('new')});
         return null;
       end $$`,
      `create trigger note_change after insert or update or delete on ${table}
       for each row execute function ${WORKSHOP}.note_change()`,
      `alter table ${table} enable always trigger note_change`,
      // Whatever has been added since the pages were counted.
      `${copyRows} where ctid >= '(${pages},0)'`,
    );
    for (const page of range(0, pages, PAGES_PER_STEP)) {
      // Only a row that has changed can clash with one that was copied earlier.
      await step(
        `${copyRows} where ctid >= '(${page},0)' and ctid < '(${page + PAGES_PER_STEP},0)' on conflict do nothing`,
      );
    }
    await step(
      `analyze ${WORKSHOP}.changed`,
      `delete from ${twin} where ${hasChanged}`,
      `${copyRows} where ${hasChanged}`,
      ...shape.continueSequences,
      ...shape.dropReferences,
      `drop table ${table}`,
      `alter table ${twin} set schema ${schema}`,
      ...shape.addReferences,
      ...shape.addTriggers,
    );
  } finally {
    await clearWorkshop(pool);
  }
}
