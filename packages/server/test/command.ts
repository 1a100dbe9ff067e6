import type { ChildProcess } from 'node:child_process';

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { freePort } from './ports';

export const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('cli.ts', import.meta.url))];

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

export interface RunningCommand {
  child: ChildProcess;
  ended: Promise<Outcome>;
}

export interface ServerProcess extends RunningCommand {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
}

/** Starts `tarazu` as a process of its own: from source, or from the built file named in `entry`. */
export function startCommand(
  words: string[],
  environment: Record<string, string>,
  entry = FROM_SOURCE,
): RunningCommand {
  const child = spawn(process.execPath, [...entry, ...words], { env: { PATH: process.env.PATH, ...environment } });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text: string) => (output[stream] += text));
  }
  return { child, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

export function runCommand(...parameters: Parameters<typeof startCommand>): Promise<Outcome> {
  return startCommand(...parameters).ended;
}

export async function waitUntilServing(url: string, server: ChildProcess): Promise<void> {
  while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
    if (server.exitCode !== null || server.signalCode) throw new Error('The server ended before it served');
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
}

export async function startServerProcess(
  environment: Record<string, string>,
  entry?: string[],
): Promise<ServerProcess> {
  const PORT = environment.PORT ?? String(await freePort());
  const { child, ended } = startCommand(['serve'], { PORT, ...environment }, entry);
  const url = `http://localhost:${PORT}`;
  await waitUntilServing(url, child).catch(async () => Promise.reject(new Error((await ended).stderr)));
  return {
    child,
    ended,
    url,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
