import type { Layout } from '#platform/layout';
import type { RestoreOptions } from '#workflows/backup';

import { existsSync } from 'node:fs';
import path from 'node:path';

import { Command } from 'commander';

import { formatNumber } from '@tarazu/domain/format';
import { restoreBackup } from '#workflows/backup';
import { DELETION_LIST } from '../workflows/deletion/list';
import { withInstall } from './install';
import { withProgress } from './progress';

export function restoreCommand(layout: Layout): Command {
  return new Command('restore')
    .description('load a backup from any install into this one')
    .argument('<file>')
    .option('--overwrite', 'replace the data that this install already has')
    .option('--without-deletions', `go on although ${DELETION_LIST} is lost`)
    .action(async (file: string, options: RestoreOptions) => {
      const { id, rows, documents, createdAt, erasedAgain } = await withInstall(layout, (platform) =>
        withProgress('restore', (onProgress) => restoreBackup(platform, file, { ...options, onProgress })),
      );
      process.stdout.write(
        `Restored ${formatNumber(rows)} rows and ${formatNumber(documents)} documents as of ${createdAt}\n`,
      );
      if (erasedAgain > 0) {
        process.stdout.write(`Accounts deleted since then, and erased again: ${formatNumber(erasedAgain)}\n`);
      } else if (!id && !existsSync(path.join(path.dirname(file), DELETION_LIST))) {
        process.stdout.write(
          `If it comes from another install, put that install's ${DELETION_LIST} beside it and restore again.\n`,
        );
      }
    });
}
