import type { Sheet } from './sheets';

import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_IMPORT_BYTES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';

const ROWS_AT_A_TIME = 1000;
/** Deflate unpacks to a thousand times its size at most, so a piece this small cannot overshoot the limit by much. */
const PACKED_PIECE_BYTES = 4096;
/** The reader fills the whole rectangle up to the furthest value, at this cost for each cell. */
const BYTES_PER_CELL = 8;
const FILLED_CELL = /\sr=["']([A-Z]*)(\d+)["'][^>]{0,200}?(?<!\/)>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** Unpacks without keeping anything, since the sizes that an archive declares need not be true. */
async function requireUnpackable(path: string): Promise<void> {
  let bytes = 0;
  let cells = 0;
  const archive = new Unzip((part) => {
    let [rows, columns] = [0, 1];
    part.ondata = (error, data) => {
      if (error) throw error;
      bytes += data.length;
      cells -= rows * columns;
      for (const [, letters = '', row] of Buffer.from(data).toString('latin1').matchAll(FILLED_CELL)) {
        rows = Math.max(rows, Number(row));
        columns = Math.max(columns, columnNumber(letters));
      }
      cells += rows * columns;
      if (Math.max(bytes, cells * BYTES_PER_CELL) > MAX_IMPORT_BYTES) {
        throw new Refusal('too_large', 'import_unpacks_too_large');
      }
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for await (const piece of createReadStream(path, { highWaterMark: PACKED_PIECE_BYTES })) archive.push(piece);
}

function cellText(value: unknown): string {
  // A date cell has no zone; the reader puts its day and time in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '?';
  // Excel shows 15 digits, which hides the binary residue of 2564.9999999999995.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return tidyCell(String(value ?? ''));
}

export async function readWorkbook(path: string): Promise<Sheet[]> {
  const sheets = await requireUnpackable(path)
    .then(() => readXlsxFile(path))
    .catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal('invalid', 'import_workbook_unreadable');
    });

  return sheets.map(({ sheet, data }) => ({
    name: tidyCell(sheet),
    async *read() {
      for (let start = 0; start < data.length; start += ROWS_AT_A_TIME) {
        yield data
          .slice(start, start + ROWS_AT_A_TIME)
          .map((values, index) => ({ line: start + index + 1, cells: values.map(cellText) }))
          .filter(({ cells }) => cells.some(Boolean));
        await setImmediate();
      }
    },
  }));
}
