import type { Manifest } from './format';

import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import tar from 'tar-stream';

import { OperatorError } from '#platform/operatorError';
import { MANIFEST, manifestSchema } from './format';

export interface Entry {
  name: string;
  content: Buffer<ArrayBuffer>;
}

async function* readEntries(file: string): AsyncGenerator<Entry, void> {
  const archive = tar.extract();
  // A fault anywhere in the pipeline destroys the archive, and so surfaces in the loop below.
  pipeline(createReadStream(file), createGunzip(), archive, () => {});
  try {
    for await (const entry of archive) yield { name: entry.header.name, content: await buffer(entry) };
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a backup (${(error as Error).message}). Nothing was changed.`);
  }
}

export async function openArchive(file: string): Promise<{ manifest: Manifest; entries: AsyncIterable<Entry> }> {
  const entries = readEntries(file);
  const { value: first } = await entries.next();
  const manifest = first?.name === MANIFEST && manifestSchema.safeParse(JSON.parse(first.content.toString())).data;
  if (!manifest) throw new OperatorError(`${file} is not a backup that this version of Tarazu can read.`);
  return { manifest, entries };
}
