import type { TableRow } from '@tarazu/domain/delimited';
import type { Sheet } from 'hucre';
import type { WorkbookTask } from './task';

import { readFile } from 'node:fs/promises';

import { range } from 'es-toolkit';
import { readXls, readXlsx } from 'hucre/xlsx';

import { ROWS_IN_PIECE } from '../worksheet';
import { cellTexts } from './cells';

const SIDE_IN_FORMAT = /\b[DC]r\b/i;

/** Tally writes a balance as a plain number, in the format `0.00" Dr"`. A format's second part is for negative numbers. */
function withSide(text: string, format = ''): string {
  const [positive = '', negative = positive] = format.replaceAll('\\', '').split(';');
  const side = SIDE_IN_FORMAT.exec(text.startsWith('-') ? negative : positive)?.[0];
  if (!side || !Number(text)) return text;
  return `${negative === positive ? text : text.replace('-', '')} ${side}`;
}

function rowsAt({ rows, cells: details }: Sheet, start: number): TableRow[] {
  return rows.slice(start, start + ROWS_IN_PIECE).flatMap((values, offset) => {
    const row = start + offset;
    const cells = cellTexts(values).map(
      (text, column) => text && withSide(text, details?.get(`${row},${column}`)?.style?.numFmt),
    );
    return cells.some(Boolean) ? { line: row + 1, cells } : [];
  });
}

/** The name of each sheet that its author sees, followed by its rows, some at a time. */
export async function* readPieces({ path, format }: WorkbookTask): AsyncGenerator<string | TableRow[]> {
  const bytes = await readFile(path);
  const { sheets } = await (format === 'xls' ? readXls(bytes) : readXlsx(bytes, { readStyles: true }));
  for (const sheet of sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden)) {
    yield sheet.name;
    for (const start of range(0, sheet.rows.length, ROWS_IN_PIECE)) yield rowsAt(sheet, start);
  }
}
