// The server sends these as they are, so a file is compressed once, as tightly as can be, and not at each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const DIST = path.join(import.meta.dirname, '../dist');
const COMPRESSIBLE = /\.(html|m?js|svg|wasm|ttf|webmanifest)$/;

// The tightest Brotli would take half a minute over CanvasKit alone.
const MAX_TIGHTEST_BYTES = 2_000_000;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: bytes.length > MAX_TIGHTEST_BYTES ? 9 : 11 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const names = await readdir(DIST, { recursive: true });
await Promise.all(names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(path.join(DIST, name))));
