import type { Layout } from '#platform/layout';

import { Command } from 'commander';

import { formatNumber } from '@tarazu/domain/format';
import { restoreBackup } from '#workflows/backup';
import { withInstall } from './install';
import { withProgress } from './progress';

export function restoreCommand(layout: Layout): Command {
  return new Command('restore')
    .description('load a backup from any install into this one')
    .argument('<file>')
    .option('--overwrite', 'replace the data that this install already has')
    .action(async (file: string, { overwrite }: { overwrite?: boolean }) => {
      const { rows, documents, createdAt } = await withInstall(layout, (platform) =>
        withProgress('restore', (onProgress) => restoreBackup(platform, file, { overwrite, onProgress })),
      );
      process.stdout.write(
        `Restored ${formatNumber(rows)} rows and ${formatNumber(documents)} documents as of ${createdAt}\n`,
      );
    });
}
