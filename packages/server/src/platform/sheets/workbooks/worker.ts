// Run as a program, with a `WorkbookTask`. It prints each piece of the workbook as a line of JSON. A heap's limit does
// not cover buffers, which a damaged workbook can fill, so one thread reads while the other watches the whole process.
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

import { EXIT_CODES } from './task';

const MAX_BYTES = 280e6;
const HEAP = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 200 };
const WATCH_EVERY_MS = 5;

if (isMainThread) {
  const [, program = '', task = ''] = process.argv;
  new Worker(program, { workerData: JSON.parse(task), resourceLimits: HEAP })
    .on('message', (line: string) => process.stdout.write(`${line}\n`))
    .on('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') process.exit(EXIT_CODES.tooHeavy);
      // The reader's own errors have no code. Node's have one, and are not the file's fault.
      if (!error.code) process.exit(EXIT_CODES.unreadable);
      throw error;
    });
  setInterval(() => process.memoryUsage.rss() > MAX_BYTES && process.exit(EXIT_CODES.tooHeavy), WATCH_EVERY_MS).unref();
} else {
  const { readPieces } = await import('./pieces');
  for await (const piece of readPieces(workerData)) parentPort?.postMessage(JSON.stringify(piece));
}
