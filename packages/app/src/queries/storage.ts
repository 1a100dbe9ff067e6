import type { Storage } from '@tarazu/domain/storage';
import type { Query } from '#api';

import { api, useApiQuery, write } from '#api';

const STORAGE_KEY = ['staff', 'storage'];
const POLL_MS = 2000;

export const isBackingUp = (storage: Storage | undefined): boolean => storage?.recent[0]?.outcome === 'running';

export function useStorage(): Query<Storage> {
  return useApiQuery(
    STORAGE_KEY,
    api.staff.storage.$get,
    {},
    { staleTime: 0, refetchInterval: ({ state }) => isBackingUp(state.data) && POLL_MS },
  );
}

export const startBackup = write([STORAGE_KEY], () => api.staff.backups.$post());
