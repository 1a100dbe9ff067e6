import type { DayRange } from '@tarazu/domain/days';
import type { PositionQuery, PositionScope } from '@tarazu/domain/trades';

import { useStore } from '@nanostores/react';
import { atom } from 'nanostores';
import * as v from 'valibot';

import { periodNamed } from '@tarazu/domain/days';
import { UNITS } from '@tarazu/domain/units';
import { userStore, useToday } from '#state';

/** With none chosen, each commodity shows in the unit in which it is mostly traded. */
export const $positionUnit = userStore('positionUnit', { schema: v.nullable(v.picklist(UNITS)), initial: null });
export const $positionPeriod = atom<DayRange | null>(null);

/** Shared, so that a commodity's deals add up to the row that opened them. */
export function usePositionQuery(scope: PositionScope): PositionQuery {
  const today = useToday();
  const period = useStore($positionPeriod) ?? periodNamed('last_30_days', today);
  return { scope, ...period, unit: useStore($positionUnit) ?? undefined };
}
