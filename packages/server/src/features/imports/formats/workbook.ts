import type { TableRow } from '@tarazu/domain/delimited';
import type { Worksheet } from './worksheet';

import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

import { Unzip, UnzipInflate } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { excerpt } from '../reasons';

/** Deflate unpacks to a thousand times its size at most, so a piece this small cannot overshoot the limit by much. */
const PACKED_PIECE_BYTES = 4096;
const ROWS_IN_PIECE = 250;
const SHEET_PART = /worksheets\/[^/]+\.xml$/;
/** Enough of a part's end to hold its closing tag. */
const ENDING_BYTES = 256;
/** Blank ones count, since the reader fills each row up to its furthest cell. */
const MAX_CELLS = MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;

const unpacksTooLarge = (): Refusal => new Refusal('too_large', 'import_unpacks_too_large');

function refuseAsUnreadable(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('invalid', 'import_workbook_unreadable');
}

/** Unpacks without keeping anything, since declared sizes need not be true, and the reader passes over damage. */
async function requireUnpackable(packed: Buffer): Promise<void> {
  let bytes = 0;
  const archive = new Unzip((part) => {
    const checksum = Buffer.alloc(4);
    let ending = '';
    part.ondata = (error, data, isLast) => {
      if (error) throw error;
      if ((bytes += data.length) > MAX_IMPORT_BYTES) throw unpacksTooLarge();
      if (data.length > 0) checksum.writeUInt32LE(crc32(data, checksum.readUInt32LE()));
      // fflate does not give the declared checksum, which stands in the directory at the archive's end.
      if (isLast && packed.lastIndexOf(checksum) < 0) throw new Error(`${part.name} is damaged`);
      ending = (ending + Buffer.from(data.subarray(-ENDING_BYTES)).toString()).slice(-ENDING_BYTES);
      if (isLast && SHEET_PART.test(part.name) && !ending.includes('worksheet>'))
        throw new Error(`${part.name} is cut short`);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < packed.length; start += PACKED_PIECE_BYTES) {
    archive.push(await setImmediate(packed.subarray(start, start + PACKED_PIECE_BYTES)));
  }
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
export async function readWorkbook(path: string): Promise<Worksheet[]> {
  const packed = await readFile(path);
  await requireUnpackable(packed).catch(refuseAsUnreadable);
  const sheets: Worksheet[] = [];
  await readXlsx(packed, {
    sheets({ name, index, hidden, veryHidden }) {
      if (!hidden && !veryHidden) sheets.push({ name: excerpt(tidyCell(name)), read: () => readRows(packed, index) });
      return false;
    },
  }).catch(refuseAsUnreadable);
  return sheets;
}
