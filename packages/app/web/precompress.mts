// The server sends these as they are, so a file is compressed once, as tightly as can be, and not at each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const DIST = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE = /\.(html|m?js|svg|wasm|ttf|webmanifest)$/;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const names = await readdir(DIST, { recursive: true });
await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(path.join(DIST, name))));
