import type { Platform } from './platform';
import type { PlatformOptions } from './platform/open';

import { JOBS, START_TASKS } from './background';
import { openPlatform } from './platform/open';

export type { Platform };
export { readSettings } from './platform/settings';
export { serve } from './server';

/** Opens an install, migrated and ready for use. */
export async function openInstall(options: PlatformOptions): Promise<Platform> {
  const platform = await openPlatform(options, JOBS);
  await platform.engine.alone(async () => {
    for (const task of START_TASKS) await task(platform);
  });
  return platform;
}
