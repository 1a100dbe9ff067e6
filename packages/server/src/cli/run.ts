import type { Layout } from '#platform/layout';

import { Command } from 'commander';

import { Refusal } from '@tarazu/domain/messages';
import { isDiskFull } from '#platform/disk';
import { loadLanguages } from '#platform/languages';
import { createLog } from '#platform/log';
import { OperatorError } from '#platform/operatorError';
import { adminCommand } from './admin';
import { backtestCommand } from './backtest';
import { backupCommand } from './backup';
import { importCommand } from './import';
import { restoreCommand } from './restore';
import { serveCommand } from './serve';

// prettier-ignore
const COMMANDS = [
  serveCommand,
  adminCommand,
  importCommand,
  backupCommand,
  restoreCommand,
  backtestCommand,
];

function isForOperator(error: unknown): error is Error {
  return error instanceof OperatorError || error instanceof Refusal || (error instanceof Error && 'syscall' in error);
}

export async function runCli(layout: Layout): Promise<void> {
  await loadLanguages();
  const program = new Command('tarazu').description('Mandi prices, a marketplace and account books');
  for (const command of COMMANDS) program.addCommand(command(layout));
  await program.parseAsync().catch((err: unknown) => {
    if (isForOperator(err)) program.error(err.message);
    if (isDiskFull(err)) program.error('The database’s disk is full. Make room, and run this again.');
    createLog('error').error({ err }, 'command failed');
    process.exit(1);
  });
}
