import type { Calendar } from '@tarazu/domain/desk';

import { uniq } from 'es-toolkit';

import { MAX_CALENDARS } from '@tarazu/domain/desk';
import { api, itemsOf, persisted, useApiQuery } from '#api';

export const CLOSURES_KEY = ['closures'];

/** Closing days change rarely, and a weak network has better things to fetch. */
const FRESH_MS = 30 * 60_000;

function useCalendarsOf(mandiIds: string | undefined, enabled: boolean): Calendar[] {
  const options = { ...persisted, enabled, staleTime: FRESH_MS, select: itemsOf<Calendar> };
  return (
    useApiQuery([...CLOSURES_KEY, mandiIds], api['mandi-calendars'].$get, { query: { mandiIds } }, options).data ?? []
  );
}

/** Of the user's own mandi. It can be asked for before the app knows which that is. */
export function useOwnCalendar(enabled = true): Calendar | undefined {
  return useCalendarsOf(undefined, enabled)[0];
}

/** Of as many of the first mandis as one request takes. */
export function useCalendars(ids: string[]): Calendar[] {
  const mandiIds = uniq(ids).slice(0, MAX_CALENDARS).sort().join();
  const own = useOwnCalendar(!!mandiIds);
  const isOwn = own?.mandiId === mandiIds;
  const others = useCalendarsOf(mandiIds, !!mandiIds && !isOwn);
  return isOwn ? [own] : others;
}
