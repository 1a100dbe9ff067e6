import type { FileShelf } from './types';

import { copyFile, DocumentDirectoryPath, exists, mkdir, unlink } from 'react-native-fs';

import { pickedFile } from './pickers.native';

const FOLDER = `${DocumentDirectoryPath}/unsent`;

export const fileShelf: FileShelf = {
  async put(id, { source }) {
    const uri = String(source);
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(uri.startsWith('file:') ? decodeURIComponent(uri) : uri, `${FOLDER}/${id}`);
  },
  get: async (id, facts) =>
    (await exists(`${FOLDER}/${id}`)) ? pickedFile(`file://${FOLDER}/${id}`, facts) : undefined,
  async remove(id) {
    if (await exists(`${FOLDER}/${id}`)) await unlink(`${FOLDER}/${id}`);
  },
};
