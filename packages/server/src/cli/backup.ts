import type { Layout } from '#platform/layout';

import { statSync } from 'node:fs';
import path from 'node:path';

import { Command } from 'commander';

import { formatNumber } from '@tarazu/domain/format';
import { OperatorError } from '#platform/operatorError';
import { writeBackup } from '#workflows/backup';
import { keepDeletionListIn, tryToSpreadDeletions } from '../workflows/deletion/list';
import { withInstall } from './install';
import { withProgress } from './progress';

export function backupCommand(layout: Layout): Command {
  return new Command('backup')
    .description('write all data and documents to one archive')
    .argument('<file>')
    .option('--overwrite', 'replace the file if it exists')
    .action(async (file: string, { overwrite }: { overwrite?: boolean }) => {
      // Typing `backup` for `restore` on a new machine must not destroy the only copy.
      if (!overwrite && statSync(file, { throwIfNoEntry: false })?.size) {
        throw new OperatorError(`${file} already exists. Choose another name, or add --overwrite.`);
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
