import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

// Rows travel as one array for each column: COPY is closed to the embedded database, and VALUES lists are slow to plan.

type Field<Table extends PgTable> = keyof Table['$inferSelect'] & string;
type Rows<Table extends PgTable, Name extends Field<Table>> = readonly Pick<Table['$inferSelect'], Name>[];

function arrayOf(type: string, values: unknown[]): SQL {
  const cast = sql.raw(`${type}[]`);
  if (type === 'text') return sql`${sql.param(values)}::${cast}`;
  if (type === 'jsonb') return sql`${sql.param(values.map((value) => value && JSON.stringify(value)))}::${cast}`;
  // Numbers, days and ids need none of the quoting on which the driver would spend a third of an import.
  return sql`${`{${values.map((value) => value ?? 'NULL').join()}}`}::${cast}`;
}

function each(fields: readonly string[], phrase: (column: string) => string, separator = ', '): SQL {
  return sql.raw(fields.map((field) => phrase(`"${toSnakeCase(field)}"`)).join(separator));
}

/** The rows as a table called `given`. */
export function given<Table extends PgTable, Name extends Field<Table>>(
  table: Table,
  fields: readonly Name[],
  rows: Rows<Table, Name>,
): SQL {
  const columns: Record<string, { getSQLType(): string }> = getTableColumns(table);
  const arrays = fields.map((field) =>
    arrayOf(
      columns[field]?.getSQLType() ?? 'text',
      rows.map((row) => row[field]),
    ),
  );
  return sql`unnest(${sql.join(arrays, sql`, `)}) as given(${each(fields, String)})`;
}

export function insertInto<Table extends PgTable>(table: Table, fields: readonly Field<Table>[]): SQL {
  return sql`insert into ${table} (${each(fields, String)})`;
}

export function insertAll<Table extends PgTable, Name extends Field<Table>>(
  table: Table,
  fields: readonly Name[],
  rows: Rows<Table, Name>,
): SQL {
  return sql`${insertInto(table, fields)} select * from ${given(table, fields, rows)}`;
}

export function upsertAll<Table extends PgTable, Name extends Field<Table>>(
  table: Table,
  key: readonly Name[],
  fields: readonly Name[],
  rows: Rows<Table, Name>,
): SQL {
  return sql`${insertAll(table, [...key, ...fields], rows)}
    on conflict (${each(key, String)}) do update set ${each(fields, (column) => `${column} = excluded.${column}`)}`;
}

function matches(key: readonly string[]): SQL {
  return each(key, (column) => `stored.${column} = given.${column}`, ' and ');
}

export function updateAll<Table extends PgTable, Name extends Field<Table>>(
  table: Table,
  key: readonly Name[],
  fields: readonly Name[],
  rows: Rows<Table, Name>,
): SQL {
  return sql`update ${table} as stored set ${each(fields, (column) => `${column} = given.${column}`)}
    from ${given(table, [...key, ...fields], rows)} where ${matches(key)}`;
}

export function deleteAll<Table extends PgTable, Name extends Field<Table>>(
  table: Table,
  key: readonly Name[],
  rows: Rows<Table, Name>,
): SQL {
  return sql`delete from ${table} as stored using ${given(table, key, rows)} where ${matches(key)}`;
}
