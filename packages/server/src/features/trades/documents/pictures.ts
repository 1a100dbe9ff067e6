import type { Layout } from '#platform/layout';

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import pLimit from 'p-limit';

import { Refusal } from '@tarazu/domain/messages';

const TIMEOUT_MS = 60_000;

const oneAtATime = pLimit(1);
const run = promisify(execFile);

/**
 * Takes the location and all other metadata out of a picture's file. The decoder gets a process of its own, because it
 * never hands memory back, and so that no file can crash or hang the server with it.
 */
export async function cleanPicture({ pictureWorker }: Layout, file: string): Promise<void> {
  const { stdout } = await oneAtATime(() => run(process.execPath, [pictureWorker, file], { timeout: TIMEOUT_MS }));
  if (stdout) throw new Refusal('invalid', 'document_damaged', { params: { limit: Number(stdout) } });
}
