import type { Platform } from '../platform';
import type { Layout } from '../platform/layout';
import type { PlatformOptions } from '../platform/open';

import { existsSync } from 'node:fs';

import { openInstall, readSettings } from '..';

export function installOptions(layout: Layout): PlatformOptions {
  if (existsSync('.env')) process.loadEnvFile();
  return { settings: readSettings(process.env), layout };
}

export async function withInstall<Result>(
  layout: Layout,
  work: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await openInstall(installOptions(layout));
  return work(platform).finally(() => platform.close());
}
