import { parentPort, workerData } from 'node:worker_threads';

import { chunk } from 'es-toolkit';
import readXlsxFile from 'read-excel-file/node';

import { tidyCell } from '@tarazu/domain/delimited';

export interface SheetPieces {
  name: string;
  /** Each is some rows as JSON, which takes a fraction of the memory that their cells would. */
  pieces: string[];
}

const ROWS_IN_PIECE = 1000;

function cellText(value: unknown): string {
  // A date cell has no zone; the reader puts its day and time in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '?';
  // Excel shows 15 digits, which hides the binary residue of 2564.9999999999995.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return tidyCell(String(value ?? ''));
}

function toPieces(data: unknown[][]): string[] {
  return chunk([...data.entries()], ROWS_IN_PIECE).map((piece) => {
    const rows = piece.map(([index, values]) => ({ line: index + 1, cells: values.map(cellText) }));
    return JSON.stringify(rows.filter(({ cells }) => cells.some(Boolean)));
  });
}

const sheets = await readXlsxFile(workerData as string).catch(() => undefined);
parentPort?.postMessage(
  sheets?.map(({ sheet, data }): SheetPieces => ({ name: tidyCell(sheet), pieces: toPieces(data) })),
);
