import path from 'node:path';

/** Where the files that ship beside the server's code are. */
export interface Layout {
  migrations: string;
  webApp: string;
  /** The folder of `FONT_FILES`. */
  fonts: string;
  databaseWorker: string;
  /** A new embedded database, which only the build packs. Without it, one is made afresh. */
  emptyDatabase?: string;
  pictureWorker: string;
  outlookWorker: string;
  workbookWorker: string;
}

export const FONT_FILES = {
  regular: '400Regular/NotoSansDevanagari_400Regular.ttf',
  bold: '600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
};

export function builtLayout(folder: string): Required<Layout> {
  return {
    migrations: path.join(folder, 'migrations'),
    webApp: path.join(folder, 'app'),
    fonts: path.join(folder, 'fonts'),
    databaseWorker: path.join(folder, 'database-worker.js'),
    emptyDatabase: path.join(folder, 'empty-database.tar.gz'),
    pictureWorker: path.join(folder, 'picture-worker.js'),
    outlookWorker: path.join(folder, 'outlook-worker.js'),
    workbookWorker: path.join(folder, 'workbook-worker.js'),
  };
}
