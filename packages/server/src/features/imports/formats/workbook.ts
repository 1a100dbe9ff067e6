import type { TableRow } from '@tarazu/domain/delimited';
import type { Sheet } from './sheets';
import type { SheetPieces } from './workbookWorker';

import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';

import { Unzip, UnzipInflate } from 'fflate';

import { MAX_IMPORT_BYTES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { excerpt } from '../reasons';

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

/** The reader takes a whole sheet in one go, so it runs in a thread of its own while requests go on being answered. */
export async function readWorkbook(path: string, workerFile: string): Promise<Sheet[]> {
  const unreadable = new Refusal('invalid', 'import_workbook_unreadable');
  await requireUnpackable(path).catch((error: unknown) => {
    throw error instanceof Refusal ? error : unreadable;
  });
  const [sheets] = (await once(new Worker(workerFile, { workerData: path }), 'message')) as [SheetPieces[]?];
  if (!sheets) throw unreadable;

  return sheets.map(({ name, pieces }) => ({
    name: excerpt(name),
    async *read() {
      for (const piece of pieces) yield await setImmediate(JSON.parse(piece) as TableRow[]);
    },
  }));
}
