import type { Platform } from '#platform';
import type { Layout } from '#platform/layout';

import { existsSync } from 'node:fs';

import { openInstall, readSettings } from '..';

export async function withInstall<Result>(
  layout: Layout,
  work: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  if (existsSync('.env')) process.loadEnvFile();
  const platform = await openInstall({ settings: readSettings(process.env), layout });
  const death = platform.engine.died.then((cause) => Promise.reject(cause));
  return Promise.race([death, work(platform).finally(() => platform.close())]);
}
