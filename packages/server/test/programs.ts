import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Debian keeps PostgreSQL's server programs off PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
/** Where `npm test` puts what it takes from conda-forge. */
export const CONDA_PREFIX = fileURLToPath(new URL('../../../node_modules/.cache/conda', import.meta.url));

export function findProgram(...names: string[]): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  const folders = [
    ...process.env.PATH!.split(path.delimiter),
    ...versions.map((version) => `${DEBIAN_POSTGRES}/${version}/bin`),
    `${CONDA_PREFIX}/bin`,
  ];
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}
