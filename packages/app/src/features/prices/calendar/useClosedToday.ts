import type { Day } from '@tarazu/domain/days';

import { isClosedOn } from '@tarazu/domain/desk';
import { useCalendars } from '#queries/calendars';
import { useToday } from '#state';

/** Which of these prices' mandis are closed today. One with a price today is not. */
export function useClosedToday(prices: readonly { mandiId: string; date: Day }[]): Set<string> {
  const today = useToday();
  const open = new Set(prices.filter(({ date }) => date === today).map(({ mandiId }) => mandiId));
  const calendars = useCalendars(prices.map(({ mandiId }) => mandiId).filter((id) => !open.has(id)));
  return new Set(calendars.filter((calendar) => isClosedOn(calendar, today)).map(({ mandiId }) => mandiId));
}
