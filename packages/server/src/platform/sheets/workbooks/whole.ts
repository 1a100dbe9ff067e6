import type { ExecFileException } from 'node:child_process';
import type { SheetOptions, Worksheet } from '../worksheet';
import type { WorkbookTask } from './task';

import { readFile, stat } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';

import { Refusal } from '@tarazu/domain/messages';
import { runApart } from '#platform/apart';
import { MEGABYTE } from '../limits';
import { sheetName } from '../worksheet';
import { EXIT_CODES } from './task';

const MAX_XLS_MEGABYTES = 20;
/** A long cell that is used many times counts each time. */
const LIMITS = { timeout: 30_000, maxBuffer: 20 * MEGABYTE };
const OPENS_NAME = '"'.charCodeAt(0);

/** `0.00" Dr"` or `0.00\ \D\r`, among a workbook's bytes. */
const FORMAT_WITH_SIDE = /[0#][\\ ]{0,4}(" ?[DC]r\.?"|\\[DC]\\r)/i;

function refuse(error: ExecFileException): never {
  if (error.code === EXIT_CODES.unreadable) throw new Refusal('invalid', 'import_workbook_unreadable');
  const isPastLimits =
    error.signal || error.code === EXIT_CODES.tooHeavy || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
  throw isPastLimits ? new Refusal('too_large', 'file_workbook_too_heavy') : error;
}

function* linesOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0, end; (end = bytes.indexOf('\n', start)) >= 0; start = end + 1) yield bytes.subarray(start, end);
}

/** A small file can describe a huge sheet, so it is read apart, and its rows stay bytes until they are wanted. */
export async function openWhole(task: WorkbookTask, { layout }: SheetOptions): Promise<Worksheet[]> {
  const printed = await runApart([layout.workbookWorker, JSON.stringify(task)], LIMITS).catch(refuse);
  const sheets: { name: string; pieces: Buffer[] }[] = [];
  for (const line of linesOf(printed)) {
    if (line[0] === OPENS_NAME) sheets.push({ name: JSON.parse(line.toString()), pieces: [] });
    else sheets.at(-1)?.pieces.push(line);
  }
  return sheets.map(({ name, pieces }) => ({
    name: sheetName(name),
    kind: 'workbook',
    async *read() {
      for (const piece of pieces) yield await setImmediate(JSON.parse(piece.toString()));
    },
  }));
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
