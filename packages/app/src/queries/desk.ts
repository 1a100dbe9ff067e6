import type { Closure, HolidayInput, RememberedUnit, Weekday, WeeklyClosing } from '@tarazu/domain/desk';
import type { DeskCounts, HeldDecision, HeldPrice } from '@tarazu/domain/imports';
import type { State } from '@tarazu/domain/places';
import type { PagedQuery } from '#api';

import { union } from 'es-toolkit';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { ALL_QUERIES, api, invalidate, json, useApiPages, useApiQuery, write } from '#api';
import { CLOSURES_KEY } from './calendars';

export const DESK_KEY = ['desk'];
const COUNTS_KEY = [...DESK_KEY, 'counts'];

export function useDeskCounts(): DeskCounts | undefined {
  return useApiQuery(COUNTS_KEY, api['price-desk'].$get, {}).data;
}

export function refreshDeskCounts(): void {
  void invalidate(COUNTS_KEY);
}

export function useHeldPrices(): PagedQuery<HeldPrice> {
  return useApiPages([...DESK_KEY, 'held'], api['held-prices'].$get, { query: {} });
}

export const decideHeld = write([ALL_QUERIES], (decision: HeldDecision) =>
  json(api['held-prices'].decisions.$post({ json: decision })),
);

export function useQuotedUnits(): PagedQuery<RememberedUnit> {
  return useApiPages([...DESK_KEY, 'units'], api['quoted-units'].$get, { query: {} });
}

export function useUnitsOfMandi(mandiId: string | undefined): RememberedUnit[] {
  const query = { mandiId, limit: MAX_PAGE_SIZE };
  return (
    useApiQuery([...DESK_KEY, 'units', mandiId ?? ''], api['quoted-units'].$get, { query }, { enabled: !!mandiId }).data
      ?.items ?? []
  );
}

export const forgetUnit = write([DESK_KEY], ({ id }: RememberedUnit) =>
  api['quoted-units'][':id'].$delete({ param: { id } }),
);

export function useClosures(state: State | undefined): PagedQuery<Closure> {
  return useApiPages([...CLOSURES_KEY, 'list', state], api.closures.$get, { query: { state } });
}

const OF_CLOSURES = [CLOSURES_KEY, DESK_KEY];

export const setWeeklyClosing = write(OF_CLOSURES, (closing: WeeklyClosing) =>
  api.closures.weekly.$put({ json: closing }),
);
export const addHoliday = write(OF_CLOSURES, (holiday: HolidayInput) =>
  json(api.closures.holidays.$post({ json: holiday })),
);
export const removeClosure = write(OF_CLOSURES, ({ id }: Closure) => api.closures[':id'].$delete({ param: { id } }));

/** Keeps the days on which the mandi is closed already. */
export const addClosingDay = write(OF_CLOSURES, async ({ mandiId, weekday }: { mandiId: string; weekday: Weekday }) => {
  const { items } = await json(api['mandi-calendars'].$get({ query: { mandiIds: mandiId } }));
  await setWeeklyClosing.run({ mandiId, weekdays: union(items[0]?.weekdays ?? [], [weekday]) });
});
