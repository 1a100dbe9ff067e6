import type { TableRow } from '@tarazu/domain/delimited';
import type { SheetOptions, Worksheet } from '../worksheet';

import { once } from 'node:events';
import { stat } from 'node:fs/promises';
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
const MAX_READING_MS = 30_000;
const PAST_LIMITS = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

const oneAtATime = pLimit(1);

/** A small file can describe a huge sheet, so it is read in a thread whose memory and time are limited. */
export function openWhole(task: WorkbookTask, { layout }: SheetOptions): Promise<Worksheet[]> {
  return oneAtATime(async () => {
    const worker = new Worker(layout.workbookWorker, { workerData: task, resourceLimits: WORKER_MEMORY });
    try {
      const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(MAX_READING_MS) });
      const sheets: WholeSheet[] = JSON.parse(reply);
      return sheets.map(({ name, rows }) => sheetOf('workbook', rows, name));
    } catch (error) {
      // The reader's own errors have no code. Node's have one, and are not the file's fault.
      if (!(error instanceof Error && 'code' in error)) throw new Refusal('invalid', 'import_workbook_unreadable');
      throw PAST_LIMITS.includes(String(error.code)) ? new Refusal('too_large', 'file_workbook_too_heavy') : error;
    } finally {
      await worker.terminate();
    }
  });
}

/** Excel 97 to 2003, which cannot be read a piece at a time. */
export async function openXls(path: string, options: SheetOptions): Promise<Worksheet[]> {
  if ((await stat(path)).size > MAX_XLS_MEGABYTES * MEGABYTE) {
    throw new Refusal('too_large', 'file_xls_too_large', { params: { limit: MAX_XLS_MEGABYTES } });
  }
  return openWhole({ path, format: 'xls' }, options);
}
