import type { FileShelf } from './types';

import { createStore, del, get, set } from 'idb-keyval';

import { pickedFile } from './pickers.web';

const files = createStore('tarazu-files', 'files');

export const fileShelf: FileShelf = {
  // As bytes: a stored `File` may be only a pointer to one that the user can move or delete.
  put: async (id, { source }) => set(id, await new Blob([source]).arrayBuffer(), files),
  async get(id, { name, type }) {
    const bytes = await get<ArrayBuffer>(id, files);
    return bytes && pickedFile(new File([bytes], name, { type }));
  },
  remove: (id) => del(id, files),
};
