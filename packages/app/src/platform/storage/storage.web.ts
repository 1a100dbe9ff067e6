import type { UseStore } from 'idb-keyval';
import type { BulkStorage, KeyValueStorage } from './types';

import { once } from 'es-toolkit';
import { del, get, keys, promisifyRequest, setMany } from 'idb-keyval';

import { withLocalLock } from './localLock';

const DATABASE = 'tarazu';
const STORE = 'records';

export const storage: KeyValueStorage = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  keys: async (prefix) => Object.keys(localStorage).filter((key) => key.startsWith(prefix)),
};

const database = once(() => {
  const opening = indexedDB.open(DATABASE);
  opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
  return promisifyRequest(opening);
});

// By default a browser reports a write as done before it has reached the disk.
const records: UseStore = async (mode, work) =>
  work((await database()).transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE));

// Otherwise a browser that is short of room may drop the database, unsent entries included.
const askToKeep = once(() => void navigator.storage?.persist?.());

const otherTabs = once(() => new BroadcastChannel(`${DATABASE}:${STORE}`));

export const bulkStorage: BulkStorage = {
  get: async (key) => (await get<string>(key, records)) ?? null,
  set: (key, value) => bulkStorage.setMany([[key, value]]),
  async setMany(entries) {
    askToKeep();
    await setMany(entries, records);
    otherTabs().postMessage(entries.map(([key]) => key));
  },
  async remove(key) {
    await del(key, records);
    otherTabs().postMessage([key]);
  },
  keys: async (prefix) => (await keys<string>(records)).filter((key) => key.startsWith(prefix)),
  // Browsers give locks only to pages served over HTTPS or from localhost.
  withLock: async (name, task) => (navigator.locks ? navigator.locks.request(name, task) : withLocalLock(name, task)),
  onChangeElsewhere(listener) {
    const hear = (message: MessageEvent<string[]>): void => listener(message.data);
    otherTabs().addEventListener('message', hear);
    return () => otherTabs().removeEventListener('message', hear);
  },
};
