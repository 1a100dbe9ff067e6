import type { Layout } from '#platform/layout';

import { once } from 'node:events';

import { Command } from 'commander';

import { serve } from '..';
import { withInstall } from './install';

export function serveCommand(layout: Layout): Command {
  return new Command('serve')
    .description('migrate, then serve the API, the sockets, the jobs and the browser app')
    .action(() =>
      withInstall(layout, async (platform) => {
        const { log, settings, jobs, engine } = platform;
        const stopAsked = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
        await jobs.startWorkers(platform);
        await jobs.startSchedules();
        const stop = await serve(platform);
        log.info({ url: settings.PUBLIC_URL, database: engine.kind }, 'serving');
        if (!platform.mail && !platform.sms) log.warn('set SMTP_URL or SMS_URL, or nobody can be sent a sign-in code');

        await stopAsked;
        log.info('stopping');
        await stop();
      }),
    );
}
