import type { Platform } from '..';

const { compare } = new Intl.Collator('en', { numeric: true });

/** A caller that states no version, such as a script, is served. */
export function isOutdated({ settings }: Platform, appVersion = ''): boolean {
  const [release] = /^\d+\.\d+\.\d+/.exec(appVersion) ?? [];
  return release !== undefined && compare(release, settings.MIN_APP_VERSION) < 0;
}
