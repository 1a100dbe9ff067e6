import type { Manifest } from './format';

import { createReadStream } from 'node:fs';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import { noop } from 'es-toolkit';
import tar from 'tar-stream';

import { OperatorError } from '#platform/operatorError';
import { MANIFEST, manifestSchema } from './format';

export interface Entry {
  name: string;
  content: Buffer<ArrayBuffer>;
}

function unreadable(file: string, { message }: Error): OperatorError {
  return new OperatorError(`${file} cannot be read as a backup (${message}). Nothing was changed.`);
}

async function* readEntries(file: string): AsyncGenerator<Entry, void> {
  const archive = tar.extract();
  // A fault anywhere in the pipeline destroys the archive, and so surfaces in the loop below.
  pipeline(createReadStream(file), createGunzip(), archive).catch(noop);
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw unreadable(file, error as Error);
  }
}

/** The checksum comes last, so without this a changed byte would be met as nonsense in some row. */
async function refuseIfDamaged(file: string): Promise<void> {
  await pipeline(createReadStream(file), createGunzip(), new PassThrough().resume()).catch((error: Error) => {
    if ('syscall' in error) throw unreadable(file, error);
    throw new OperatorError(`This backup is damaged: ${file} cannot be read (${error.message}). Nothing was changed.`);
  });
}

export async function openArchive(file: string): Promise<{ manifest: Manifest; entries: AsyncIterable<Entry> }> {
  await refuseIfDamaged(file);
  const entries = readEntries(file);
  const { value: first } = await entries.next();
  const manifest = first?.name === MANIFEST && manifestSchema.safeParse(JSON.parse(first.content.toString())).data;
  if (!manifest) throw new OperatorError(`${file} is not a backup that this version of Tarazu can read.`);
  return { manifest, entries };
}
