import type { HttpContext } from '#platform/http';

import { compact } from 'es-toolkit';

// In order: Android also says Linux, and an iPhone also says Mac. okhttp and CFNetwork are our own phone apps.
const SYSTEMS: [RegExp, string][] = [
  [/android|okhttp/i, 'Android'],
  [/iphone|ipad|cfnetwork/i, 'iPhone'],
  [/windows/i, 'Windows'],
  [/mac os/i, 'Mac'],
  [/linux|cros/i, 'Linux'],
];

/** Just enough for a user to tell their devices apart. */
export function deviceNameOf(c: HttpContext): string | null {
  const agent = c.req.header('user-agent') ?? '';
  const system = SYSTEMS.find(([pattern]) => pattern.test(agent))?.[1];
  const model = c.req.header('sec-ch-ua-model')?.match(/^"([\w +().-]{1,40})"$/)?.[1];
  return compact([model, system]).join(' · ') || null;
}
