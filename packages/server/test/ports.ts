import { randomInt } from 'node:crypto';

import getPort from 'get-port';

/** From below the range that outgoing connections use, so that none takes it before the server binds. */
export function freePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: Array.from({ length: 20 }, () => randomInt(11_000, 32_000)) });
}
