import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

const oneAtATime = pLimit(1);
const run = promisify(execFile);

/**
 * Runs a decoder in a process of its own, which hands all its memory back and cannot crash or hang the server. Each may
 * take some 300 MB, so pictures and workbooks wait in one queue. Returns what it printed.
 */
export async function runApart(words: string[], limits: { timeout: number; maxBuffer?: number }): Promise<Buffer> {
  return (await oneAtATime(() => run(process.execPath, words, { ...limits, encoding: 'buffer' }))).stdout;
}
