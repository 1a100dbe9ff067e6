import type { TableRow } from '@tarazu/domain/delimited';
import type { Sheet } from './sheets';

import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { Unzip, UnzipInflate } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { excerpt } from '../reasons';

/** Deflate unpacks to a thousand times its size at most, so a piece this small cannot overshoot the limit by much. */
const PACKED_PIECE_BYTES = 4096;
const ROWS_IN_PIECE = 250;
/** Blank ones count, since the reader fills each row up to its furthest cell. */
const MAX_CELLS = MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;

const unpacksTooLarge = (): Refusal => new Refusal('too_large', 'import_unpacks_too_large');

function refuseAsUnreadable(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('invalid', 'import_workbook_unreadable');
}

/** Unpacks without keeping anything, since the sizes that an archive declares need not be true. */
async function requireUnpackable(path: string): Promise<void> {
  let bytes = 0;
  const archive = new Unzip((part) => {
    part.ondata = (error, data) => {
      if (error) throw error;
      if ((bytes += data.length) > MAX_IMPORT_BYTES) throw unpacksTooLarge();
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

async function* readRows(packed: Uint8Array, sheet: number): AsyncGenerator<TableRow[]> {
  const rows: TableRow[] = [];
  let cellCount = 0;
  try {
    for await (const { index, values } of streamXlsxRows(packed, { sheet })) {
      if ((cellCount += values.length) > MAX_CELLS) throw unpacksTooLarge();
      const cells = values.slice(0, values.findLastIndex((value) => value !== null) + 1).map(cellText);
      if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
      if (rows.length === ROWS_IN_PIECE) yield rows.splice(0);
    }
  } catch (error) {
    refuseAsUnreadable(error);
  }
  yield rows;
}

/** The sheets that its author sees. Each is unpacked as it is read. */
export async function readWorkbook(path: string): Promise<Sheet[]> {
  await requireUnpackable(path).catch(refuseAsUnreadable);
  const packed = await readFile(path);
  const sheets: Sheet[] = [];
  await readXlsx(packed, {
    sheets({ name, index, hidden, veryHidden }) {
      if (!hidden && !veryHidden) sheets.push({ name: excerpt(tidyCell(name)), read: () => readRows(packed, index) });
      return false;
    },
  }).catch(refuseAsUnreadable);
  return sheets;
}
