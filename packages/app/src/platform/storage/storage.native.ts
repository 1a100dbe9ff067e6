import type { BulkStorage, KeyValueStorage } from './types';

import { MMKVLoader } from 'react-native-mmkv-storage';

import { withLocalLock } from './localLock';

function openFile(name: string): KeyValueStorage {
  const file = new MMKVLoader().withInstanceID(name).disableIndexing().initialize();
  return {
    get: (key) => file.getString(key) ?? null,
    set(key, value) {
      file.setString(key, value);
      // The library reports success even on a full phone, where MMKV keeps the earlier value.
      if (file.getString(key) !== value) throw new Error(`The ${name} store refused a write`);
    },
    remove: (key) => void file.removeItem(key),
    keys: async (prefix) => ((await file.indexer.getKeys()) ?? []).filter((key) => key.startsWith(prefix)),
  };
}

export const storage: KeyValueStorage = openFile('preferences');

const records = openFile('records');

export const bulkStorage: BulkStorage = {
  get: async (key) => records.get(key),
  set: async (key, value) => records.set(key, value),
  setMany: async (entries) => entries.forEach(([key, value]) => records.set(key, value)),
  remove: async (key) => records.remove(key),
  keys: records.keys,
  withLock: withLocalLock,
  // A phone runs one copy of the app, background task included.
  onChangeElsewhere: () => () => {},
};
