import type { TableRow } from '@tarazu/domain/delimited';
import type { SheetOptions, Worksheet } from '../worksheet';

import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { Refusal } from '@tarazu/domain/messages';
import { MEGABYTE } from '../limits';
import { sheetOf } from '../worksheet';

export interface WorkbookTask {
  path: string;
  format: 'xls' | 'xlsx';
}

export interface WholeSheet {
  name: string;
  rows: TableRow[];
}

const MAX_XLS_MEGABYTES = 20;
const WORKER_MEMORY = { maxOldGenerationSizeMb: 512 };
const MAX_GROWTH_BYTES = 768 * MEGABYTE;
const MEMORY_CHECK_MS = 20;
const MAX_READING_MS = 30_000;
const PAST_LIMITS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/** `0.00" Dr"` or `0.00\ \D\r`, among a workbook's bytes. */
const FORMAT_WITH_SIDE = /[0#][\\ ]{0,4}(" ?[DC]r\.?"|\\[DC]\\r)/i;

const oneAtATime = pLimit(1);

/** A thread's limit covers only its heap, and a damaged workbook can fill buffers, which lie outside it. */
function watchMemory(reading: AbortController): NodeJS.Timeout {
  const limit = process.memoryUsage.rss() + MAX_GROWTH_BYTES;
  return setInterval(() => {
    if (process.memoryUsage.rss() > limit) reading.abort();
  }, MEMORY_CHECK_MS);
}

/** A small file can describe a huge sheet, so it is read in a thread whose memory and time are limited. */
export function openWhole(task: WorkbookTask, { layout }: SheetOptions): Promise<Worksheet[]> {
  return oneAtATime(async () => {
    const worker = new Worker(layout.workbookWorker, { workerData: task, resourceLimits: WORKER_MEMORY });
    const reading = new AbortController();
    const timers = [watchMemory(reading), setTimeout(() => reading.abort(), MAX_READING_MS)];
    try {
      const [reply] = await once(worker, 'message', { signal: reading.signal });
      const sheets: WholeSheet[] = JSON.parse(reply);
      return sheets.map(({ name, rows }) => sheetOf('workbook', rows, name));
    } catch (error) {
      // The reader's own errors have no code. Node's have one, and are not the file's fault.
      if (!(error instanceof Error && 'code' in error)) throw new Refusal('invalid', 'import_workbook_unreadable');
      throw PAST_LIMITS.includes(String(error.code)) ? new Refusal('too_large', 'file_workbook_too_heavy') : error;
    } finally {
      for (const timer of timers) clearTimeout(timer);
      await worker.terminate();
    }
  });
}

/** Excel 97 to 2003, which cannot be read a piece at a time. */
export async function openXls(path: string, options: SheetOptions): Promise<Worksheet[]> {
  const limit = options.maxXlsMegabytes ?? MAX_XLS_MEGABYTES;
  if ((await stat(path)).size > limit * MEGABYTE) {
    throw new Refusal('too_large', 'file_xls_too_large', { params: { limit } });
  }
  const sheets = await openWhole({ path, format: 'xls' }, options);
  // The reader gives no number formats. Without its zero bytes, UTF-16 text reads as the other kind does.
  const hasLostSides =
    options.keepsSides && FORMAT_WITH_SIDE.test(Buffer.from((await readFile(path)).filter(Boolean)).toString('latin1'));
  return sheets.map((sheet) => ({ ...sheet, hasLostSides }));
}
