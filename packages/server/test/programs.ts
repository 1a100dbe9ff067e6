import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

// Debian keeps PostgreSQL's server programs off PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export function findProgram(...names: string[]): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  const folders = [
    ...process.env.PATH!.split(path.delimiter),
    ...versions.map((version) => `${DEBIAN_POSTGRES}/${version}/bin`),
  ];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}
