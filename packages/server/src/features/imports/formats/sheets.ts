import type { DelimitedReader } from '@tarazu/domain/delimited';
import type { Worksheet } from './worksheet';

import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';

import { createDelimitedReader } from '@tarazu/domain/delimited';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { createHtmlReader } from './html';
import { tooManyRows } from './limits';
import { readWorkbook } from './workbook';

const OPENING_BYTES = 16 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
const HTML_TAG = /<(html|table)[\s>]/i;
/** Titles, headers and totals, which do not count as rows. */
const SPARE_LINES = 100;

function textPieces(path: string): AsyncIterable<string> {
  return createReadStream(path, 'utf8');
}

function textSheet(path: string, createReader: () => DelimitedReader): Worksheet {
  return {
    name: '',
    async *read() {
      const reader = createReader();
      for await (const piece of textPieces(path)) yield reader.push(piece);
      yield reader.end();
    },
  };
}

/** Counting lines is many times faster than reading them, so a file far past the limit is refused at once. */
async function requireFewEnoughLines(path: string): Promise<void> {
  let lines = 0;
  for await (const piece of textPieces(path)) {
    lines += piece.match(/[^\s,;|][,;|]?[\r\n]/g)?.length ?? 0;
    if (lines > MAX_IMPORT_ROWS + SPARE_LINES) throw tooManyRows();
  }
}

/** The content decides the format, since portals serve HTML under the name ".xls". */
export async function openSheets(path: string): Promise<Worksheet[]> {
  if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new Refusal('too_large', 'import_too_large');
  const opening = await text(createReadStream(path, { end: OPENING_BYTES }));
  if (opening.startsWith(ZIP_SIGNATURE)) return readWorkbook(path);
  if (opening.includes('\0') || opening.startsWith('%PDF')) throw new Refusal('unsupported', 'import_format_unknown');
  if (HTML_TAG.test(opening)) return [textSheet(path, createHtmlReader)];
  await requireFewEnoughLines(path);
  return [textSheet(path, createDelimitedReader)];
}
