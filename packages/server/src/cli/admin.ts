import type { Layout } from '#platform/layout';

import { Command } from 'commander';

import { CODE_MINUTES, contactField } from '@tarazu/domain/accounts';
import { parseOrRefuse } from '@tarazu/domain/input';
import { appointAdmin } from '#features/accounts';
import { withInstall } from './install';

export function adminCommand(layout: Layout): Command {
  return new Command('admin')
    .description('make a contact an admin and print a one-time sign-in code')
    .argument('<contact>', 'mobile number or e-mail address')
    .action(async (typed: string) => {
      const contact = parseOrRefuse(contactField, typed);
      const code = await withInstall(layout, (platform) => appointAdmin(platform, contact));
      process.stdout.write(
        `Sign-in code: ${code}\n${contact} is an admin. The code works once, for ${CODE_MINUTES} minutes.\n`,
      );
    });
}
