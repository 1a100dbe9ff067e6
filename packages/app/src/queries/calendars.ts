import type { Calendar } from '@tarazu/domain/desk';

import { uniq } from 'es-toolkit';

import { MAX_CALENDARS } from '@tarazu/domain/desk';
import { api, persisted, useApiQuery } from '#api';

export const CLOSURES_KEY = ['closures'];

/** Closing days change rarely, and a weak network has better things to fetch. */
const FRESH_MS = 30 * 60_000;

/** Of as many of the first mandis as one request takes. */
export function useCalendars(ids: string[]): Calendar[] {
  const mandiIds = uniq(ids).slice(0, MAX_CALENDARS).sort().join();
  const options = { ...persisted, enabled: !!mandiIds, staleTime: FRESH_MS };
  return (
    useApiQuery([...CLOSURES_KEY, mandiIds], api['mandi-calendars'].$get, { query: { mandiIds } }, options).data
      ?.items ?? []
  );
}
