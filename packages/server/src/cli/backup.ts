import type { Layout } from '#platform/layout';

import { existsSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { Command } from 'commander';

import { formatNumber } from '@tarazu/domain/format';
import { databaseFolderIn } from '#platform/db/embedded';
import { OperatorError } from '#platform/operatorError';
import { draftOf, writeBackup } from '#workflows/backup';
import { keepDeletionListIn, tryToSpreadDeletions } from '../workflows/deletion/list';
import { loadSettings, withInstall } from './install';
import { withProgress } from './progress';

function refuseMistakes(file: string, overwrite = false): void {
  // Typing `backup` for `restore` on a new machine must not destroy the only copy.
  if (!overwrite && statSync(file, { throwIfNoEntry: false })?.size) {
    throw new OperatorError(`${file} already exists. Choose another name, or add --overwrite.`);
  }
  if (!existsSync(path.dirname(file))) throw new OperatorError(`There is no folder ${path.dirname(file)}.`);
  // In the wrong folder, as under cron, the command would make an empty install and back that up.
  const { DATABASE_URL, DATA_DIR } = loadSettings();
  if (!DATABASE_URL && !existsSync(databaseFolderIn(DATA_DIR))) {
    throw new OperatorError(`There is no database in ${DATA_DIR}. Run this in the install's folder, or set DATA_DIR.`);
  }
}

export function backupCommand(layout: Layout): Command {
  return new Command('backup')
    .description('write all data and documents to one archive')
    .argument('<file>')
    .option('--overwrite', 'replace the file if it exists')
    .action(async (file: string, { overwrite }: { overwrite?: boolean }) => {
      refuseMistakes(file, overwrite);
      for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => {
          rmSync(draftOf(file), { force: true });
          process.exit(1);
        });
      }
      const written = await withInstall(layout, async (platform) => {
        const backup = await withProgress('backup', (onProgress) => writeBackup(platform, file, onProgress));
        await keepDeletionListIn(platform, path.dirname(path.resolve(file)));
        await tryToSpreadDeletions(platform);
        return backup;
      });
      const { rows, documents, missingDocuments } = written;
      const saved = documents - missingDocuments;
      process.stdout.write(
        `Saved ${formatNumber(rows)} rows and ${formatNumber(saved)} documents to ${written.file}\n`,
      );
      if (missingDocuments > 0) {
        throw new OperatorError(
          `It lacks ${formatNumber(missingDocuments)} more that are not in the file store. Check DATA_DIR and S3_URL.`,
        );
      }
    });
}
