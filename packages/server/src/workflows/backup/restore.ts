import type { MigrationMeta } from 'drizzle-orm/migrator';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { DeletionStep } from '../deletion/list';
import type { Entry } from './archiveReader';
import type { Table } from './contents';
import type { Manifest, OnProgress } from './format';

import path from 'node:path';

import { difference, union } from 'es-toolkit';

import { skipForgottenSeries } from '#features/books';
import { forgetUploads } from '#features/imports';
import { isAnyoneListening } from '#platform/events';
import { OperatorError } from '#platform/operatorError';
import { users } from '#schema/accounts';
import { backupRuns } from '#schema/backups';
import { mandis } from '#schema/catalogue';
import { DELETION_LIST, readDeletions, spreadDeletions } from '../deletion/list';
import { replayDeletions } from '../deletion/replay';
import { openArchive } from './archiveReader';
import { listFileKeys, listObjects, listTables, readMigrations } from './contents';
import { DOCUMENTS } from './format';
import { runIsOpen } from './runs';
import { continueSequences, insertRows, withBareTables } from './tables';

export interface RestoreOptions {
  overwrite?: boolean;
  withoutDeletions?: boolean;
  onProgress?: OnProgress;
}

async function refuseIfUnsafe(tx: Transaction, overwrite: boolean): Promise<void> {
  if (!overwrite && (await tx.$count(users)) + (await tx.$count(mandis)) > 0) {
    throw new OperatorError('This install already has data. Add --overwrite to replace all of it with the backup.');
  }
  if (await isAnyoneListening(tx.client))
    throw new OperatorError('A server is using this database. Stop it before restoring.');
}

function requireItsList(manifest: Manifest, deletions: DeletionStep[]): void {
  if (!manifest.id || deletions.some(({ id }) => id === manifest.id)) return;
  throw new OperatorError(
    `Without its list of deletions, this backup would bring back anyone erased since ${manifest.createdAt}. ` +
      `Put the newest ${DELETION_LIST} from its folder or bucket beside it. ` +
      'If that is lost, or nobody has been erased, add --without-deletions. Nothing was changed.',
  );
}

async function dropOurObjects(platform: Platform, { client }: Transaction): Promise<void> {
  for (const { identifier } of await listTables(platform, client))
    await client.query(`drop table ${identifier} cascade`);
  for (const { kind, name } of listObjects(platform)) {
    if (kind !== 'table') await client.query(`drop ${kind} if exists public.${name} cascade`);
  }
}

async function applyMigrations({ client }: Transaction, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap(({ sql }) => sql)) await client.query(statement);
}

async function loadEntries(
  platform: Platform,
  { client }: Transaction,
  tables: Table[],
  entries: AsyncIterable<Entry>,
  advance: (count: number) => void,
): Promise<void> {
  for await (const { name, content } of entries) {
    const [folder, key = ''] = name.split('/');
    if (folder === DOCUMENTS) {
      await platform.files.put(key, content);
      advance(1);
      continue;
    }
    const table = tables.find((candidate) => candidate.name === key);
    if (!table) throw new OperatorError(`The backup holds ${name}, which belongs to no table. Nothing was changed.`);
    const lines = JSON.parse(content.toString()) as string[];
    await insertRows(client, table, lines);
    advance(lines.length);
  }
}

/** The tables are rebuilt as the backup knew them, filled, and then migrated to this version. */
async function replaceTables(
  platform: Platform,
  tx: Transaction,
  file: string,
  deletions: DeletionStep[],
  { overwrite = false, withoutDeletions, onProgress }: RestoreOptions,
): Promise<Manifest> {
  const { client } = tx;
  const { manifest, entries } = await openArchive(file);
  const migrations = readMigrations(platform);
  if (manifest.migrations > migrations.length)
    throw new OperatorError(`${file} was made by a newer version of Tarazu. Upgrade first.`);
  await refuseIfUnsafe(tx, overwrite);
  if (!withoutDeletions) requireItsList(manifest, deletions);

  let done = 0;
  const advance = (count: number): void => onProgress?.((done += count) / (manifest.rows + manifest.documents));
  await dropOurObjects(platform, tx);
  await applyMigrations(tx, migrations.slice(0, manifest.migrations));
  const tables = await listTables(platform, client);
  await withBareTables(client, tables, () => loadEntries(platform, tx, tables, entries, advance));
  await continueSequences(client);
  await applyMigrations(tx, migrations.slice(manifest.migrations));
  return manifest;
}

/** All or nothing, and nobody who has been erased since the backup comes back with it. */
export async function restoreBackup(
  platform: Platform,
  file: string,
  options: RestoreOptions = {},
): Promise<Manifest & { erasedAgain: number }> {
  const deletions = await readDeletions(platform, [path.dirname(file)]);
  const { restored, unusedFiles } = await platform.transaction(async (tx) => {
    const earlierFiles = await listFileKeys(tx.client);
    const manifest = await replaceTables(platform, tx, file, deletions, options);
    const storedFiles = union(earlierFiles, await listFileKeys(tx.client));
    const erasedAgain = await replayDeletions(platform, tx, deletions);
    await skipForgottenSeries(tx);
    // A nightly backup holds the record of its own making.
    await tx.delete(backupRuns).where(runIsOpen);
    return {
      restored: { ...manifest, erasedAgain },
      unusedFiles: difference(storedFiles, await listFileKeys(tx.client)),
    };
  });

  for (const key of unusedFiles) await platform.files.remove(key);
  // A backup leaves them out.
  await forgetUploads(platform);
  await spreadDeletions(platform, deletions);
  await platform.engine.tidy();
  return restored;
}
