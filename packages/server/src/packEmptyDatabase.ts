// Run by the build. A new install unpacks this migrated database, since making one in WebAssembly takes seconds.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { create } from 'tar';

import { JOBS } from './background';
import { builtLayout } from './platform/layout';
import { openPlatform } from './platform/open';
import { readSettings } from './platform/settings';

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'tarazu-build-'));
const { emptyDatabase, ...layout } = { ...builtLayout(path.resolve('dist')), migrations: 'migrations' };

await (await openPlatform({ settings: readSettings({ DATA_DIR }), layout }, JOBS)).close();
await create({ file: emptyDatabase, cwd: path.join(DATA_DIR, 'database'), gzip: true, portable: true }, ['.']);
await rm(DATA_DIR, { recursive: true });
