import type { TableRow } from '@tarazu/domain/delimited';
import type { SheetOptions, Worksheet } from '../worksheet';

import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';

import { Unzip, UnzipInflate } from 'fflate';
import { readXlsx, streamXlsxRows } from 'hucre/xlsx';

import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { MEGABYTE } from '../limits';
import { ROWS_IN_PIECE, sheetName } from '../worksheet';
import { cellTexts } from './cells';
import { openWhole } from './whole';

/** Deflate unpacks to a thousand times its size at most, so a piece this small cannot overshoot the limit by much. */
const PACKED_PIECE_BYTES = 4096;
const SHEET_PART = /worksheets\/[^/]+\.xml$/;
/** Enough of a part's end to hold its closing tag. */
const ENDING_BYTES = 256;
/** Blank ones count, since the reader fills each row up to its furthest cell. */
const MAX_CELLS = MAX_IMPORT_ROWS * MAX_IMPORT_COLUMNS;

function refuseAsUnreadable(error: unknown): never {
  throw error instanceof Refusal ? error : new Refusal('invalid', 'import_workbook_unreadable');
}

/** Unpacks without keeping anything, since declared sizes need not be true, and the reader passes over damage. */
async function requireUnpackable(packed: Buffer, maxMegabytes: number): Promise<void> {
  let bytes = 0;
  const archive = new Unzip((part) => {
    const checksum = Buffer.alloc(4);
    let ending = '';
    part.ondata = (error, data, isLast) => {
      if (error) throw error;
      if ((bytes += data.length) > maxMegabytes * MEGABYTE) {
        throw new Refusal('too_large', 'import_unpacks_too_large', { params: { limit: maxMegabytes } });
      }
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

async function* readRows(packed: Uint8Array, sheet: number): AsyncGenerator<TableRow[]> {
  const rows: TableRow[] = [];
  let cellCount = 0;
  try {
    for await (const { index, values } of streamXlsxRows(packed, { sheet })) {
      if ((cellCount += values.length) > MAX_CELLS) throw new Refusal('too_large', 'file_workbook_too_heavy');
      const cells = cellTexts(values);
      if (cells.some(Boolean)) rows.push({ line: index + 1, cells });
      if (rows.length === ROWS_IN_PIECE) yield rows.splice(0);
    }
  } catch (error) {
    refuseAsUnreadable(error);
  }
  yield rows;
}

/** The sheets that its author sees. Each is unpacked as it is read. */
export async function openXlsx(path: string, options: SheetOptions): Promise<Worksheet[]> {
  const packed = await readFile(path);
  await requireUnpackable(packed, options.maxMegabytes).catch(refuseAsUnreadable);
  if (options.keepsSides) return openWhole({ path, format: 'xlsx' }, options);

  const sheets: Worksheet[] = [];
  await readXlsx(packed, {
    sheets({ name, index, hidden, veryHidden }) {
      if (!hidden && !veryHidden)
        sheets.push({ name: sheetName(name), kind: 'workbook', read: () => readRows(packed, index) });
      return false;
    },
  }).catch(refuseAsUnreadable);
  return sheets;
}
