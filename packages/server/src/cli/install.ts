import type { Platform } from '#platform';
import type { Layout } from '#platform/layout';
import type { Settings } from '#platform/settings';

import { existsSync } from 'node:fs';

import { openInstall, readSettings } from '..';

export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

export async function withInstall<Result>(
  layout: Layout,
  work: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await openInstall({ settings: loadSettings(), layout });
  const death = platform.engine.died.then((cause) => Promise.reject(cause));
  return Promise.race([death, work(platform).finally(() => platform.close())]);
}
