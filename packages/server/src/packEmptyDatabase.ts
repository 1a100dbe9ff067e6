// Run by the build. A new install unpacks this migrated database, since making one in WebAssembly takes seconds.
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { pack } from 'tar-fs';

import { JOBS } from './background';
import { builtLayout } from './platform/layout';
import { openPlatform } from './platform/open';
import { readSettings } from './platform/settings';

const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'tarazu-build-'));
const { emptyDatabase, ...layout } = { ...builtLayout(path.resolve('dist')), migrations: 'migrations' };

await (await openPlatform({ settings: readSettings({ DATA_DIR }), layout }, JOBS)).close();
// Unpacked by root, the files would otherwise belong to whoever built them.
const files = pack(path.join(DATA_DIR, 'database'), { map: (header) => ({ ...header, uid: 0, gid: 0 }) });
await pipeline(files, createGzip(), createWriteStream(emptyDatabase));
await rm(DATA_DIR, { recursive: true });
