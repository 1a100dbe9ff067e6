import type { DelimitedReader } from '@tarazu/domain/delimited';
import type { SheetOptions, Worksheet } from './worksheet';

import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { createDelimitedReader } from '@tarazu/domain/delimited';
import { MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { createHtmlReader } from './html';
import { tooManyRows } from './limits';
import { readJsonTree } from './records/json';
import { openRecords } from './records/records';
import { readXmlTree } from './records/xml';
import { readOpening, readText } from './text';
import { openXls } from './workbooks/whole';
import { openXlsx } from './workbooks/xlsx';

const XLSX_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';
const JSON_OPENING = /^\s*(\{\s*"|\[\s*[[\]{])/;
/** Not `<table>`, which is also what data.gov.in's XML calls a record. */
const HTML_TAG = /<(html|style|tr)[\s>]/i;
const XML_OPENING = /^\s*<[?!\p{L}]/u;
/** Titles, headers and totals, which do not count as rows. */
const SPARE_LINES = 100;

function textSheet(path: string, kind: Worksheet['kind'], createReader: () => DelimitedReader): Worksheet {
  return {
    name: '',
    kind,
    async *read() {
      const reader = createReader();
      for await (const piece of readText(path)) yield reader.push(piece);
      yield reader.end();
    },
  };
}

/** Counting lines is many times faster than reading them, so a file far past the limit is refused at once. */
async function requireFewEnoughLines(path: string): Promise<void> {
  let lines = 0;
  for await (const piece of readText(path)) {
    lines += piece.match(/[^\s,;|][,;|]?[\r\n]/g)?.length ?? 0;
    if (lines > MAX_IMPORT_ROWS + SPARE_LINES) throw tooManyRows();
  }
}

/** The content decides the format, since portals serve HTML under the name ".xls". */
export async function openSheets(path: string, options: SheetOptions): Promise<Worksheet[]> {
  const signature = (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  if (signature === XLSX_SIGNATURE) return openXlsx(path, options);
  if (signature === XLS_SIGNATURE) return openXls(path, options);

  const opening = await readOpening(path);
  if (opening.includes('\0') || opening.startsWith('%PDF')) throw new Refusal('unsupported', 'import_format_unknown');
  if (JSON_OPENING.test(opening)) return [await openRecords(() => readJsonTree(path), options.knowsHeading)];
  if (HTML_TAG.test(opening)) return [textSheet(path, 'page', createHtmlReader)];
  if (XML_OPENING.test(opening)) return [await openRecords(() => readXmlTree(path), options.knowsHeading)];
  await requireFewEnoughLines(path);
  return [textSheet(path, 'text', createDelimitedReader)];
}
