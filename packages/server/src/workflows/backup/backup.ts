import type pg from 'pg';
import type { Pack } from 'tar-stream';
import type { Platform } from '#platform';
import type { Table } from './contents';
import type { Manifest, OnProgress } from './format';

import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

import tar from 'tar-stream';

import { onlyRow } from '#platform/db';
import { requireRoom, syncToDisk } from '#platform/disk';
import { addToFolder } from '../deletion/list';
import { listFileKeys, listTables } from './contents';
import { DOCUMENTS, MANIFEST, TABLES } from './format';

const ROWS_PER_ENTRY = 5000;

type Written = Required<Manifest> & { missingDocuments: number };

async function countRows(client: pg.PoolClient, identifiers: string[]): Promise<number> {
  const total = identifiers.map((table) => `(select count(*) from ${table})`).join(' + ');
  return Number(onlyRow((await client.query<{ total: string }>(`select ${total} as total`)).rows).total);
}

async function* readRows(client: pg.PoolClient, { identifier }: Table): AsyncGenerator<string[]> {
  await client.query(`declare backup no scroll cursor for select whole_row::text as line from ${identifier} whole_row`);
  for (;;) {
    const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_PER_ENTRY} from backup`);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await client.query('close backup');
}

async function fillArchive(
  platform: Platform,
  client: pg.PoolClient,
  archive: Pack,
  onProgress: OnProgress,
): Promise<Written> {
  const add = (name: string, content: string | Buffer): Promise<void> =>
    new Promise((resolve, reject) => {
      archive.entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve())).on('error', reject);
    });

  const tables = await listTables(platform, client);
  const fileKeys = await listFileKeys(client);
  const manifest: Required<Manifest> = {
    format: 1,
    id: crypto.randomUUID(),
    createdAt: platform.now().toISOString(),
    migrations: await countRows(client, ['drizzle.__drizzle_migrations']),
    rows: await countRows(
      client,
      tables.map(({ identifier }) => identifier),
    ),
    documents: fileKeys.length,
  };
  await add(MANIFEST, JSON.stringify(manifest));

  let done = 0;
  const advance = (count: number): void => onProgress((done += count) / (manifest.rows + manifest.documents));
  for (const table of tables) {
    for await (const lines of readRows(client, table)) {
      await add(`${TABLES}/${table.name}/${done}.json`, JSON.stringify(lines));
      advance(lines.length);
    }
  }
  const missing: string[] = [];
  for (const key of fileKeys) {
    const file = await platform.files.get(key);
    if (file) await add(`${DOCUMENTS}/${key}`, await buffer(file));
    else missing.push(key);
    advance(1);
  }
  if (missing.length > 0) platform.log.warn({ missing }, 'the backup lacks documents that are not in the file store');
  archive.finalize();
  return { ...manifest, missingDocuments: missing.length };
}

/** A backup gives up before it can fill the disk that the server needs. */
function whileThereIsRoom(
  platform: Platform,
  folder: string,
): (chunks: AsyncIterable<Buffer>) => AsyncIterable<Buffer> {
  return async function* (chunks) {
    for await (const chunk of chunks) {
      requireRoom(platform, chunk.length, folder);
      yield chunk;
    }
  };
}

export const draftOf = (file: string): string => `${file}.partial`;

/** Only a whole backup, once it is on disk, gets the name asked for. One that lacks documents is named apart. */
export async function writeBackup(
  platform: Platform,
  file: string,
  onProgress: OnProgress = () => {},
): Promise<Written & { file: string }> {
  const draft = draftOf(file);
  const archive = tar.pack();
  try {
    const [written] = await platform.engine.readSnapshot(
      (client) =>
        Promise.all([
          fillArchive(platform, client, archive, onProgress),
          pipeline(
            archive,
            createGzip({ level: constants.Z_BEST_SPEED }),
            whileThereIsRoom(platform, path.dirname(file)),
            createWriteStream(draft, { mode: 0o600, flush: true }),
          ),
        ]),
      (bytes) => requireRoom(platform, bytes),
    );
    const saved = written.missingDocuments > 0 ? `${file}.incomplete` : file;
    await addToFolder(path.dirname(file), [{ at: written.createdAt, step: 'backup', id: written.id }]);
    await rename(draft, saved);
    await syncToDisk(path.dirname(file));
    return { ...written, file: saved };
  } finally {
    archive.destroy();
    await rm(draft, { force: true });
  }
}
