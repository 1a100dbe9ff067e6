import type { Sheet } from 'hucre';
import type { WholeSheet, WorkbookTask } from './whole';

import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';

import { readXls, readXlsx } from 'hucre/xlsx';

import { cellTexts } from './cells';

const SIDE_IN_FORMAT = /\b[DC]r\b/i;

/** Tally writes a balance as a plain number, in the format `0.00" Dr"`. A format's second part is for negative numbers. */
function withSide(text: string, format = ''): string {
  const [positive = '', negative = positive] = format.replaceAll('\\', '').split(';');
  const side = SIDE_IN_FORMAT.exec(text.startsWith('-') ? negative : positive)?.[0];
  if (!side || !Number(text)) return text;
  return `${negative === positive ? text : text.replace('-', '')} ${side}`;
}

function toWholeSheet({ name, rows, cells: details }: Sheet): WholeSheet {
  return {
    name,
    rows: rows.flatMap((values, row) => {
      const cells = cellTexts(values).map(
        (text, column) => text && withSide(text, details?.get(`${row},${column}`)?.style?.numFmt),
      );
      return cells.some(Boolean) ? { line: row + 1, cells } : [];
    }),
  };
}

const { path, format }: WorkbookTask = workerData;
const bytes = await readFile(path);
const { sheets } = await (format === 'xls' ? readXls(bytes) : readXlsx(bytes, { readStyles: true }));
// As one text, a long cell that is used many times counts each time against this thread's memory, not the server's.
parentPort?.postMessage(JSON.stringify(sheets.filter((sheet) => !sheet.hidden && !sheet.veryHidden).map(toWholeSheet)));
