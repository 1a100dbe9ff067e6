import type { Layout } from '#platform/layout';

import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const fromHere = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

export const SOURCE_LAYOUT: Layout = {
  migrations: fromHere('../migrations'),
  webApp: fromHere('../../app/dist'),
  fonts: fromHere('../../../node_modules/@expo-google-fonts/noto-sans-devanagari'),
  databaseWorker: fromHere('databaseWorker.js'),
  // Once the server has been built, this saves seconds on each new embedded database.
  emptyDatabase: [fromHere('../dist/empty-database.tar.gz')].find(existsSync),
  pictureWorker: fromHere('pictureWorker.js'),
  outlookWorker: fromHere('outlookWorker.js'),
  workbookWorker: fromHere('workbookWorker.js'),
};

/** Real price files, which are not ours to commit. Tests that read them are skipped where they are absent. */
export const MANDI_DATA = process.env.MANDI_DATA ?? fromHere('../../../../shared/mandi-data');
export const HAS_MANDI_DATA = existsSync(MANDI_DATA);
